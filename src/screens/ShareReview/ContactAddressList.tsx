import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactList } from '../../components/ContactList/ContactList';
import { Text } from '../../components/Text/Text';
import { listContactAddresses, type Teammate } from '../../domain/sharing/teammates';
import { useDeviceContacts } from '../../hooks/useDeviceContacts';

/** The content of the sheet that picks one address from the device's contacts. */
export function ContactAddressList({ onSelect }: { onSelect: (contact: Teammate) => void }) {
  const { t } = useTranslation('sharing');
  const { contacts, hasFailed } = useDeviceContacts(true);
  const addresses = useMemo(() => contacts && listContactAddresses(contacts), [contacts]);
  return (
    <>
      <Text color="textMuted">{t('contacts.privacy')}</Text>
      <ContactList
        contacts={addresses}
        hasFailed={hasFailed}
        emptyMessage={t('contacts.none')}
        failureMessage={t('contacts.failed')}
        onSelect={({ id, name }) => onSelect({ email: id, displayName: name })}
      />
    </>
  );
}
