/** iOS keeps at most this many scheduled notifications per app. */
const MAX_SCHEDULED_COUNT = 64;

interface TimedNotification {
  id: string;
  timestamp: number;
  title: string;
  body: string;
  url: string;
}

export interface SchedulePlan<Item> {
  idsToWithdraw: string[];
  idsToCancel: string[];
  notificationsToSchedule: Item[];
}

interface DeviceState {
  scheduled: readonly TimedNotification[];
  displayedIds: readonly string[];
}

/**
 * Returns the changes that make the device match `expected`. The earliest future notifications are
 * scheduled. An elapsed one is never scheduled again, but stays displayed, or stays scheduled while
 * the system delays it.
 */
export function planSchedule<Item extends TimedNotification>(
  expected: readonly Item[],
  { scheduled, displayedIds }: DeviceState,
  now: number,
): SchedulePlan<Item> {
  const elapsed = expected.filter(({ timestamp }) => timestamp <= now);
  const delayed = scheduled.filter((item) => elapsed.some((other) => haveSameTrigger(item, other)));
  const upcoming = expected
    .filter(({ timestamp }) => timestamp > now)
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, MAX_SCHEDULED_COUNT - delayed.length);
  const retainedIds = new Set([...delayed, ...upcoming].map(({ id }) => id));
  const elapsedIds = new Set(elapsed.map(({ id }) => id));

  return {
    idsToWithdraw: displayedIds.filter((id) => !elapsedIds.has(id)),
    idsToCancel: scheduled.map(({ id }) => id).filter((id) => !retainedIds.has(id)),
    notificationsToSchedule: upcoming.filter(
      (item) => !scheduled.some((other) => areIdentical(item, other)),
    ),
  };
}

function haveSameTrigger(first: TimedNotification, second: TimedNotification): boolean {
  return first.id === second.id && first.timestamp === second.timestamp;
}

function areIdentical(first: TimedNotification, second: TimedNotification): boolean {
  return (
    haveSameTrigger(first, second) &&
    first.title === second.title &&
    first.body === second.body &&
    first.url === second.url
  );
}
