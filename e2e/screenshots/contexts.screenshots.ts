import type { Page } from '@playwright/test';
import type { i18n } from '../../src/i18n';
import {
  createContext,
  createPlace,
  setPermission,
  setPosition,
  setUpcomingEvent,
} from '../data/contexts';
import {
  closeSheet,
  createAccount,
  expect,
  getButton,
  longPress,
  saveScreenshot,
  test,
} from '../harness';

const LONG_NAME = 'The community allotments behind the old railway goods yard';

const PLACES = [
  { label: 'Office', lat: 51.5226, lng: -0.0853, radiusM: 100, address: '20 Paul Street, London' },
  { label: 'Home', lat: 51.5452, lng: -0.0749, radiusM: 150 },
  { label: 'שוק', lat: 51.5463, lng: -0.0738, radiusM: 400, address: 'Ridley Road, London' },
  { label: LONG_NAME, lat: 51.535, lng: -0.105, radiusM: 1500, address: '1 Goods Way, London' },
];

async function createAccountWithContexts() {
  const account = await createAccount();
  for (const place of PLACES) {
    const placeId = await createPlace(account, place);
    const titles = place.label === 'Office' ? ['Print the posters', 'Send the press kit'] : [];
    await createContext(account, { name: place.label, type: 'place', placeId }, titles);
  }
  await createContext(account, { name: 'Planning', type: 'calendar', calendarKeyword: 'launch' }, [
    'List the risks',
  ]);
  await createContext(account, { name: 'Call', type: 'person' }, ['Ask about Kyoto']);
  await createContext(account, { name: 'Errands' }, ['Return the library books']);
  return account;
}

async function openContexts(page: Page, t: typeof i18n.t) {
  await page.getByRole('tab', { name: t('common:tabs.next') }).tap();
  await getButton(page, t('next:filters.contextId')).tap();
  await getButton(page, t('contexts:manage')).tap();
  await expect(getButton(page, t('contexts:new'))).toBeVisible();
}

test('suggestions', async ({ openDevice, t }) => {
  const { page } = await openDevice(await createAccountWithContexts());
  await page.getByRole('tab', { name: t('common:tabs.next') }).tap();
  await getButton(page, t('permissions:status.undetermined')).first().tap();
  await expect(page.getByText(t('permissions:location.headline'))).toBeVisible();
  await saveScreenshot(page, 'explanation');

  await getButton(page, t('permissions:notNow')).last().tap();
  await setPermission(page, 'location', 'denied');
  await expect(getButton(page, t('permissions:enableInSettings'))).toBeVisible();
  await saveScreenshot(page, 'denied');

  await setPosition(page, 51.5226, -0.0853);
  await setPermission(page, 'location', 'granted');
  await expect(getButton(page, t('contexts:suggestion.apply'))).toBeVisible();
  await saveScreenshot(page, 'placeSuggestion');

  await setPermission(page, 'calendar', 'granted');
  await setUpcomingEvent(page, 'Launch check-in');
  await expect(page.getByText(/Launch check-in/)).toBeVisible();
  await saveScreenshot(page, 'eventSuggestion');
});

test('contexts', async ({ openDevice, t }) => {
  const { page } = await openDevice(await createAccountWithContexts());
  await setPermission(page, 'location', 'granted');
  await setPermission(page, 'calendar', 'granted');
  await setPermission(page, 'contacts', 'denied');
  await openContexts(page, t);
  await saveScreenshot(page, 'list');

  await getButton(page, /^Office/).tap();
  await expect(getButton(page, t('contexts:editor.newPlace'))).toBeVisible();
  await saveScreenshot(page, 'placeEditor');

  await getButton(page, /20 Paul Street/).tap();
  await expect(page.getByRole('radio', { name: LONG_NAME })).toBeVisible();
  await saveScreenshot(page, 'placeOptions');
  await closeSheet(page);

  await page.getByRole('radio', { name: t('contexts:types.calendar.option') }).tap();
  await getButton(page, t('common:actions.save')).tap();
  await expect(page.getByText(t('contexts:errors.keywordRequired'))).toBeVisible();
  await saveScreenshot(page, 'calendarEditorError');

  await setPermission(page, 'contacts', 'granted');
  await page.getByRole('radio', { name: t('contexts:types.person.option') }).tap();
  await getButton(page, t('contexts:editor.addPerson')).tap();
  await expect(getButton(page, /Kenji/)).toBeVisible();
  await saveScreenshot(page, 'contacts');

  await page.getByRole('searchbox').fill('qzxwvk');
  await expect(page.getByText(t('contexts:contacts.none'))).toBeVisible();
  await saveScreenshot(page, 'noContacts');

  await page.getByRole('searchbox').clear();
  await getButton(page, /Kenji/).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await saveScreenshot(page, 'personEditor');
});

