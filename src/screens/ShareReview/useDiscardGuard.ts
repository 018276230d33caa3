import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** While `hasChanges`, holds back any way of leaving the screen until the user confirms it. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isBypassedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) =>
    isBypassedRef.current ? navigation.dispatch(action) : setHeldAction(action),
  );

  return {
    /** Spread these on a `ConfirmSheet`. */
    sheetProps: {
      isOpen: heldAction !== null,
      onClose: () => setHeldAction(null),
      onConfirm: () => heldAction && navigation.dispatch(heldAction),
    },
    closeWithoutAsking() {
      isBypassedRef.current = true;
      navigation.goBack();
    },
  };
}
