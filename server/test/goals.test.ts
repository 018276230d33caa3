import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../src/common/clock.js';
import { requireSuccess } from './support/api-client.js';
import {
  createClarification,
  createComment,
  createGoal,
  createInboxItem,
  createSharedTask,
  createSuggestion,
  createTask,
  getTask,
  updateTask,
} from './support/fixtures.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

describe('a goal', () => {
  test('archives its open tasks, and restores exactly those', async () => {
    const { creator, delegate, goal, task } = await createSharedTask(server);
    await createSuggestion(delegate, task);
    const tasks = [task];
    for (const status of ['open', 'done', 'archived']) {
      tasks.push(
        await updateTask(creator, await createTask(creator, { goalId: goal.id }), { status }),
      );
    }
    const getStates = () =>
      Promise.all(
        tasks.map((goalTask) =>
          getTask(creator, goalTask).then(({ status, version }) => `${status} ${version}`),
        ),
      );

    await creator.patch(`/goals/${goal.id}`, { version: 1, archived: true });
    expect(await getStates()).toEqual(['archived 4', 'archived 3', 'done 2', 'archived 2']);

    await creator.patch(`/goals/${goal.id}`, { version: 2, archived: false });
    expect(await getStates()).toEqual(['open 5', 'open 4', 'done 2', 'archived 2']);
  });

  type SharedTask = Awaited<ReturnType<typeof createSharedTask>>;

  test.each<[string, number, (shared: SharedTask) => Promise<unknown>]>([
    ['a check-in', 8, ({ creator, goal }) => creator.post(`/goals/${goal.id}/check-ins`)],
    ['a new task', 8, ({ creator, goal }) => createTask(creator, { goalId: goal.id })],
    [
      "the delegate's edit",
      8,
      ({ delegate, task }) => updateTask(delegate, task, { urgency: 'low' }),
    ],
    ["a reader's shared comment", 8, ({ reader, task }) => createComment(reader, task)],
    [
      "a reader's private comment",
      0,
      ({ reader, task }) => createComment(reader, task, { visibility: 'private' }),
    ],
  ])(
    'after %s on day 8 was last active on day %i, at the same version',
    async (_name, expectedDay, performAction) => {
      const shared = await createSharedTask(server);
      server.clock.offsetMs = 8 * DAY_MS;

      await performAction(shared);

      const goals = await shared.creator.getRecords('goal');
      const getActivityDay = (instant: string) =>
        Math.round((Date.parse(instant) - Date.parse(shared.goal.createdAt)) / DAY_MS);
      expect(goals.map((goal) => [getActivityDay(goal.lastActivityAt), goal.version])).toEqual([
        [expectedDay, 1],
      ]);
    },
  );
});

test.each([
  [0, 0],
  [1, 1],
])('deleting a goal with %i tasks leaves %i goals', async (taskCount, expectedGoalCount) => {
  const user = await server.createUser();
  const { id: goalId } = await createGoal(user);
  if (taskCount > 0) await createTask(user, { goalId });

  expect((await user.delete(`/goals/${goalId}`)).status).toBe(204);
  expect(await user.getRecords('goal')).toHaveLength(expectedGoalCount);
});

test('archivedWithGoal is true for the creator and false for a member', async () => {
  const { creator, delegate, goal, task } = await createSharedTask(server);

  await creator.patch(`/goals/${goal.id}`, { version: 1, archived: true });

  expect((await getTask(creator, task)).archivedWithGoal).toBe(true);
  expect((await getTask(delegate, task)).archivedWithGoal).toBe(false);
});

describe('an archived goal', () => {
  /** `doneTask` is at version 2, and so is `archivedTask`, which was archived with the goal. */
  async function createArchivedGoal() {
    const user = await server.createUser();
    const { id: goalId } = await createGoal(user);
    const archivedTask = await createTask(user, { goalId });
    const doneTask = await updateTask(user, await createTask(user, { goalId }), { status: 'done' });
    await requireSuccess(user.patch(`/goals/${goalId}`, { version: 1, archived: true }));
    await user.pullChanges();
    return { user, goalId, archivedTask, doneTask };
  }

  type Scenario = Awaited<ReturnType<typeof createArchivedGoal>>;
  type Case = [name: string, performAction: (scenario: Scenario) => Promise<unknown>];

  const clarifyIntoGoal = async ({ user, goalId }: Scenario, outcome: string) =>
    createClarification(user, await createInboxItem(user), {
      outcome,
      task: { id: randomUUID(), title: 'Book band', goalId },
    });

  test.each<Case>([
    ['created in it', ({ user, goalId }) => createTask(user, { goalId })],
    ['clarified into it', (scenario) => clarifyIntoGoal(scenario, 'task')],
    [
      'moved to it',
      async ({ user, goalId }) => updateTask(user, await createTask(user), { goalId }),
    ],
    ['reopened in it', ({ user, doneTask }) => updateTask(user, doneTask, { status: 'open' })],
    [
      'restored in it',
      ({ user, archivedTask }) => updateTask(user, archivedTask, { status: 'open' }),
    ],
  ])('is restored with its tasks when an open task is %s', async (_name, performAction) => {
    const scenario = await createArchivedGoal();
    const { user, archivedTask } = scenario;

    await performAction(scenario);

    expect(await user.getRecords('goal')).toMatchObject([{ archived: false, version: 3 }]);
    expect(await user.getRecord('task', archivedTask.id)).toMatchObject({
      status: 'open',
      version: 3,
    });
  });

  test.each<Case>([
    ['a finished item is clarified into it', (scenario) => clarifyIntoGoal(scenario, 'completed')],
    [
      'its task is renamed',
      ({ user, archivedTask }) => updateTask(user, archivedTask, { title: 'A' }),
    ],
    [
      'its task is completed',
      ({ user, archivedTask }) => updateTask(user, archivedTask, { status: 'done' }),
    ],
    [
      'its task is moved out and reopened',
      ({ user, doneTask }) => updateTask(user, doneTask, { goalId: null, status: 'open' }),
    ],
  ])('stays archived when %s', async (_name, performAction) => {
    const scenario = await createArchivedGoal();

    await performAction(scenario);

    expect(await scenario.user.getRecords('goal')).toMatchObject([{ archived: true, version: 2 }]);
  });
});