test('a context that another phone deletes', async ({ openDevice, t }) => {
  const account = await createAccount();
  const id = await createContext(account, { name: LONG_NAME });
  const { page } = await openDevice(account);
  await openContexts(page, t);
  await getButton(page, LONG_NAME).tap();
  await expect(getButton(page, t('contexts:editor.delete'))).toBeVisible();
  await saveScreenshot(page, 'manualEditorLongText');

  await account.api.call('deleteContext', { path: { id } });
  await expect(page.getByText(t('contexts:editor.gone'))).toBeVisible();
  await saveScreenshot(page, 'deleted');
});

test('places', async ({ openDevice, t }) => {
  const device = await openDevice(await createAccountWithContexts());
  const { page } = device;
  const addressField = page.getByRole('searchbox', { name: t('places:search.label') });
  await openContexts(page, t);
  await getButton(page, t('contexts:placesMap')).tap();
  await expect(getButton(page, '2 places')).toBeVisible();
  await saveScreenshot(page, 'map');

  await addressField.fill('londn');
  await expect(page.getByText(t('places:search.credit'))).toBeVisible();
  await saveScreenshot(page, 'addressResults');

  await addressField.fill('qzxwvk');
  await expect(page.getByText(t('places:search.noMatch'))).toBeVisible();
  await saveScreenshot(page, 'noAddress');

  await page.route('**/address-searches', (route) => route.abort());
  await addressField.fill('Madrid');
  await expect(page.getByText(t('places:search.failed'))).toBeVisible();
  await saveScreenshot(page, 'addressError');

  await device.goOffline();
  await expect(page.getByText(t('places:search.offline'))).toBeVisible();
  await saveScreenshot(page, 'offline');

  await page.getByRole('radio', { name: t('places:views.list') }).tap();
  await expect(getButton(page, /Ridley Road/)).toBeVisible();
  await saveScreenshot(page, 'placeList');

  await getButton(page, /Ridley Road/).tap();
  await expect(getButton(page, t('places:form.larger'))).toBeVisible();
  await saveScreenshot(page, 'placeForm');
});

test('empty states and permissions', async ({ openDevice, t }) => {
  const { page } = await openDevice(await createAccount());
  await setPermission(page, 'location', 'granted');
  await setPermission(page, 'calendar', 'denied');
  await openContexts(page, t);
  await saveScreenshot(page, 'empty');

  await getButton(page, t('contexts:placesMap')).tap();
  await page.getByRole('radio', { name: t('places:views.list') }).tap();
  await expect(page.getByText(t('places:list.empty'))).toBeVisible();
  await saveScreenshot(page, 'noPlaces');

  await getButton(page, t('places:list.add')).tap();
  await longPress(page.getByTestId('map'));
  await getButton(page, t('common:actions.save')).tap();
  await expect(page.getByText(t('places:form.labelRequired'))).toBeVisible();
  await saveScreenshot(page, 'placeFormError');
  await getButton(page, t('common:actions.close')).tap();

  await getButton(page, t('common:actions.back')).tap();
  await getButton(page, t('permissions:title')).tap();
  await expect(page.getByText(t('permissions:enableInSettings'))).toBeVisible();
  await saveScreenshot(page, 'permissions');

  await page.getByText(t('permissions:explanations.remote.text')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'dataExplanations');
});
