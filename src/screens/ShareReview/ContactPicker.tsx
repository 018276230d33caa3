import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Banner } from '../../components/Banner/Banner';
import { SearchField } from '../../components/SearchField/SearchField';
import { PersonRow } from '../../components/Sharing/PersonRow';
import { Text } from '../../components/Text/Text';
import { getMemberName } from '../../domain/conversation/participants';
import {
  listContactAddresses,
  searchTeammates,
  type Teammate,
} from '../../domain/sharing/teammates';
import { useDeviceContacts } from '../../hooks/useDeviceContacts';
import { useTheme } from '../../theme';

/** A sheet does not virtualise. The search reaches the rest. */
const MAX_ROW_COUNT = 30;

/** The content of the sheet that picks one address from the device's contacts. */
export function ContactPicker({ onSelect }: { onSelect: (contact: Teammate) => void }) {
  const { t } = useTranslation(['sharing', 'common']);
  const { colors } = useTheme();
  const { contacts, hasFailed } = useDeviceContacts(true);
  const [query, setQuery] = useState('');
  const addresses = useMemo(() => listContactAddresses(contacts ?? []), [contacts]);
  if (hasFailed) {
    return <Banner tone="danger" icon="circle-alert" message={t('contacts.failed')} />;
  }
  if (!contacts) {
    return <ActivityIndicator aria-label={t('common:loading')} color={colors.primary} />;
  }

  const matches = searchTeammates(addresses, query);
  return (
    <>
      <Text color="textMuted">{t('contacts.privacy')}</Text>
      <SearchField value={query} onChangeText={setQuery} />
      <View>
        {matches.slice(0, MAX_ROW_COUNT).map((contact) => (
          <PersonRow
            key={contact.email}
            name={getMemberName(contact)}
            subtitle={contact.email}
            onPress={() => onSelect(contact)}
          />
        ))}
      </View>
      {(matches.length === 0 || matches.length > MAX_ROW_COUNT) && (
        <Text color="textMuted" align="center">
          {t(matches.length === 0 ? 'contacts.none' : 'contacts.more')}
        </Text>
      )}
    </>
  );
}
