export interface Toast {
  message: string;
  /** A button such as Undo. Pressing it hides the toast. */
  action?: { label: string; onPress: () => void };
  /**
   * Default: `bottom`, above the tab bar. An object gives the distance from the screen's bottom.
   * While a sheet is open, a toast is always just above it.
   */
  position?: 'top' | 'bottom' | { bottom: number };
  /** Shortens a toast whose action the screen also offers. Default: 3,500, or 7,000 with `action`. */
  durationMs?: number;
}

interface ToastListener {
  onShow(toast: Toast): void;
  onScreenChange(): void;
}

const listeners = new Set<ToastListener>();

/** Shows `toast` in place of the current one. Callable outside React. */
export function showToast(toast: Toast): void {
  listeners.forEach((listener) => listener.onShow(toast));
}

/** Call when a screen or sheet opens. Hides the toast, unless the same action caused both. */
export function reportScreenChange(): void {
  listeners.forEach((listener) => listener.onScreenChange());
}

export function subscribeToToasts(listener: ToastListener): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}
