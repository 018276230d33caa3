import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet/ConfirmSheet';
import { ListRow } from '../../components/ListRow/ListRow';
import { showToast } from '../../components/Toast/showToast';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { selectPendingItems } from '../../redux/selectors/sync';
import { signOut } from '../../redux/thunks/session';

export function SignOutRow() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const unsentCount = useAppSelector((state) => selectPendingItems(state).length);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="log-out"
        title={t('signOut.action')}
        hasChevron={false}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t(unsentCount > 0 ? 'signOut.anyway' : 'signOut.action')}
        isDestructive={unsentCount > 0}
        onConfirm={() =>
          dispatch(signOut()).catch((error) => showToast({ message: getErrorMessage(error) }))
        }
        onClose={() => setIsSheetOpen(false)}
      >
        {unsentCount > 0 && (
          <Banner icon="cloud-alert" message={t('signOut.unsent', { count: unsentCount })} />
        )}
      </ConfirmSheet>
    </>
  );
}
