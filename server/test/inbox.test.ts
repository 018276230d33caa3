import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import type { RecordOf } from '../src/sync/record-types.js';
import {
  createClarification,
  createComment,
  createFollowUp,
  createGoal,
  createInboxItem,
  createSharedTask,
  createTask,
  setMembers,
  updateTask,
} from './support/fixtures.js';
import { createEmail, useTestServer } from './support/test-server.js';
import type { TestUser } from './support/test-user.js';

const server = useTestServer();

const CAPTURED_AT = '2027-01-05T08:30:00.000Z';
const TOKEN = { kind: 'date', start: 12, end: 18, value: '2027-01-08' };

let user: TestUser;
let item: RecordOf<'inboxItem'>;

beforeEach(async () => {
  user = await server.createUser();
  item = await createInboxItem(user, {
    text: ' Book venue Friday\r\nRoom for 80 ',
    tokens: [TOKEN],
    capturedAt: '2027-01-05T10:30:00+02:00',
  });
});

const buildTaskBody = (fields = {}) => ({ id: randomUUID(), title: 'Book venue', ...fields });
const buildGoalBody = () => ({ id: randomUUID(), title: 'Launch' });
const buildCommentBody = (fields = {}) => ({ id: randomUUID(), body: 'Room for 80', ...fields });
const clarifyItem = (fields: object) => createClarification(user, item, fields);
const postClarification = (device: TestUser, fields: object) =>
  device.post(`/inbox-items/${item.id}/clarifications`, { id: randomUUID(), ...fields });
const undoClarification = ({ id }: { id: string }) => user.delete(`/clarifications/${id}`);

describe('an inbox item', () => {
  test('keeps its text exactly as typed, its tokens and its capture time', () => {
    expect(item).toMatchObject({
      text: ' Book venue Friday\r\nRoom for 80 ',
      tokens: [TOKEN],
      capturedAt: CAPTURED_AT,
      snoozed: false,
    });
  });

  test('drops a token outside its text instead of being refused', async () => {
    const { body } = await user.patch(`/inbox-items/${item.id}`, { version: 1, text: 'Book hall' });

    expect(body).toMatchObject({ text: 'Book hall', tokens: [], version: 2 });
  });

  test('refuses an edit of a stale version', async () => {
    await user.patch(`/inbox-items/${item.id}`, { version: 1, text: 'Book hall' });

    expect((await user.patch(`/inbox-items/${item.id}`, { version: 1, text: 'B' })).code).toBe(
      'version_conflict',
    );
  });

  test('refuses an edit once clarified', async () => {
    await clarifyItem({ outcome: 'deleted' });

    expect((await user.patch(`/inbox-items/${item.id}`, { version: 1, text: 'B' })).code).toBe(
      'already_clarified',
    );
  });

  test('cannot be edited, clarified or restored by another user', async () => {
    const stranger = await server.createUser();
    const snooze = await clarifyItem({ outcome: 'snoozed', snoozedUntil: null });

    expect((await stranger.patch(`/inbox-items/${item.id}`, { version: 1 })).status).toBe(404);
    expect((await postClarification(stranger, { outcome: 'deleted' })).status).toBe(404);
    expect((await stranger.delete(`/clarifications/${snooze.id}`)).status).toBe(404);
  });
});

describe('clarifying', () => {
  test('into a task keeps the details as a private comment dated at capture', async () => {
    const goal = await createGoal(user);

    const { id } = await clarifyItem({
      outcome: 'task',
      task: buildTaskBody({ goalId: goal.id }),
      comment: buildCommentBody(),
    });

    expect(await user.getRecords('task')).toMatchObject([
      { goalId: goal.id, status: 'open', version: 1, latestCommentAt: CAPTURED_AT },
    ]);
    expect(await user.getRecords('comment')).toMatchObject([
      { body: 'Room for 80', visibility: 'private', createdAt: CAPTURED_AT },
    ]);
    expect(await user.getRecords('inboxItem')).toEqual([{ ...item, clarificationId: id }]);
  });

  test('as done already creates a completed task', async () => {
    await clarifyItem({ outcome: 'completed', task: buildTaskBody() });

    expect(await user.getRecords('task')).toMatchObject([
      { status: 'done', completedAt: expect.any(String) },
    ]);
  });

  test('into a goal files its first action in it', async () => {
    const goal = buildGoalBody();

    await clarifyItem({ outcome: 'goal', goal, task: buildTaskBody() });

    expect(await user.getRecords('task')).toMatchObject([{ goalId: goal.id }]);
  });

  test('for later hides the item and leaves it open to clarifying', async () => {
    await clarifyItem({ outcome: 'snoozed', snoozedUntil: '2027-02-01' });

    expect(await user.getRecords('inboxItem')).toEqual([
      { ...item, snoozed: true, snoozedUntil: '2027-02-01' },
    ]);
  });

  test('changes nothing when a part of it is refused', async () => {
    await user.pullChanges();

    const response = await postClarification(user, {
      outcome: 'goal',
      goal: buildGoalBody(),
      task: buildTaskBody({ contextIds: [randomUUID()] }),
    });

    expect(response.status).toBe(404);
    expect(await user.pullChanges()).toEqual([]);
  });

  test("refuses another user's goal as createdGoalId", async () => {
    const goal = await createGoal(await server.createUser());

    expect(
      (
        await postClarification(user, {
          outcome: 'task',
          task: buildTaskBody(),
          createdGoalId: goal.id,
        })
      ).status,
    ).toBe(404);
  });

  test('on two devices at once gives one result', async () => {
    const devices = [user, await server.createDevice(user)];

    const responses = await Promise.all(
      devices.map((device) =>
        postClarification(device, { outcome: 'task', task: buildTaskBody() }),
      ),
    );

    expect(responses.flatMap(({ code }) => code ?? [])).toEqual(['already_clarified']);
    expect(await user.getRecords('task')).toHaveLength(1);
  });
});

