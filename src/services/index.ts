import type { ClipboardService } from './clipboard';
import type { DeepLinkService } from './deepLinks';
import type { HapticsService } from './haptics';
import type { KeychainService } from './keychain';
import type { KeyCommandService } from './keyCommands';
import type { LocalizationService } from './localization';
import type { NetworkService } from './network';
import type { NotificationService } from './notifications';
import type { ServerConnection } from './server';
import type { StorageService } from './storage';

/** Every device capability that the app uses. The entry point passes them to `<App>`. */
export interface Services {
  clipboard: ClipboardService;
  deepLinks: DeepLinkService;
  haptics: HapticsService;
  keychain: KeychainService;
  keyCommands: KeyCommandService;
  localization: LocalizationService;
  network: NetworkService;
  notifications: NotificationService;
  server: ServerConnection;
  storage: StorageService;
}
