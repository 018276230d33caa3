import type { WidgetSnapshot } from '../domain/widgets/widgetSnapshot';

/** The Home Screen widgets and the Live Activity. Calls take effect in order. */
export interface WidgetService {
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  /** Starts the Live Activity or updates the running one, unless the user has disabled them. */
  startLiveActivity(snapshot: WidgetSnapshot): Promise<void>;
  /** Does nothing if no Live Activity runs. */
  updateLiveActivity(snapshot: WidgetSnapshot): Promise<void>;
  endLiveActivity(): Promise<void>;
}
