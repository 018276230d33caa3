import { Platform } from 'react-native';
import Config from 'react-native-config';
import type { MapService } from '../map';
import { NativeMapView } from './NativeMapView';

export function createMapService(): MapService {
  // Google Maps crashes the app when it has no key. iOS uses Apple Maps, which needs none.
  const isAvailable = Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY?.trim());
  return { MapView: isAvailable ? NativeMapView : null };
}
