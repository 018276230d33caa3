import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner/Banner';
import { Card } from '../../components/Card/Card';
import { IconButton } from '../../components/IconButton/IconButton';
import { ListRow } from '../../components/ListRow/ListRow';
import { SearchField } from '../../components/SearchField/SearchField';
import { SyncedEmptyState } from '../../components/Sync/SyncedEmptyState';
import { createTextMatcher } from '../../domain/inbox/createTextMatcher';
import type { Place } from '../../domain/records';
import { useFormatDistance } from '../../hooks/useFormatDistance';
import { useServices } from '../../hooks/useServices';
import { useStyles } from '../../theme';
import { createStyles } from './Places.styles';

interface PlaceListProps {
  places: readonly Place[];
  onOpen: (place: Place) => void;
  onAdd: () => void;
}

/** The saved places, searched on the device. */
export function PlaceList({ places, onOpen, onAdd }: PlaceListProps) {
  const { t } = useTranslation('places');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { map } = useServices();
  const formatDistance = useFormatDistance();
  const [query, setQuery] = useState('');
  const matchesQuery = createTextMatcher(query);

  return (
    <>
      <View style={styles.listHeader}>
        {!map.MapView && <Banner tone="info" icon="map" message={t('noMap')} />}
        {places.length > 0 && (
          <View style={styles.searchRow}>
            <SearchField
              label={t('list.search')}
              value={query}
              onChangeText={setQuery}
              style={styles.searchField}
            />
            <IconButton
              icon="plus"
              variant="primary"
              size="large"
              label={t('list.add')}
              onPress={onAdd}
            />
          </View>
        )}
      </View>
      <FlashList
        data={places.filter((place) => matchesQuery(place, `${place.label} ${place.address}`))}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        renderItem={({ item: place }) => (
          <Card style={styles.row}>
            <ListRow
              icon="map-pin"
              title={place.label}
              subtitle={place.address || t('droppedPin')}
              value={formatDistance(place.radiusM)}
              onPress={() => onOpen(place)}
            />
          </Card>
        )}
        ListEmptyComponent={
          <SyncedEmptyState
            icon={places.length > 0 ? 'search' : 'map-pin'}
            message={t(places.length > 0 ? 'list.noMatch' : 'list.empty')}
            action={{ label: t('list.add'), icon: 'plus', onPress: onAdd }}
            style={styles.empty}
          />
        }
      />
    </>
  );
}
