import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet/ConfirmSheet';
import { IconButton } from '../../components/IconButton/IconButton';
import { ListRow } from '../../components/ListRow/ListRow';
import type { Passkey } from '../../domain/records';
import { useFormatters } from '../../i18n';

export function PasskeyRow({ passkey, onRemove }: { passkey: Passkey; onRemove: () => void }) {
  const { t } = useTranslation(['passkeys', 'common']);
  const { formatDateTime } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { createdAt, lastUsedAt } = passkey;
  const title = t('addedOn', { date: formatDateTime(createdAt) });
  return (
    <>
      <ListRow
        icon="key-round"
        title={title}
        subtitle={lastUsedAt ? t('lastUsed', { date: formatDateTime(lastUsedAt) }) : t('neverUsed')}
        control={
          <IconButton
            icon="trash-2"
            variant="plain"
            label={t('common:actions.removeNamed', { name: title })}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        isDestructive
        title={t('removeTitle')}
        message={t('removeMessage')}
        confirmLabel={t('remove')}
        onConfirm={onRemove}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
