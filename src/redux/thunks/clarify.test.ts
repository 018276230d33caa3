import { createSignedInServices, getOutboxRequests, launchStore } from '../../../test/launchStore';
import { createParsedItem } from '../../../test/inboxRecords';
import {
  createTestContext,
  createTestGoal,
  createTestInboxItem,
  type TestRecords,
} from '../../../test/records';
import type { Task } from '../../domain/records';
import { compareTaskOrder } from '../../domain/tasks/taskOrder';
import type { Mutation } from '../../sync/mutation';
import type { Decision } from '../mutations/clarifications';
import { buildComment, buildCreateCommentMutation } from '../mutations/comments';
import { buildCreateTaskMutation, buildTask, buildUpdateTaskMutation } from '../mutations/tasks';
import { selectRecords } from '../selectors/records';
import type { RootState } from '../store';
import { clarifyItems, undoFiling } from './clarify';
import { enqueueMutations } from './outbox';

const AS_TASK: Decision = { outcome: 'task', goalId: null };

/** Files every item of `records` with `decision`. */
async function fileItems(records: TestRecords, decision: Decision) {
  const services = await createSignedInServices(records);
  services.localization.getRegionCode = () => 'JP';
  const store = await launchStore(services);
  const itemIds = records.inboxItem?.map(({ id }) => id) ?? [];
  const filing = await store.dispatch(clarifyItems(itemIds, decision));
  if (!filing) {
    throw new Error('clarifyItems filed no item');
  }
  return {
    store,
    undoDecision: () => store.dispatch(undoFiling(filing)),
    getItems: () => selectRecords(store.getState(), 'inboxItem'),
    getTasks: () => selectRecords(store.getState(), 'task'),
    getGoals: () => selectRecords(store.getState(), 'goal'),
  };
}

test('details become a private comment dated at capture, in the same request as the task', async () => {
  const item = createTestInboxItem({
    text: 'Book venue\nRoom for 80',
    capturedAt: '2027-01-02T09:00:00.000Z',
  });
  const { store } = await fileItems({ inboxItem: [item] }, AS_TASK);

  expect(getOutboxRequests(store)).toMatchObject([
    {
      operation: 'createClarification',
      body: { task: { title: 'Book venue' }, comment: { body: 'Room for 80' } },
    },
  ]);
  expect(selectRecords(store.getState(), 'comment')).toMatchObject([
    { visibility: 'private', createdAt: '2027-01-02T09:00:00.000Z' },
  ]);
});

test.each([
  ['US', '2027-03-04'],
  ['ES', '2027-04-03'],
  ['IL', '2027-04-03'],
])(
  'F19: a date captured in %s stays %s on a device in another region',
  async (regionCode, dueAt) => {
    const item = createParsedItem('Renew passport 3/4/2027', {
      regionCode,
      referenceDate: '2027-01-10',
    });
    const { getTasks } = await fileItems({ inboxItem: [item] }, AS_TASK);
    expect(getTasks()).toMatchObject([{ title: 'Renew passport', dueAt }]);
  },
);

test.each([
  ['2027-03-13', '2027-03-20', '2027-03-14'],
  ['2027-11-07', '2027-11-14', '2027-11-08'],
])(
  'F21: "tomorrow" captured on %s and clarified on %s is %s',
  async (referenceDate, today, dueAt) => {
    jest.useFakeTimers({ now: new Date(today), advanceTimers: true });
    const item = createParsedItem('Pay rent tomorrow', { referenceDate });
    const { getTasks } = await fileItems({ inboxItem: [item] }, AS_TASK);
    jest.useRealTimers();
    expect(getTasks()).toMatchObject([{ title: 'Pay rent', dueAt }]);
  },
);

describe('the goal outcome', () => {
  const office = createTestContext({ name: 'Office' });
  const item = createParsedItem('Launch 2027-03-12 !high @Office\nBy spring', {
    contexts: [office],
    referenceDate: '2027-03-10',
  });

  test('writes the date, urgency and contexts into the note', async () => {
    const { getGoals } = await fileItems(
      { inboxItem: [item], context: [office] },
      { outcome: 'goal' },
    );
    expect(getGoals()).toMatchObject([
      { title: 'Launch', note: 'By spring\nDue: Mar 12, 2027\nUrgency: High\n@Office' },
    ]);
  });

  test('gives them to the first next action instead', async () => {
    const { getGoals, getTasks } = await fileItems(
      { inboxItem: [item], context: [office] },
      { outcome: 'goal', firstAction: ' Book venue ' },
    );
    expect(getGoals()).toMatchObject([{ note: 'By spring' }]);
    expect(getTasks()).toMatchObject([
      { title: 'Book venue', dueAt: '2027-03-12', urgency: 'high', contextIds: [office.id] },
    ]);
  });
});

