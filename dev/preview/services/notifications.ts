import type {
  LocalNotification,
  NotificationService,
  ScheduledNotification,
} from '../../../src/services/notifications';
import type { Unsubscribe } from '../../../src/services/unsubscribe';
import { createEmitter } from '../../createEmitter';

const STORAGE_KEY = 'tendril.notifications';
const POLL_INTERVAL_MS = 1000;

interface NotificationState {
  displayed: LocalNotification[];
  scheduled: ScheduledNotification[];
}

export interface PreviewNotifications extends NotificationService {
  getState(): NotificationState;
  onChange(listener: () => void): Unsubscribe;
  /** Taps the displayed notification with `id`. */
  pressNotification(id: string): void;
  /** Displays the scheduled notification with `id` without waiting for its timestamp. */
  fireNotification(id: string): void;
}

/** Like the system's, these notifications survive a restart of the app. */
export function createPreviewNotifications(): PreviewNotifications {
  const changes = createEmitter<void>();
  const presses = createEmitter<string>();
  const storedState = sessionStorage.getItem(STORAGE_KEY);
  let state: NotificationState = storedState
    ? JSON.parse(storedState)
    : { displayed: [], scheduled: [] };

  function updateState(fields: Partial<NotificationState>) {
    state = { ...state, ...fields };
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(state));
    changes.emit();
  }

  function fireNotifications(notifications: ScheduledNotification[]) {
    for (const notification of notifications) {
      updateState({
        displayed: [notification, ...omitIds(state.displayed, [notification.id])],
        scheduled: omitIds(state.scheduled, [notification.id]),
      });
    }
  }

  setInterval(
    () => fireNotifications(state.scheduled.filter(({ timestamp }) => timestamp <= Date.now())),
    POLL_INTERVAL_MS,
  );

  return {
    displayNotification: async (notification) =>
      updateState({ displayed: [notification, ...omitIds(state.displayed, [notification.id])] }),
    getDisplayedNotifications: async () => state.displayed,
    withdrawNotifications: async (ids) => updateState({ displayed: omitIds(state.displayed, ids) }),
    scheduleNotification: async (notification) =>
      updateState({ scheduled: [...omitIds(state.scheduled, [notification.id]), notification] }),
    getScheduledNotifications: async () => state.scheduled,
    cancelScheduledNotifications: async (ids) =>
      updateState({ scheduled: omitIds(state.scheduled, ids) }),
    removeAllNotifications: async () => updateState({ displayed: [], scheduled: [] }),
    onPress: presses.subscribe,

    getState: () => state,
    onChange: changes.subscribe,
    pressNotification(id) {
      const notification = state.displayed.find((candidate) => candidate.id === id);
      if (notification) {
        updateState({ displayed: omitIds(state.displayed, [id]) });
        presses.emit(notification.url);
      }
    },
    fireNotification: (id) =>
      fireNotifications(state.scheduled.filter((notification) => notification.id === id)),
  };
}

function omitIds<Item extends { id: string }>(items: Item[], ids: string[]): Item[] {
  return items.filter(({ id }) => !ids.includes(id));
}
