import type {
  LocalNotification,
  NotificationService,
  ScheduledNotification,
} from '../../../src/services/notifications';
import type { Unsubscribe } from '../../../src/services/unsubscribe';
import { createEmitter } from '../../createEmitter';
import { createSessionValue } from './createSessionValue';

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
  const presses = createEmitter<string>();
  const state = createSessionValue<NotificationState>(STORAGE_KEY, {
    displayed: [],
    scheduled: [],
  });
  const getState = state.getValue;

  function updateState(fields: Partial<NotificationState>) {
    state.setValue({ ...getState(), ...fields });
  }

  function fireNotifications(notifications: ScheduledNotification[]) {
    for (const notification of notifications) {
      updateState({
        displayed: [notification, ...omitIds(getState().displayed, [notification.id])],
        scheduled: omitIds(getState().scheduled, [notification.id]),
      });
    }
  }

  setInterval(
    () =>
      fireNotifications(getState().scheduled.filter(({ timestamp }) => timestamp <= Date.now())),
    POLL_INTERVAL_MS,
  );

  return {
    displayNotification: async (notification) =>
      updateState({
        displayed: [notification, ...omitIds(getState().displayed, [notification.id])],
      }),
    getDisplayedNotifications: async () => getState().displayed,
    withdrawNotifications: async (ids) =>
      updateState({ displayed: omitIds(getState().displayed, ids) }),
    scheduleNotification: async (notification) =>
      updateState({
        scheduled: [...omitIds(getState().scheduled, [notification.id]), notification],
      }),
    getScheduledNotifications: async () => getState().scheduled,
    cancelScheduledNotifications: async (ids) =>
      updateState({ scheduled: omitIds(getState().scheduled, ids) }),
    removeAllNotifications: async () => updateState({ displayed: [], scheduled: [] }),
    onPress: presses.subscribe,

    getState,
    onChange: state.onChange,
    pressNotification(id) {
      const notification = getState().displayed.find((candidate) => candidate.id === id);
      if (notification) {
        updateState({ displayed: omitIds(getState().displayed, [id]) });
        presses.emit(notification.url);
      }
    },
    fireNotification: (id) =>
      fireNotifications(getState().scheduled.filter((notification) => notification.id === id)),
  };
}

function omitIds<Item extends { id: string }>(items: Item[], ids: string[]): Item[] {
  return items.filter(({ id }) => !ids.includes(id));
}
