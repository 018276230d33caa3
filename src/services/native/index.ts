import type { Services } from '..';
import { createPlaceSearch } from '../createPlaceSearch';
import { createBillingService } from './billing';
import { createCalendarService } from './calendar';
import { createClipboardService } from './clipboard';
import { createContactService } from './contacts';
import { createDeepLinkService } from './deepLinks';
import { createFileSharingService } from './fileSharing';
import { createHapticsService } from './haptics';
import { createKeychainService } from './keychain';
import { createKeyCommandService } from './keyCommands';
import { createLocalizationService } from './localization';
import { createLocationService } from './location';
import { createMapService } from './map';
import { createNetworkService } from './network';
import { createNotificationService } from './notifications';
import { createPasskeyService } from './passkeys';
import { createPermissionService } from './permissions';
import { createPushServices } from './pushGateway';
import { createConfiguredServerConnection } from './server';
import { createSharedTextService } from './sharedText';
import { createStorageService } from './storage';
import { createWidgetService } from './widgets';

/** Creates the services that run on a phone. */
export function createNativeServices(): Services {
  const keychain = createKeychainService();
  const server = createConfiguredServerConnection();
  return {
    billing: createBillingService(),
    calendar: createCalendarService(),
    clipboard: createClipboardService(),
    contacts: createContactService(),
    deepLinks: createDeepLinkService(),
    fileSharing: createFileSharingService(),
    haptics: createHapticsService(),
    keychain,
    keyCommands: createKeyCommandService(),
    localization: createLocalizationService(),
    location: createLocationService(),
    map: createMapService(),
    network: createNetworkService(),
    notifications: createNotificationService(),
    passkeys: createPasskeyService(),
    permissions: createPermissionService(),
    placeSearch: createPlaceSearch(server, keychain),
    ...createPushServices(server),
    sharedText: createSharedTextService(),
    storage: createStorageService(),
    widgets: createWidgetService(),
  };
}
