import type { Services } from '../../../src/services';
import { createPlaceSearch } from '../../../src/services/createPlaceSearch';
import { createFakeBilling } from '../../fakeBilling';
import { createFakePushGateway } from '../../fakePushGateway';
import { PreviewMapView } from '../map/PreviewMapView';
import { createPreviewCalendar } from './calendar';
import { createPreviewClipboard } from './clipboard';
import { createPreviewContacts } from './contacts';
import { createPreviewDeepLinks } from './deepLinks';
import { createPreviewFileSharing } from './fileSharing';
import { createPreviewHaptics } from './haptics';
import { createPreviewKeychain } from './keychain';
import { createPreviewKeyCommands } from './keyCommands';
import { createPreviewLocalization } from './localization';
import { createPreviewLocation } from './location';
import { createPreviewNetwork } from './network';
import { createPreviewNotifications } from './notifications';
import { createPreviewPasskeys } from './passkeys';
import { createPreviewPermissions } from './permissions';
import { createPreviewServerConnection } from './server';
import { createPreviewSharedText } from './sharedText';
import { createPreviewStorage } from './storage';
import { createPreviewWidgets } from './widgets';

export function createPreviewServices() {
  const network = createPreviewNetwork();
  const keychain = createPreviewKeychain();
  const server = createPreviewServerConnection(network);
  return {
    billing: createFakeBilling(),
    calendar: createPreviewCalendar(),
    clipboard: createPreviewClipboard(),
    contacts: createPreviewContacts(),
    deepLinks: createPreviewDeepLinks(),
    fileSharing: createPreviewFileSharing(),
    haptics: createPreviewHaptics(),
    keychain,
    keyCommands: createPreviewKeyCommands(),
    localization: createPreviewLocalization(),
    location: createPreviewLocation(),
    map: { MapView: PreviewMapView },
    network,
    notifications: createPreviewNotifications(),
    passkeys: createPreviewPasskeys(),
    permissions: createPreviewPermissions(),
    placeSearch: createPlaceSearch(server, keychain),
    pushGateway: createFakePushGateway(),
    server,
    sharedText: createPreviewSharedText(),
    storage: createPreviewStorage(),
    widgets: createPreviewWidgets(),
  } satisfies Services;
}

/** The stand-ins, including the controls that they add to the `Services` interfaces. */
export type PreviewServices = ReturnType<typeof createPreviewServices>;

declare global {
  interface Window {
    /** The running app's stand-ins, for the panel and the end-to-end tests. */
    tendrilPreview: PreviewServices;
  }
}
