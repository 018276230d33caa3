import { useSyncExternalStore, type PropsWithChildren } from 'react';
import type { LocalNotification } from '../../../../src/services/notifications';
import { PanelSection, type SectionProps } from '../PanelSection';
import './NotificationSection.css';

export function NotificationSection({ services: { notifications } }: SectionProps) {
  const state = useSyncExternalStore(notifications.onChange, notifications.getState);
  const groupIds = [...new Set(state.displayed.map(getGroupId))];
  const scheduled = [...state.scheduled].sort(
    (first, second) => first.timestamp - second.timestamp,
  );

  return (
    <PanelSection title="Notifications">
      {groupIds.length === 0 && <p>None is showing.</p>}
      {groupIds.map((groupId) => (
        <div key={groupId} role="group" className="notification-group">
          {state.displayed
            .filter((notification) => getGroupId(notification) === groupId)
            .map((notification) => (
              <NotificationRow key={notification.id} notification={notification}>
                <button onClick={() => notifications.pressNotification(notification.id)}>
                  Tap
                </button>
              </NotificationRow>
            ))}
        </div>
      ))}
      <details>
        <summary>Scheduled: {scheduled.length}</summary>
        {scheduled.map((notification) => (
          <div key={notification.id} className="notification-group">
            <p>{new Date(notification.timestamp).toLocaleString()}</p>
            <NotificationRow notification={notification}>
              <button onClick={() => notifications.fireNotification(notification.id)}>
                Show now
              </button>
            </NotificationRow>
          </div>
        ))}
      </details>
    </PanelSection>
  );
}

function getGroupId({ id, taskId }: LocalNotification): string {
  return taskId ?? id;
}

function NotificationRow({
  notification,
  children,
}: PropsWithChildren<{ notification: LocalNotification }>) {
  return (
    <div className="notification">
      <div>
        <div dir="auto">{notification.title}</div>
        <p dir="auto">{notification.body}</p>
      </div>
      {children}
    </div>
  );
}
