import { shallowEqual } from 'react-redux';
import * as v from 'valibot';
import { planSystemNotifications } from '../../domain/notifications/planSystemNotifications';
import type { Notification } from '../../domain/records';
import { buildTaskUrl } from '../../domain/tasks/taskLink';
import { getCurrentLanguage, i18n } from '../../i18n/i18n';
import { describeNotification } from '../../i18n/describeNotification';
import type { LocalNotification } from '../../services/notifications';
import { listRows } from '../../sync/recordTable';
import { defineLocalValue } from '../localValues/localValue';
import { buildMarkReadMutation } from '../mutations/notifications';
import { selectUnreadNotifications } from '../selectors/notifications';
import { selectHasPulled } from '../selectors/sync';
import type { AppThunk, RootState } from '../store';
import { enqueueMutations } from './outbox';

const handledSnippetsValue = defineLocalValue({
  name: 'handledNotifications',
  schema: v.nullable(v.record(v.string(), v.string())),
  defaultValue: null,
});

/** Without `taskId`, marks the notifications of every task as read. */
export function markNotificationsRead(taskId?: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const notifications = selectUnreadNotifications(getState()).filter(
      (notification) => taskId === undefined || notification.taskId === taskId,
    );
    if (notifications.length > 0) {
      await dispatch(enqueueMutations([buildMarkReadMutation(notifications)]));
    }
  };
}

let lastUpdate = Promise.resolve();

/**
 * Displays each new notification once and withdraws the obsolete ones. Those of `visibleTaskId`,
 * whose conversation is on screen, become read instead. Updates run one at a time.
 */
export function updateSystemNotifications(visibleTaskId?: string): AppThunk<Promise<void>> {
  return (dispatch) => {
    const update = lastUpdate.then(async () => {
      if (visibleTaskId !== undefined) {
        await dispatch(markNotificationsRead(visibleTaskId));
      }
      await dispatch(applyNotificationPlan());
    });
    // If the system refuses a notification, the Notifications screen still lists it.
    lastUpdate = update.catch(() => undefined);
    return lastUpdate;
  };
}

function applyNotificationPlan(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { notifications } }) => {
    const displayed = await notifications.getDisplayedNotifications();
    const state = getState();
    if (!isSignedIn(state) || !selectHasPulled(state)) {
      return;
    }
    const handledSnippets = handledSnippetsValue.selectValue(state);
    const { toDisplay, withdrawnIds } = planSystemNotifications({
      unread: selectUnreadNotifications(state),
      handledSnippets,
      displayedIds: displayed
        .filter(({ channel }) => channel.id === 'teammates')
        .map(({ id }) => id),
    });
    // Stored before displaying, so that an interrupted update repeats nothing. Confirmed records
    // include the notifications that an outbox item hides, which Undo may bring back.
    const snippets = Object.fromEntries(
      listRows(state.records.notification)
        .filter(({ read }) => !read)
        .map(({ id, snippet }) => [id, snippet]),
    );
    if (!shallowEqual(snippets, handledSnippets)) {
      await dispatch(handledSnippetsValue.saveValue(snippets));
    }
    await notifications.withdrawNotifications(withdrawnIds);
    for (const notification of toDisplay) {
      if (isSignedIn(getState())) {
        await notifications.displayNotification(toLocalNotification(notification));
      }
    }
  };
}

function isSignedIn({ session }: RootState): boolean {
  return session.status === 'signedIn';
}

function toLocalNotification(notification: Notification): LocalNotification {
  const { id, taskId, commentId, taskTitle } = notification;
  return {
    id,
    channel: { id: 'teammates', name: i18n.t('notifications:channel') },
    title: taskTitle,
    body: describeNotification(notification, getCurrentLanguage()),
    url: buildTaskUrl(taskId, commentId),
    taskId,
  };
}
