import {
  TextFormSheet,
  type TextFormSheetProps,
} from '../../../components/TextFormSheet/TextFormSheet';
import { useTextRecovery } from './useTextRecovery';

/** A `TextFormSheet` whose unsaved text outlives the conversation. */
export function TaskTextSheet({
  taskId,
  onClose,
  ...props
}: TextFormSheetProps & { taskId: string }) {
  const { setUnsavedText, closeSheet } = useTextRecovery(taskId, onClose);
  return <TextFormSheet {...props} onUnsavedTextChange={setUnsavedText} onClose={closeSheet} />;
}
