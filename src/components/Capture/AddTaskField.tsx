import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { InlineCaptureField } from './InlineCaptureField';
import { useCaptureEditor } from './useCaptureEditor';

export interface AddTaskFieldProps {
  goalId: string;
  style?: StyleProp<ViewStyle>;
}

/**
 * Adds tasks to a goal without passing through the Inbox. Each goal has its own draft. A list that
 * contains it needs `keyboardShouldPersistTaps="handled"`.
 */
export function AddTaskField({ goalId, style }: AddTaskFieldProps) {
  const { t } = useTranslation('capture');
  const editor = useCaptureEditor(goalId);
  return <InlineCaptureField editor={editor} label={t('addTask')} style={style} />;
}
