import { launchStore } from '../../test/launchStore';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import fixture from '../../test/fixtures/device-storage-v1.json';
import { waitUntilIdle } from '../../test/launchTestDevice';
import { feedbackDraft } from '../redux/localValues/account';
import { inboxDraft } from '../redux/localValues/captureDrafts';
import { commentDrafts } from '../redux/localValues/commentDrafts';
import { contextContactIds } from '../redux/localValues/contexts';
import { selectCurrentContext } from '../redux/localValues/currentContext';
import {
  appearancePreference,
  languagePreference,
  widgetWindowPreference,
} from '../redux/localValues/preferences';
import { morningReminderPreference } from '../redux/localValues/reminderPreferences';
import { selectSavedReports } from '../redux/localValues/savedReports';
import { selectNotices } from '../redux/selectors/sync';
import { getNoticeTexts } from './notice';

const TASK_ID = '00000000-0000-4000-8000-0000000000a1';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

// Devices hold this data. If a test fails, migrate in `DeviceStorage.load`: never edit the fixture.
describe('storage written in format version 1', () => {
  async function launchFixture() {
    const services = createFakeServices();
    for (const [key, value] of Object.entries(fixture)) {
      services.storage.entries.set(key, JSON.stringify(value));
    }
    await services.keychain.setCredentials({ userId: fixture.owner.userId, token: 'test-token' });
    services.network.setOnline(false);
    return { services, state: (await launchStore(services)).getState() };
  }

  test('a record of every type loads', async () => {
    const { state } = await launchFixture();

    expect(Object.keys(state.records).sort()).toEqual([
      'block',
      'clarification',
      'comment',
      'context',
      'entitlement',
      'followUp',
      'goal',
      'inboxItem',
      'notification',
      'place',
      'suggestion',
      'task',
      'user',
    ]);
  });

  test('the outbox is sent', async () => {
    const { server, network } = (await launchFixture()).services;
    server.handleRoute('POST /inbox-items', () => ({ status: 201, data: {} }));

    network.setOnline(true);
    await waitUntilIdle();

    expect(server.requests).toMatchObject([
      { route: 'POST /inbox-items', body: { text: 'Buy stamps' } },
      { route: `PATCH /tasks/${TASK_ID}`, body: { title: 'Book hall', version: 1 } },
    ]);
  });

  test('the notice keeps its text', async () => {
    const notices = selectNotices((await launchFixture()).state);

    expect(notices.map((notice) => [notice.kind, getNoticeTexts(notice)])).toEqual([
      ['discarded', ['Call the plumber']],
    ]);
  });

  test('the drafts load', async () => {
    const { state } = await launchFixture();

    expect(inboxDraft.selectValue(state).text).toBe('Renew passport');
    expect(commentDrafts.getEntry(TASK_ID).selectValue(state).text).toBe('Two quotes are in');
    expect(feedbackDraft.selectValue(state).text).toBe('The widget');
  });

  test('the saved report loads with all its fields', async () => {
    const [, storedReport] = Object.entries(fixture).find(([key]) =>
      key.startsWith('user/report/'),
    )!;

    expect(selectSavedReports((await launchFixture()).state)).toMatchObject([storedReport]);
  });

  test('the current context keeps its contacts', async () => {
    const { state } = await launchFixture();

    const contactIds = contextContactIds.getEntry(selectCurrentContext(state)!.id);

    expect(contactIds.selectValue(state)).toEqual(['contact-1']);
  });

  test('the preferences load', async () => {
    const { state } = await launchFixture();

    expect([
      languagePreference.selectValue(state),
      appearancePreference.selectValue(state),
      widgetWindowPreference.selectValue(state),
      morningReminderPreference.selectValue(state),
    ]).toEqual(['he', 'dark', '30', { isEnabled: true, time: 450 }]);
  });
});