test('a context that was deleted after the capture is not sent', async () => {
  const item = createParsedItem('Print @Office', { contexts: [createTestContext()] });
  const { getTasks } = await fileItems({ inboxItem: [item] }, AS_TASK);
  expect(getTasks()).toMatchObject([{ contextIds: [] }]);
});

test('several items keep their order in the goal', async () => {
  const inboxItem = ['A', 'B', 'C'].map((text) => createTestInboxItem({ text }));
  const { getTasks } = await fileItems({ inboxItem }, AS_TASK);
  expect([...getTasks()].sort(compareTaskOrder).map(({ title }) => title)).toEqual(['A', 'B', 'C']);
});

test('two concurrent decisions file an item once', async () => {
  const item = createTestInboxItem();
  const store = await launchStore(await createSignedInServices({ inboxItem: [item] }));
  await Promise.all([
    store.dispatch(clarifyItems([item.id], AS_TASK)),
    store.dispatch(clarifyItems([item.id], { outcome: 'goal' })),
  ]);
  expect(getOutboxRequests(store)).toMatchObject([{ body: { outcome: 'task' } }]);
});

test('a snooze ends on the item’s due date at the latest', async () => {
  const item = createParsedItem('Book venue 2027-03-12', { referenceDate: '2027-03-10' });
  const { getItems } = await fileItems(
    { inboxItem: [item] },
    { outcome: 'snoozed', snoozedUntil: null },
  );
  expect(getItems()).toMatchObject([{ snoozed: true, snoozedUntil: '2027-03-12' }]);
});

describe('Undo', () => {
  const newGoal = createTestGoal();
  const inNewGoal: Decision = { outcome: 'task', goalId: newGoal.id, newGoal };

  test('removes a new goal with all the items filed into it', async () => {
    const inboxItem = [createTestInboxItem(), createTestInboxItem()];
    const { undoDecision, getGoals } = await fileItems({ inboxItem }, inNewGoal);
    await undoDecision();
    expect(getGoals()).toEqual([]);
  });

  test('keeps a new goal that has gained another task', async () => {
    const { store, undoDecision, getGoals, getTasks } = await fileItems(
      { inboxItem: [createTestInboxItem()] },
      inNewGoal,
    );
    const task = buildTask(store.getState(), { title: 'Send invitations', goalId: newGoal.id });
    await store.dispatch(enqueueMutations([buildCreateTaskMutation(task)]));
    await undoDecision();
    expect(getGoals()).toMatchObject([{ title: 'Launch' }]);
    expect(getTasks()).toMatchObject([{ title: 'Send invitations' }]);
  });

  test.each<[string, (state: RootState, task: Task) => Mutation]>([
    ['was renamed', (_state, task) => buildUpdateTaskMutation(task, { title: 'Book hall' })],
    [
      'gained a comment',
      (state, task) =>
        buildCreateCommentMutation(
          task,
          buildComment(state, { taskId: task.id, body: 'Called', visibility: 'private' }),
        ),
    ],
  ])('keeps a task that %s offline', async (_name, buildMutation) => {
    const { store, undoDecision, getTasks } = await fileItems(
      { inboxItem: [createTestInboxItem()] },
      AS_TASK,
    );
    await store.dispatch(
      enqueueMutations(getTasks().map((task) => buildMutation(store.getState(), task))),
    );
    expect(await undoDecision()).toBe('resultChanged');
    expect(getTasks()).toHaveLength(1);
  });

  test('restores the previous date of an item that was snoozed again', async () => {
    const item = createTestInboxItem({ snoozed: true, snoozedUntil: '2037-01-01' });
    const { undoDecision, getItems } = await fileItems(
      { inboxItem: [item] },
      { outcome: 'snoozed', snoozedUntil: null },
    );
    await undoDecision();
    expect(getItems()).toEqual([item]);
  });

  test('is sent once when it is pressed twice', async () => {
    const { store, undoDecision } = await fileItems(
      { inboxItem: [createTestInboxItem()] },
      AS_TASK,
    );
    expect(await Promise.all([undoDecision(), undoDecision()])).toEqual(['undone', 'skipped']);
    expect(getOutboxRequests(store).map(({ operation }) => operation)).toEqual([
      'createClarification',
      'deleteClarification',
    ]);
  });
});
