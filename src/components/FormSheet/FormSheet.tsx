import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ConfirmSheet/ConfirmSheet';
import { Sheet, type SheetStateProps } from '../Sheet/Sheet';

export interface FormSheetProps extends SheetStateProps {
  title: string;
  /** Renders the form, which reports through `onDirtyChange` whether it holds unsaved input. */
  children: (onDirtyChange: (isDirty: boolean) => void) => ReactNode;
}

/** A sheet that asks before it closes over unsaved input. */
export function FormSheet({ isOpen, ...props }: FormSheetProps) {
  return isOpen ? <OpenFormSheet {...props} /> : null;
}

function OpenFormSheet({ title, onClose, children }: Omit<FormSheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <Sheet
        isOpen
        title={title}
        canSwipeToClose={!isDirty}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      >
        {children(setIsDirty)}
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        title={t('form.discardTitle')}
        confirmLabel={t('actions.discard')}
        cancelLabel={t('form.keepEditing')}
        isDestructive
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
