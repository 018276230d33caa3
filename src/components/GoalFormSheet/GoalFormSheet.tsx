import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ConfirmSheet/ConfirmSheet';
import { Sheet, type SheetStateProps } from '../Sheet/Sheet';
import { GoalForm, type GoalFormProps } from './GoalForm';

export interface GoalFormSheetProps
  extends SheetStateProps, Partial<Pick<GoalFormProps, 'goal' | 'initialTitle' | 'onSaved'>> {}

/** Creates a goal, or edits `goal`. It enqueues the write itself, then calls `onClose` and `onSaved`. */
export function GoalFormSheet({ isOpen, ...props }: GoalFormSheetProps) {
  return isOpen ? <OpenGoalFormSheet {...props} /> : null;
}

function OpenGoalFormSheet({ onClose, onSaved, ...formProps }: Omit<GoalFormSheetProps, 'isOpen'>) {
  const { t } = useTranslation(['garden', 'common']);
  const [hasTypedText, setHasTypedText] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <Sheet
        isOpen
        title={t(formProps.goal ? 'form.editTitle' : 'form.newTitle')}
        canSwipeToClose={!hasTypedText}
        onClose={hasTypedText ? () => setIsConfirmingDiscard(true) : onClose}
      >
        <GoalForm
          {...formProps}
          onTextChange={() => setHasTypedText(true)}
          onSaved={(goal) => {
            onClose();
            onSaved?.(goal);
          }}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        title={t('form.discardTitle')}
        confirmLabel={t('common:actions.discard')}
        cancelLabel={t('form.keepEditing')}
        isDestructive
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
