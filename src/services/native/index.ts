import type { Services } from '..';
import { createClipboardService } from './clipboard';
import { createDeepLinkService } from './deepLinks';
import { createHapticsService } from './haptics';
import { createKeychainService } from './keychain';
import { createKeyCommandService } from './keyCommands';
import { createLocalizationService } from './localization';
import { createNetworkService } from './network';
import { createNotificationService } from './notifications';
import { createConfiguredServerConnection } from './server';
import { createStorageService } from './storage';

/** Creates the services that run on a phone. */
export function createNativeServices(): Services {
  return {
    clipboard: createClipboardService(),
    deepLinks: createDeepLinkService(),
    haptics: createHapticsService(),
    keychain: createKeychainService(),
    keyCommands: createKeyCommandService(),
    localization: createLocalizationService(),
    network: createNetworkService(),
    notifications: createNotificationService(),
    server: createConfiguredServerConnection(),
    storage: createStorageService(),
  };
}
