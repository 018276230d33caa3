import { useTranslation } from 'react-i18next';
import { FormSheet } from '../FormSheet/FormSheet';
import type { SheetStateProps } from '../Sheet/Sheet';
import { GoalForm, type GoalFormProps } from './GoalForm';

export interface GoalFormSheetProps
  extends SheetStateProps, Partial<Pick<GoalFormProps, 'goal' | 'onSaved'>> {}

/** Creates a goal, or edits `goal`. It enqueues the write itself, then calls `onClose` and `onSaved`. */
export function GoalFormSheet({ goal, onSaved, ...sheetProps }: GoalFormSheetProps) {
  const { t } = useTranslation('garden');
  return (
    <FormSheet {...sheetProps} title={t(goal ? 'form.editTitle' : 'form.newTitle')}>
      {(onDirtyChange) => (
        <GoalForm
          goal={goal}
          onDirtyChange={onDirtyChange}
          onSaved={(savedGoal) => {
            sheetProps.onClose();
            onSaved?.(savedGoal);
          }}
        />
      )}
    </FormSheet>
  );
}
