import { useTranslation } from 'react-i18next';
import { ConfirmSheet, type ConfirmSheetProps } from '../ConfirmSheet/ConfirmSheet';

export type DiscardSheetProps = Pick<ConfirmSheetProps, 'isOpen' | 'onClose' | 'onConfirm'>;

/** Asks whether to discard unsaved changes. On a screen, `useDiscardGuard` supplies the props. */
export function DiscardSheet(props: DiscardSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...props}
      isDestructive
      title={t('unsavedChanges.title')}
      confirmLabel={t('actions.discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
    />
  );
}
