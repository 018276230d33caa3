/** In a window with this name, the app has a simulated status bar and safe-area insets. */
export const PHONE_FRAME_NAME = 'phone-frame';

/** Dispatched on the parent window once `window.tendrilPreview` is set. */
export const APP_STARTED_EVENT = 'tendril-app-started';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
