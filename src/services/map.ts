import type { ComponentType } from 'react';
import type { Coordinates } from '../domain/contexts/deviceData';
import type { Area } from '../domain/contexts/geography';

export interface MapPin extends Coordinates {
  id: string;
  label: string;
}

export interface MapViewProps {
  /** Nearby pins merge into a cluster, which zooms in when tapped. */
  pins: readonly MapPin[];
  /** Drawn as a pin that never clusters, inside its circle. */
  selectedArea: Area | null;
  /** The map moves to show this area whenever the object changes. */
  visibleArea: Area;
  onPinPress: (id: string) => void;
  onLongPress: (coordinates: Coordinates) => void;
}

export interface MapService {
  /** Fills its parent. Null in an Android build without a Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
}
