import type { BillingService } from './billing';
import type { CalendarService } from './calendar';
import type { ClipboardService } from './clipboard';
import type { ContactService } from './contacts';
import type { DeepLinkService } from './deepLinks';
import type { FileSharingService } from './fileSharing';
import type { HapticsService } from './haptics';
import type { KeychainService } from './keychain';
import type { KeyCommandService } from './keyCommands';
import type { LocalizationService } from './localization';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { NetworkService } from './network';
import type { NotificationService } from './notifications';
import type { PasskeyService } from './passkeys';
import type { PermissionService } from './permissions';
import type { PlaceSearch } from './placeSearch';
import type { PushGateway } from './pushGateway';
import type { ServerConnection } from './server';
import type { SharedTextService } from './sharedText';
import type { StorageService } from './storage';
import type { WidgetService } from './widgets';

/** Every device capability that the app uses. The entry point passes them to `<App>`. */
export interface Services {
  billing: BillingService;
  calendar: CalendarService;
  clipboard: ClipboardService;
  contacts: ContactService;
  deepLinks: DeepLinkService;
  fileSharing: FileSharingService;
  haptics: HapticsService;
  keychain: KeychainService;
  keyCommands: KeyCommandService;
  localization: LocalizationService;
  location: LocationService;
  map: MapService;
  network: NetworkService;
  notifications: NotificationService;
  passkeys: PasskeyService;
  permissions: PermissionService;
  placeSearch: PlaceSearch;
  pushGateway: PushGateway;
  server: ServerConnection;
  sharedText: SharedTextService;
  storage: StorageService;
  /** Null on a platform without widgets. */
  widgets: WidgetService | null;
}
