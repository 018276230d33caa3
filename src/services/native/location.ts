import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import type { LocationService } from '../location';

/** A radius can be as small as 50 m, which needs satellite or Wi-Fi accuracy. */
const POSITION_OPTIONS = { enableHighAccuracy: true, maximumAge: 15_000, timeout: 15_000 };

export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({
    // The app asks through react-native-permissions, after its own explanation.
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // Android's own provider uses GPS alone at high accuracy, which times out indoors.
    locationProvider: 'playServices',
  });

  return {
    async getPosition() {
      const { coords, timestamp } = await new Promise<GeolocationResponse>((resolve, reject) =>
        Geolocation.getCurrentPosition(
          resolve,
          ({ code, message }) => reject(new Error(`No position fix: code=${code}, ${message}`)),
          POSITION_OPTIONS,
        ),
      );
      return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, timestamp };
    },
  };
}
