import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { NewContext, NewPlace } from '../../src/domain/records';
import type { PermissionName, PermissionStatus } from '../../src/services/permissions';
import type { Account } from '../harness';

export async function createPlace(account: Account, place: Omit<NewPlace, 'id'>): Promise<string> {
  return (await account.api.call('createPlace', { body: { id: randomUUID(), ...place } })).id;
}

/** Creates a context, and a task in it for each of `taskTitles`. Returns the context's id. */
export async function createContext(
  account: Account,
  context: Omit<NewContext, 'id'>,
  taskTitles: string[] = [],
): Promise<string> {
  const { id } = await account.api.call('createContext', {
    body: { id: randomUUID(), ...context },
  });
  for (const title of taskTitles) {
    await account.api.call('createTask', { body: { id: randomUUID(), title, contextIds: [id] } });
  }
  return id;
}

export function setPermission(page: Page, name: PermissionName, status: PermissionStatus) {
  return page.evaluate(
    (change) => window.tendrilPreview.permissions.setStatus(change.name, change.status),
    { name, status },
  );
}

export function setPosition(page: Page, lat: number, lng: number) {
  return page.evaluate((position) => window.tendrilPreview.location.setPosition(position), {
    lat,
    lng,
    accuracyM: 10,
  });
}

/** Replaces the calendar by one event that starts in 15 minutes. */
export function setUpcomingEvent(page: Page, title: string, attendeeEmails: string[] = []) {
  const startTimestamp = Date.now() + 15 * 60_000;
  return page.evaluate((event) => window.tendrilPreview.calendar.setEvents([event]), {
    id: 'device-event-1',
    title,
    startTimestamp,
    endTimestamp: startTimestamp + 30 * 60_000,
    isAllDay: false,
    attendees: attendeeEmails.map((email) => ({ name: '', email })),
  });
}
