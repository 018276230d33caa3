import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import type { Coordinates } from '../../domain/contexts/deviceData';
import type { Area } from '../../domain/contexts/geography';
import { formatAddress } from '../../domain/contexts/placeFields';
import type { Place } from '../../domain/records';
import { useServices } from '../../hooks/useServices';
import { SPACING, useStyles } from '../../theme';
import { AddressSearch } from './AddressSearch';
import { LocateButton } from './LocateButton';
import { createStyles } from './Places.styles';
import type { PlaceDraft } from './usePlaceDraft';

interface MapPaneProps {
  places: readonly Place[];
  draft: PlaceDraft | null;
  visibleArea: Area;
  onPlacePress: (place: Place) => void;
  onPinDrop: (coordinates: Coordinates, address?: string) => void;
  query: string;
  onChangeQuery: (query: string) => void;
}

/** The map with the three ways to drop a pin: an address, the position and a long press. */
export function MapPane({
  places,
  draft,
  visibleArea,
  onPlacePress,
  onPinDrop,
  query,
  onChangeQuery,
}: MapPaneProps) {
  const { t } = useTranslation('places');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { map, haptics } = useServices();

  function dropPin(coordinates: Coordinates, address?: string) {
    haptics.playEffect('impact');
    Keyboard.dismiss();
    onChangeQuery('');
    onPinDrop(coordinates, address);
  }

  return (
    <View style={[styles.pane, !draft && { marginBottom: Math.max(insets.bottom, SPACING.md) }]}>
      {map.MapView ? (
        <map.MapView
          pins={places.filter(({ id }) => id !== draft?.initialPlace?.id)}
          selectedArea={draft?.fields ?? null}
          visibleArea={visibleArea}
          onPinPress={(id) => places.filter((place) => place.id === id).forEach(onPlacePress)}
          onLongPress={dropPin}
        />
      ) : (
        <View style={styles.noMap}>
          <Icon name="map" size={32} color="textMuted" />
          <Text variant="bodySmall" color="textMuted" align="center">
            {t('noMap')}
          </Text>
        </View>
      )}
      <View style={styles.overlay}>
        <AddressSearch
          query={query}
          onChangeQuery={onChangeQuery}
          onSelect={(address) => dropPin(address, formatAddress(address))}
          accessory={<LocateButton onPosition={dropPin} />}
        />
        {map.MapView && !draft && query === '' && (
          <View style={styles.hint}>
            <Text variant="chip" align="center">
              {t('hint')}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}
