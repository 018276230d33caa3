import { useState, type ReactNode } from 'react';
import { DiscardSheet } from '../DiscardSheet/DiscardSheet';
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
      <DiscardSheet
        isOpen={isConfirmingDiscard}
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
