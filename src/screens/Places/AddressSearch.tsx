import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { ListRow } from '../../components/ListRow/ListRow';
import { SearchField } from '../../components/SearchField/SearchField';
import { Text } from '../../components/Text/Text';
import type { Address } from '../../domain/records';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useStyles, useTheme } from '../../theme';
import { createStyles } from './Places.styles';
import { useAddressSearch } from './useAddressSearch';

const MESSAGES = {
  offline: { icon: 'wifi-off', key: 'search.offline' },
  failed: { icon: 'cloud-alert', key: 'search.failed' },
  done: { icon: 'search', key: 'search.noMatch' },
} as const;

interface AddressSearchProps {
  query: string;
  onChangeQuery: (query: string) => void;
  onSelect: (address: Address) => void;
  /** A button beside the field. */
  accessory: ReactNode;
}

export function AddressSearch({ query, onChangeQuery, onSelect, accessory }: AddressSearchProps) {
  const { t } = useTranslation(['places', 'common']);
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const [retryCount, setRetryCount] = useState(0);
  const { status, addresses } = useAddressSearch(query, retryCount);

  function renderContent(activeStatus: Exclude<typeof status, 'idle'>) {
    if (addresses.length > 0) {
      return (
        <>
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.resultList}>
            {addresses.map((address) => (
              <ListRow
                key={address.id}
                icon="map-pin"
                title={address.name}
                subtitle={address.locality || undefined}
                hasChevron={false}
                onPress={() => onSelect(address)}
              />
            ))}
          </ScrollView>
          <Text variant="micro" color="textMuted" style={styles.credit}>
            {t('search.credit')}
          </Text>
        </>
      );
    }
    if (activeStatus === 'loading') {
      return (
        <ActivityIndicator
          aria-label={t('common:loading')}
          color={colors.primary}
          style={styles.spinner}
        />
      );
    }
    const { icon, key } = MESSAGES[activeStatus];
    return (
      <ScrollView aria-live="polite" keyboardShouldPersistTaps="handled" style={styles.resultList}>
        <ListRow icon={icon} tone="neutral" title={t(key)} subtitle={t('search.alternative')} />
        {activeStatus === 'failed' && (
          <Button
            variant="text"
            size="medium"
            label={t('common:actions.retry')}
            onPress={() => setRetryCount(retryCount + 1)}
          />
        )}
      </ScrollView>
    );
  }

  return (
    <View style={styles.search}>
      <View style={styles.searchRow}>
        <SearchField
          label={t('search.label')}
          placeholder={t(isNarrow ? 'common:actions.search' : 'search.placeholder')}
          value={query}
          onChangeText={onChangeQuery}
          style={styles.searchField}
        />
        {accessory}
      </View>
      {status !== 'idle' && <View style={styles.results}>{renderContent(status)}</View>}
    </View>
  );
}
