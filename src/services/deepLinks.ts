import type { Unsubscribe } from './unsubscribe';

/** Incoming `tendril://` URLs. */
export interface DeepLinkService {
  /** Returns the URL that launched the app, or null. */
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
}
