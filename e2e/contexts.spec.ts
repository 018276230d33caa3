import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  createContext,
  createPlace,
  setPermission,
  setPosition,
  setUpcomingEvent,
} from './data/contexts';
import { createAccount, drag, expect, getButton, longPress, test, type Account } from './harness';

const OFFICE = { label: 'Office', lat: 51.5226, lng: -0.0853, radiusM: 100 };
/** 63 m from the office. */
const POSITION = { lat: 51.523117, lng: -0.084923 };
const CONTACT = {
  id: 'device-contact-7',
  name: 'Dana Whitlock',
  emails: ['dwhitlock@example.org'],
};

async function createAccountWithOffice(): Promise<Account> {
  const account = await createAccount();
  const placeId = await createPlace(account, OFFICE);
  await createContext(account, { name: 'Office', type: 'place', placeId }, ['Print the posters']);
  await account.api.call('createTask', { body: { id: randomUUID(), title: 'Water the ferns' } });
  return account;
}

async function openContexts(page: Page) {
  await page.getByRole('tab', { name: 'Next' }).tap();
  await getButton(page, 'Context').tap();
  await getButton(page, 'Manage contexts').tap();
}

/** Records every request's URL, headers and body, and every message sent on a socket. */
function recordTraffic(page: Page): string[] {
  const messages: string[] = [];
  page.on('request', (request) =>
    messages.push([request.url(), JSON.stringify(request.headers()), request.postData()].join(' ')),
  );
  page.on('websocket', (socket) => {
    messages.push(socket.url());
    socket.on('framesent', ({ payload }) => messages.push(String(payload)));
  });
  return messages;
}

test('Acceptance check 8: Place context', async ({ openDevice }) => {
  const { page } = await openDevice(await createAccountWithOffice());
  await setPermission(page, 'location', 'granted');
  await page.getByRole('tab', { name: 'Next' }).tap();
  await expect(page.getByText('Water the ferns')).toBeVisible();

  await setPosition(page, POSITION.lat, POSITION.lng);
  await expect(page.getByText('At Office')).toBeVisible();
  await getButton(page, 'Focus').tap();

  await expect(page.getByText('Water the ferns')).toBeHidden();
  await expect(page.getByText('Print the posters')).toBeVisible();
  await expect(page.getByText('At Office')).toBeHidden();
});

test('a denied permission hides its suggestion until it is granted in Settings', async ({
  openDevice,
}) => {
  const { page } = await openDevice(await createAccountWithOffice());
  await setPermission(page, 'location', 'denied');
  await setPosition(page, POSITION.lat, POSITION.lng);
  await page.getByRole('tab', { name: 'Next' }).tap();

  await getButton(page, 'Enable in Settings').tap();
  await expect(page.getByText('At Office')).toBeHidden();
  expect(await page.evaluate(() => window.tendrilPreview.permissions.getOpenedSettings())).toEqual([
    'location',
  ]);

  await setPermission(page, 'location', 'granted');
  await expect(page.getByText('At Office')).toBeVisible();
});

