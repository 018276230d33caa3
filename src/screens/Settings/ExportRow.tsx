import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { ListRow } from '../../components/ListRow/ListRow';
import { Sheet } from '../../components/Sheet/Sheet';
import { Text } from '../../components/Text/Text';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useRequest } from '../../hooks/useRequest';
import { exportAccount } from '../../redux/thunks/account';

export function ExportRow() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isPending, errorMessage, setErrorMessage, runRequest } = useRequest();

  function openSheet() {
    setErrorMessage(null);
    setIsSheetOpen(true);
  }

  async function shareExport() {
    await dispatch(exportAccount());
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow icon="download" title={t('export.title')} onPress={openSheet} />
      <Sheet isOpen={isSheetOpen} title={t('export.title')} onClose={() => setIsSheetOpen(false)}>
        <Text color="textMuted">{t('export.message')}</Text>
        {errorMessage !== null && (
          <Banner tone="danger" icon="circle-alert" message={errorMessage} />
        )}
        <Button
          icon="download"
          label={t('export.action')}
          isLoading={isPending}
          onPress={() => runRequest(shareExport)}
        />
      </Sheet>
    </>
  );
}
