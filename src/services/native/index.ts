import type { Services } from '..';
import { createCalendarService } from './calendar';
import { createClipboardService } from './clipboard';
import { createContactService } from './contacts';
import { createDeepLinkService } from './deepLinks';
import { createHapticsService } from './haptics';
import { createKeychainService } from './keychain';
import { createKeyCommandService } from './keyCommands';
import { createLocalizationService } from './localization';
import { createLocationService } from './location';
import { createNetworkService } from './network';
import { createNotificationService } from './notifications';
import { createPermissionService } from './permissions';
import { createPushServices } from './pushGateway';
import { createConfiguredServerConnection } from './server';
import { createSharedTextService } from './sharedText';
import { createStorageService } from './storage';

/** Creates the services that run on a phone. */
export function createNativeServices(): Services {
  return {
    calendar: createCalendarService(),
    clipboard: createClipboardService(),
    contacts: createContactService(),
    deepLinks: createDeepLinkService(),
    haptics: createHapticsService(),
    keychain: createKeychainService(),
    keyCommands: createKeyCommandService(),
    localization: createLocalizationService(),
    location: createLocationService(),
    network: createNetworkService(),
    notifications: createNotificationService(),
    permissions: createPermissionService(),
    ...createPushServices(createConfiguredServerConnection()),
    sharedText: createSharedTextService(),
    storage: createStorageService(),
  };
}