test('person, calendar and place suggestions send no position, event or contact', async ({
  openDevice,
}) => {
  const account = await createAccountWithOffice();
  await createContext(account, { name: 'Planning', type: 'calendar', calendarKeyword: 'roadmap' }, [
    'List the risks',
  ]);
  const device = await openDevice(account);
  const { page } = device;
  const traffic = recordTraffic(page);
  await page.evaluate((contact) => window.tendrilPreview.contacts.setContacts([contact]), CONTACT);
  await setPermission(page, 'location', 'denied');
  await setPermission(page, 'calendar', 'granted');
  await device.launchApp();

  await test.step('a person context is suggested before an event with its contact', async () => {
    await openContexts(page);
    await getButton(page, 'New context').tap();
    await page.getByRole('textbox', { name: 'Name' }).fill('Call');
    await page.getByRole('radio', { name: 'With someone' }).tap();
    await getButton(page, 'Add a person').tap();
    await getButton(page, 'Continue').tap();
    await getButton(page, /Dana Whitlock/).tap();
    await getButton(page, 'Save').tap();
    await expect(page.getByText('1 person')).toBeVisible();
    await getButton(page, 'Back').tap();
    await setUpcomingEvent(page, 'Biopsy results', CONTACT.emails);
    await expect(page.getByText(/^Dana Whitlock, /)).toBeVisible();
    await getButton(page, 'Dismiss suggestion').tap();
  });

  await test.step('a calendar context is suggested before an event with its keyword', async () => {
    await setUpcomingEvent(page, 'Takeover roadmap');
    await expect(page.getByText(/^Takeover roadmap, /)).toBeVisible();
    await getButton(page, 'Focus').tap();
    await expect(page.getByText('Water the ferns')).toBeHidden();
    await expect(page.getByText('List the risks')).toBeVisible();
  });

  await test.step('a place context is suggested once location is granted', async () => {
    await setPosition(page, POSITION.lat, POSITION.lng);
    await setPermission(page, 'location', 'granted');
    await expect(page.getByText('At Office')).toBeVisible();
    await getButton(page, 'Focus').tap();
  });

  await device.waitUntilSynced();
  const sentText = traffic.join('\n');
  expect(sentText).toContain('"name":"Call","type":"person"');
  expect(sentText).not.toMatch(
    /51\.523|0\.0849|accuracy|biopsy|takeover|device-event|whitlock|device-contact/i,
  );
});

test('a place found by address search syncs with its radius and a context', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const device = await openDevice(account);
  const { page } = device;
  await openContexts(page);
  await getButton(page, 'Places map').tap();

  await page.getByRole('searchbox', { name: 'Search for an address' }).fill('12 bakr street');
  await getButton(page, /12 Baker Street/).tap();
  await page.getByRole('textbox', { name: 'Place name' }).fill('Studio');
  await drag(page.getByRole('slider').last(), { x: 150, y: 0 });
  await expect(page.getByText('2 km')).toBeVisible();
  await getButton(page, 'Smaller radius').tap();
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Studio')).toBeVisible();
  await device.waitUntilSynced();

  const { changes } = await account.api.call('getChanges', {});
  const getRecord = (type: string) => changes.find((change) => change.type === type)?.record;
  expect(getRecord('place')).toMatchObject({
    label: 'Studio',
    radiusM: 1950,
    address: '12 Baker Street, London',
  });
  expect(getRecord('context')).toMatchObject({ name: 'Studio', placeId: getRecord('place')?.id });
});

test('offline, search says so, a pin can be dropped, and a deletion can be undone', async ({
  openDevice,
}) => {
  const account = await createAccountWithOffice();
  const device = await openDevice(account);
  const { page } = device;
  await openContexts(page);
  await device.goOffline();
  await getButton(page, /^Office/).tap();
  await getButton(page, 'Delete context').tap();
  await getButton(page, 'Undo').tap();
  await getButton(page, 'Places map').tap();

  await page.getByRole('searchbox', { name: 'Search for an address' }).fill('Madrid');
  await expect(page.getByText('Address search needs a connection')).toBeVisible();
  await getButton(page, 'Office').tap();
  await getButton(page, 'Delete place').tap();
  await expect(getButton(page, 'Office')).toBeHidden();
  await longPress(page.getByTestId('map'));
  await page.getByRole('textbox', { name: 'Place name' }).fill('Office');
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Office')).toBeVisible();
  await device.goOnline();
  await device.waitUntilSynced();

  const { changes } = await account.api.call('getChanges', {});
  const getRecords = (type: string) =>
    changes.flatMap((change) => (change.type === type && change.record) || []);
  expect(getRecords('place')).toMatchObject([{ label: 'Office', radiusM: 150 }]);
  expect(getRecords('context')).toMatchObject([
    { name: 'Office', placeId: getRecords('place')[0]?.id },
  ]);
  expect(getRecords('task')).toContainEqual(
    expect.objectContaining({
      title: 'Print the posters',
      contextIds: [getRecords('context')[0]?.id],
    }),
  );
});
