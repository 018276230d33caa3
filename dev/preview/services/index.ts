import type { Services } from '../../../src/services';
import { createPreviewClipboard } from './clipboard';
import { createPreviewDeepLinks } from './deepLinks';
import { createPreviewHaptics } from './haptics';
import { createPreviewKeychain } from './keychain';
import { createPreviewKeyCommands } from './keyCommands';
import { createPreviewLocalization } from './localization';
import { createPreviewNetwork } from './network';
import { createPreviewNotifications } from './notifications';
import { createPreviewServerConnection } from './server';
import { createPreviewStorage } from './storage';

export function createPreviewServices() {
  const network = createPreviewNetwork();
  return {
    clipboard: createPreviewClipboard(),
    deepLinks: createPreviewDeepLinks(),
    haptics: createPreviewHaptics(),
    keychain: createPreviewKeychain(),
    keyCommands: createPreviewKeyCommands(),
    localization: createPreviewLocalization(),
    network,
    notifications: createPreviewNotifications(),
    server: createPreviewServerConnection(network),
    storage: createPreviewStorage(),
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
