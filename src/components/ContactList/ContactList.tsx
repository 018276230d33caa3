import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { DeviceContact } from '../../domain/contexts/deviceData';
import { createTextMatcher } from '../../domain/inbox/createTextMatcher';
import type { DeviceContactsState } from '../../hooks/useDeviceContacts';
import { useTheme } from '../../theme';
import { Banner } from '../Banner/Banner';
import { SearchField } from '../SearchField/SearchField';
import { PersonRow } from '../Sharing/PersonRow';
import { Text } from '../Text/Text';

/** A sheet mounts all its rows, so the rest of a large address book is reached by searching. */
const MAX_ROW_COUNT = 30;

export interface ContactListProps extends DeviceContactsState {
  emptyMessage: string;
  failureMessage: string;
  onSelect: (contact: DeviceContact) => void;
}

/** The content of a sheet that picks one of `contacts`. */
export function ContactList({
  contacts,
  hasFailed,
  emptyMessage,
  failureMessage,
  onSelect,
}: ContactListProps) {
  const { t } = useTranslation(['contexts', 'common']);
  const { colors } = useTheme();
  const [query, setQuery] = useState('');
  if (hasFailed) {
    return <Banner tone="danger" icon="circle-alert" message={failureMessage} />;
  }
  if (!contacts) {
    return <ActivityIndicator aria-label={t('common:loading')} color={colors.primary} />;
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
          <PersonRow
            key={contact.id}
            name={contact.name}
            subtitle={contact.emails[0]}
            onPress={() => onSelect(contact)}
          />
        ))}
      </View>
      {(matches.length === 0 || matches.length > MAX_ROW_COUNT) && (
        <Text color="textMuted" align="center">
          {matches.length === 0 ? emptyMessage : t('contacts.more')}
        </Text>
      )}
    </>
  );
}
