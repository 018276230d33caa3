import { toCalendarDate } from '../../domain/dates/calendarDate';
import { createInstant } from '../../domain/dates/timeOfDay';
import { buildNextUrl } from '../../domain/next/nextLink';
import type { Reminder } from '../../domain/reminders/deriveReminders';
import { planSchedule } from '../../domain/reminders/planSchedule';
import { buildTaskUrl } from '../../domain/tasks/taskLink';
import { i18n } from '../../i18n/i18n';
import type { NotificationService, ScheduledNotification } from '../../services/notifications';
import { selectReminders } from '../selectors/reminders';
import { remindersReconciled } from '../slices/shellSlice';
import type { AppThunk, RootState } from '../store';

const lastRunByService = new WeakMap<NotificationService, Promise<void>>();

/**
 * Makes the system's notifications match the reminders, or removes them all if signed out. Runs are
 * serialised, and each reads the state when it starts.
 */
export function reconcileReminders(): AppThunk<Promise<void>> {
  return (dispatch, getState, { services: { notifications } }) => {
    const run = (lastRunByService.get(notifications) ?? Promise.resolve())
      .then(() => applyReminders(notifications, getState()))
      .then(
        () => void dispatch(remindersReconciled({ hasFailure: false })),
        () => void dispatch(remindersReconciled({ hasFailure: true })),
      );
    lastRunByService.set(notifications, run);
    return run;
  };
}

async function applyReminders(notifications: NotificationService, state: RootState) {
  if (state.session.status === 'signedOut') {
    await notifications.removeAllNotifications();
  }
  if (state.session.status !== 'signedIn') {
    return;
  }
  const [scheduled, displayed] = await Promise.all([
    notifications.getScheduledNotifications(),
    notifications.getDisplayedNotifications(),
  ]);
  const now = new Date();
  const expected = selectReminders(state, toCalendarDate(now)).map(toNotification);
  const displayedIds = displayed
    .filter(({ channel }) => channel.id === 'reminders')
    .map(({ id }) => id);
  const plan = planSchedule(expected, { scheduled, displayedIds }, now.getTime());

  await notifications.withdrawNotifications(plan.idsToWithdraw);
  await notifications.cancelScheduledNotifications(plan.idsToCancel);
  const results = await Promise.allSettled(
    plan.notificationsToSchedule.map((item) => notifications.scheduleNotification(item)),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}

function toNotification(reminder: Reminder): ScheduledNotification {
  const t = i18n.getFixedT(null, 'reminders');
  const channel = { id: 'reminders', name: t('channel') } as const;
  if (reminder.kind === 'followUp') {
    return {
      id: `followUp/${reminder.followUpId}`,
      channel,
      title: reminder.taskTitle,
      body: t('followUp'),
      url: buildTaskUrl(reminder.taskId),
      taskId: reminder.taskId,
      timestamp: Date.parse(reminder.remindAt),
    };
  }
  const { date, time, dueCount, firstTitle, view } = reminder;
  return {
    id: `morning/${date}`,
    channel,
    title: t('dueToday', { count: dueCount }),
    body: dueCount > 1 ? t('andMore', { title: firstTitle, count: dueCount - 1 }) : firstTitle,
    url: buildNextUrl({ view }),
    taskId: null,
    timestamp: createInstant(date, time).getTime(),
  };
}
