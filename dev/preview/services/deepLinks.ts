import type { DeepLinkService } from '../../../src/services/deepLinks';
import { createEmitter } from '../../createEmitter';

/** The query parameter of the page that holds the URL which launches the app. */
export const INITIAL_URL_PARAMETER = 'link';

export interface PreviewDeepLinks extends DeepLinkService {
  /** Delivers `url` to the running app. */
  openUrl(url: string): void;
}

export function createPreviewDeepLinks(): PreviewDeepLinks {
  const urls = createEmitter<string>();
  const initialUrl = new URLSearchParams(location.search).get(INITIAL_URL_PARAMETER);
  // A reload is an ordinary launch, so it must not open the link again.
  history.replaceState(null, '', location.pathname);

  return {
    getInitialUrl: async () => initialUrl,
    onUrl: urls.subscribe,
    openUrl: urls.emit,
  };
}
