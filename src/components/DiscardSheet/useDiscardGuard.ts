import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { DiscardSheetProps } from './DiscardSheet';

export interface DiscardGuard {
  /** Calls `discard` at once if nothing is unsaved, and otherwise after the user agrees. */
  confirmDiscard(discard: () => void): void;
  /** Lets the next navigation leave without a question. Call it after saving. */
  allowLeaving(): void;
  /** Goes back without a question. */
  closeWithoutAsking(): void;
  /** Spread these on a `DiscardSheet`. */
  sheetProps: DiscardSheetProps;
}

/** Asks before the screen is left with unsaved changes, by any button or gesture. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [pending, setPending] = useState<{ discard: () => void } | null>(null);
  const canLeaveRef = useRef(false);

  function confirmDiscard(discard: () => void) {
    if (hasUnsavedChanges && !canLeaveRef.current) {
      setPending({ discard });
    } else {
      discard();
    }
  }

  function allowLeaving() {
    canLeaveRef.current = true;
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );

  return {
    confirmDiscard,
    allowLeaving,
    closeWithoutAsking() {
      allowLeaving();
      navigation.goBack();
    },
    sheetProps: {
      isOpen: pending !== null,
      onClose: () => setPending(null),
      onConfirm: () => pending?.discard(),
    },
  };
}
