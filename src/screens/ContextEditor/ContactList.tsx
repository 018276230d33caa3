import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { Banner } from '../../components/Banner/Banner';
import { ListRow } from '../../components/ListRow/ListRow';
import { SearchField } from '../../components/SearchField/SearchField';
import { Text } from '../../components/Text/Text';
import type { DeviceContact } from '../../domain/contexts/deviceData';
import { createTextMatcher } from '../../domain/inbox/createTextMatcher';
import type { DeviceContactsState } from '../../hooks/useDeviceContacts';

/** A sheet mounts all its rows, so the rest of a large address book is reached by searching. */
const MAX_ROW_COUNT = 30;

interface ContactListProps extends DeviceContactsState {
  onSelect: (contact: DeviceContact) => void;
}

export function ContactList({ contacts, hasFailed, onSelect }: ContactListProps) {
  const { t } = useTranslation(['contexts', 'common']);
  const [query, setQuery] = useState('');
  if (hasFailed) {
    return <Banner tone="danger" icon="circle-alert" message={t('contacts.failed')} />;
  }
  if (!contacts) {
    return <ActivityIndicator aria-label={t('common:loading')} />;
  }
  const matchesQuery = createTextMatcher(query);
  const matches = contacts.filter((contact) =>
    matchesQuery(contact, [contact.name, ...contact.emails].join(' ')),
  );
  return (
    <>
      <SearchField label={t('contacts.search')} value={query} onChangeText={setQuery} />
      <View>
        {matches.slice(0, MAX_ROW_COUNT).map((contact) => (
          <ListRow
            key={contact.id}
            title={contact.name}
            subtitle={contact.emails[0]}
            startAccessory={<Avatar name={contact.name} />}
            hasChevron={false}
            onPress={() => onSelect(contact)}
          />
        ))}
      </View>
      {matches.length === 0 && <Text color="textMuted">{t('contacts.none')}</Text>}
      {matches.length > MAX_ROW_COUNT && <Text color="textMuted">{t('contacts.more')}</Text>}
    </>
  );
}
