import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button/Button';
import { Sheet, type SheetStateProps } from '../Sheet/Sheet';
import { Text } from '../Text/Text';

export interface ConfirmSheetProps extends SheetStateProps {
  title: string;
  message?: string;
  /** A verb that names the action, such as "Delete account". */
  confirmLabel: string;
  /** Default: "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
  /** Content between the message and the buttons, such as the affected items. */
  children?: ReactNode;
}

/** Asks before an action that Undo cannot reverse. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const { onClose } = sheetProps;
  return (
    <Sheet {...sheetProps}>
      {message !== undefined && <Text color="textMuted">{message}</Text>}
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
      <Button label={cancelLabel ?? t('actions.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
