import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import type MapView from 'react-native-maps';
import { Circle, Marker, type LatLng, type Region } from 'react-native-maps';
import type { Coordinates } from '../../domain/contexts/deviceData';
import { METERS_PER_DEGREE, toRadians, type Area } from '../../domain/contexts/geography';
import { FONTS, useTheme } from '../../theme';
import type { MapViewProps } from '../map';

const CIRCLE_FILL_ALPHA = '33';
/** A prop that the clustering library reads from its children, and `Marker` does not declare. */
const UNCLUSTERED = { cluster: false };

const toLatLng = ({ lat, lng }: Coordinates): LatLng => ({ latitude: lat, longitude: lng });

/** MapKit throws for a region that extends beyond a pole. */
function toRegion(area: Area): Region {
  const diameterDegrees = (2 * area.radiusM) / METERS_PER_DEGREE;
  return {
    ...toLatLng(area),
    latitudeDelta: Math.min(diameterDegrees, 2 * (90 - Math.abs(area.lat))),
    longitudeDelta: Math.min(diameterDegrees / Math.cos(toRadians(area.lat)), 180),
  };
}

export function NativeMapView({
  pins,
  selectedArea,
  visibleArea,
  onPinPress,
  onLongPress,
}: MapViewProps) {
  const { colors, isDark } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => toRegion(visibleArea));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) {
      mapRef.current?.animateToRegion(toRegion(visibleArea));
    }
  }, [isReady, visibleArea]);

  // The library clusters only direct children that have a `coordinate` prop.
  const markers = pins.map((pin) => (
    <Marker
      key={pin.id}
      coordinate={toLatLng(pin)}
      title={pin.label}
      titleVisibility="adaptive"
      pinColor={colors.primary}
      onPress={() => onPinPress(pin.id)}
    />
  ));

  return (
    <ClusteredMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      clusterColor={colors.primary}
      clusterTextColor={colors.onPrimary}
      clusterFontFamily={FONTS.semiBold}
      spiderLineColor={colors.primary}
      // Its LayoutAnimation would animate the whole screen, and ignore Reduce Motion.
      animationEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onMapReady={() => setIsReady(true)}
      onLongPress={({ nativeEvent: { coordinate } }) =>
        onLongPress({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {markers}
      {selectedArea && (
        <Circle
          center={toLatLng(selectedArea)}
          radius={selectedArea.radiusM}
          strokeWidth={2}
          strokeColor={colors.primary}
          fillColor={colors.accent + CIRCLE_FILL_ALPHA}
        />
      )}
      {selectedArea && (
        <Marker {...UNCLUSTERED} coordinate={toLatLng(selectedArea)} pinColor={colors.primary} />
      )}
    </ClusteredMapView>
  );
}