describe('Undo', () => {
  test.each([
    ['task', () => ({ task: buildTaskBody(), comment: buildCommentBody() })],
    ['completed', () => ({ task: buildTaskBody(), comment: buildCommentBody() })],
    ['goal', () => ({ goal: buildGoalBody(), task: buildTaskBody() })],
    ['snoozed', () => ({ snoozedUntil: null })],
    ['deleted', () => ({})],
  ])('of %s leaves the item as it was and nothing else', async (outcome, buildFields) => {
    const clarification = await clarifyItem({ outcome, ...buildFields() });
    await user.pullChanges();

    await undoClarification(clarification);

    expect(await user.getRecords('inboxItem')).toEqual([item]);
    for (const type of ['clarification', 'task', 'goal', 'comment'] as const) {
      expect(await user.getRecords(type)).toEqual([]);
    }
  });

  test('of a note removes the comment and keeps its task', async () => {
    const task = await createTask(user);

    await undoClarification(
      await clarifyItem({ outcome: 'comment', comment: buildCommentBody({ taskId: task.id }) }),
    );

    expect(await user.getRecords('comment')).toEqual([]);
    expect(await user.getRecords('task')).toEqual([task]);
  });

  test('of a note restores the item after its task was lost', async () => {
    const { creator, task } = await createSharedTask(server);
    await setMembers(creator, task, [[user, 'reader']]);
    const clarification = await clarifyItem({
      outcome: 'comment',
      comment: buildCommentBody({ taskId: task.id }),
    });
    await setMembers(creator, task, []);

    await undoClarification(clarification);

    expect(await user.getRecords('inboxItem')).toEqual([item]);
  });

  test.each([
    [0, 0],
    [1, 1],
  ])(
    'with %i other tasks in the new goal leaves %i goals',
    async (taskCount, expectedGoalCount) => {
      const { id: goalId } = await createGoal(user);
      const clarification = await clarifyItem({
        outcome: 'task',
        task: buildTaskBody({ goalId }),
        createdGoalId: goalId,
      });
      if (taskCount > 0) await createTask(user, { goalId });

      expect((await undoClarification(clarification)).status).toBe(204);
      expect(await user.getRecords('goal')).toHaveLength(expectedGoalCount);
    },
  );

  test.each<[string, (task: { id: string }, commentId: string) => Promise<unknown>]>([
    ['was edited', (task) => updateTask(user, task, { title: 'Book hall' })],
    ['gained a comment', (task) => createComment(user, task)],
    ['gained a follow-up', (task) => createFollowUp(user, task)],
    ['gained a member', (task) => setMembers(user, task, [[{ email: createEmail() }, 'reader']])],
    [
      'had its details edited',
      (_task, id) => user.patch(`/comments/${id}`, { version: 1, body: 'Room for 90' }),
    ],
  ])('is refused when the task %s', async (_name, changeResult) => {
    const [task, comment] = [buildTaskBody(), buildCommentBody()];
    const clarification = await clarifyItem({ outcome: 'task', task, comment });
    await changeResult(task, comment.id);

    expect((await undoClarification(clarification)).code).toBe('result_changed');
    expect(await user.getRecords('clarification')).toEqual([clarification]);
  });

  test('is refused when the goal gained a task, and keeps its first action', async () => {
    const goal = buildGoalBody();
    const clarification = await clarifyItem({ outcome: 'goal', goal, task: buildTaskBody() });
    await createTask(user, { goalId: goal.id });

    expect((await undoClarification(clarification)).code).toBe('result_changed');
    expect(await user.getRecords('task')).toHaveLength(2);
  });

  test("of a refused clarification never removes the other device's result", async () => {
    await clarifyItem({ outcome: 'task', task: buildTaskBody() });
    const refused = { id: randomUUID(), outcome: 'deleted' };
    await postClarification(user, refused);

    expect((await undoClarification(refused)).status).toBe(404);
    expect(await user.getRecords('task')).toHaveLength(1);
  });

  test('of an earlier snooze keeps the later one', async () => {
    const earlier = await clarifyItem({ outcome: 'snoozed', snoozedUntil: '2027-02-01' });
    await clarifyItem({ outcome: 'snoozed', snoozedUntil: '2027-03-01' });

    await undoClarification(earlier);

    expect(await user.getRecords('inboxItem')).toMatchObject([
      { snoozed: true, snoozedUntil: '2027-03-01' },
    ]);
  });
});
