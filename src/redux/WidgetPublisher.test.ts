import { createSignedInServices, launchStore } from '../../test/launchStore';
import { createTestContext, createTestTask, TEST_USER } from '../../test/records';
import { replicaChanged } from './actions';
import { currentContextId } from './localValues/currentContext';
import { widgetWindowPreference } from './localValues/preferences';
import { stopSync } from './thunks/sync';
import { WidgetPublisher } from './WidgetPublisher';

const office = createTestContext({ name: 'Office' });
const delegatedTask = createTestTask({ creatorId: 'teammate', delegateId: TEST_USER.id });

async function createPublisher() {
  const services = await createSignedInServices({ context: [office], task: [delegatedTask] });
  const store = await launchStore(services);
  store.dispatch(stopSync());
  const publisher = new WidgetPublisher(services);
  const publishState = (isForeground = true) =>
    publisher.publishState(store.getState(), { isForeground });
  return { dispatch: store.dispatch, widgets: services.widgets, publishState };
}

test('an unchanged snapshot is not written again', async () => {
  const { widgets, publishState } = await createPublisher();

  await publishState();
  await publishState();

  expect(widgets.writtenSnapshots).toHaveLength(1);
});

test('a failed write is repeated by the next call', async () => {
  const { widgets, publishState } = await createPublisher();
  jest.spyOn(widgets, 'writeSnapshot').mockRejectedValueOnce(new Error('widgets_failed'));

  await publishState();
  await publishState();

  expect(widgets.writtenSnapshots).toHaveLength(1);
});

test('F23: a task that the user was removed from leaves the counts', async () => {
  const { dispatch, widgets, publishState } = await createPublisher();
  await publishState();

  dispatch(replicaChanged({ records: [{ type: 'task', id: delegatedTask.id, record: null }] }));
  await publishState();

  expect(widgets.writtenSnapshots.map(({ entries }) => entries[0]?.summary.totalCount)).toEqual([
    1, 0,
  ]);
});

describe('the Live Activity', () => {
  test('starts, updates and ends with the current context', async () => {
    const { dispatch, widgets, publishState } = await createPublisher();

    await dispatch(currentContextId.saveValue(office.id));
    await publishState();
    expect(widgets.liveActivity?.header.title).toBe('Office');

    await dispatch(widgetWindowPreference.saveValue('30'));
    await publishState();
    expect(widgets.liveActivity?.entries[0]?.summary.url).toContain('window=30');

    await dispatch(currentContextId.saveValue(null));
    await publishState();
    expect(widgets.liveActivity).toBeNull();
  });

  test('starts only in the foreground', async () => {
    const { dispatch, widgets, publishState } = await createPublisher();
    await dispatch(currentContextId.saveValue(office.id));

    await publishState(false);
    expect(widgets.liveActivity).toBeNull();

    await publishState(true);
    expect(widgets.liveActivity?.header.title).toBe('Office');
  });

  test('stays dismissed while the context is unchanged', async () => {
    const { dispatch, widgets, publishState } = await createPublisher();
    await dispatch(currentContextId.saveValue(office.id));
    await publishState();
    widgets.liveActivity = null;

    await dispatch(widgetWindowPreference.saveValue('30'));
    await publishState();

    expect(widgets.liveActivity).toBeNull();
  });
});
