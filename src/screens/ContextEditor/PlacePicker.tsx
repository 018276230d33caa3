import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { ListRow } from '../../components/ListRow/ListRow';
import { OptionSheet } from '../../components/OptionSheet/OptionSheet';
import { Text } from '../../components/Text/Text';
import type { Place } from '../../domain/records';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatDistance } from '../../hooks/useFormatDistance';
import { selectPlaces } from '../../redux/selectors/places';
import { styles } from './ContextEditor.styles';

interface PlacePickerProps {
  placeId: string | null;
  error: string | undefined;
  onChange: (place: Place) => void;
}

export function PlacePicker({ placeId, error, onChange }: PlacePickerProps) {
  const { t } = useTranslation('contexts');
  const navigation = useNavigation();
  const formatDistance = useFormatDistance();
  const places = useAppSelector(selectPlaces);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const place = places.find(({ id }) => id === placeId);

  return (
    <View style={styles.section}>
      <ListGroup title={t('editor.place')}>
        {places.length > 0 && (
          <ListRow
            icon="map-pin"
            title={place?.label ?? t('editor.choosePlace')}
            subtitle={place?.address || undefined}
            value={place && formatDistance(place.radiusM)}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        <ListRow
          icon="plus"
          tone="neutral"
          title={t('editor.newPlace')}
          onPress={() => navigation.navigate('Places', { isForContextEditor: true })}
        />
      </ListGroup>
      {error !== undefined && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('editor.place')}
        options={places.map(({ id, label, address }) => ({
          value: id,
          label,
          description: address || undefined,
          icon: 'map-pin',
        }))}
        value={placeId}
        onSelect={(selectedId) => places.filter(({ id }) => id === selectedId).forEach(onChange)}
      />
    </View>
  );
}
