import { createSignedInServices, launchStore } from '../../../test/launchStore';
import { createTestGoal, createTestTask } from '../../../test/records';
import { buildUpdateTaskMutation, type TaskChanges } from '../mutations/tasks';
import { discardOutboxItem, enqueueMutations } from '../thunks/outbox';
import { selectGoalTasks } from './goals';
import { selectRecord } from './records';

const [launch, kitchen] = [createTestGoal(), createTestGoal()] as const;
const venueTask = createTestTask({ title: 'Book venue', goalId: launch.id });
const tilesTask = createTestTask({ title: 'Order tiles', goalId: kitchen.id });

async function launchOfflineStore() {
  const services = await createSignedInServices({ task: [venueTask, tilesTask] });
  services.network.setOnline(false);
  const store = await launchStore(services);
  const updateTask = (task: typeof venueTask, fields: TaskChanges) =>
    store.dispatch(enqueueMutations([buildUpdateTaskMutation(task, fields)]));
  return { getState: store.getState, dispatch: store.dispatch, updateTask };
}

test('a patched record keeps its identity when another record changes', async () => {
  const { getState, updateTask } = await launchOfflineStore();
  await updateTask(venueTask, { title: 'Book hall' });
  const patchedTask = selectRecord(getState(), 'task', venueTask.id);

  await updateTask(tilesTask, { urgency: 'high' });

  expect(selectRecord(getState(), 'task', venueTask.id)).toBe(patchedTask);
});

test('a group keeps its identity when a record of another group changes', async () => {
  const { getState, updateTask } = await launchOfflineStore();
  const launchTasks = selectGoalTasks(getState(), launch.id);

  await updateTask(tilesTask, { urgency: 'high' });

  expect(selectGoalTasks(getState(), launch.id)).toBe(launchTasks);
});

test('a record whose key changes moves to its new group', async () => {
  const { getState, updateTask } = await launchOfflineStore();
  const getTitles = (goalId: string) =>
    selectGoalTasks(getState(), goalId)
      .map(({ title }) => title)
      .sort();
  getTitles(launch.id);

  await updateTask(tilesTask, { goalId: launch.id });

  expect([getTitles(launch.id), getTitles(kitchen.id)]).toEqual([
    ['Book venue', 'Order tiles'],
    [],
  ]);
});

test('a discarded edit leaves the view while a later one stays', async () => {
  const { getState, dispatch, updateTask } = await launchOfflineStore();
  await updateTask(venueTask, { title: 'Book hall' });
  await updateTask(venueTask, { urgency: 'high' });
  selectRecord(getState(), 'task', venueTask.id);

  await dispatch(discardOutboxItem(getState().outbox.items[0]!.id));

  expect(selectRecord(getState(), 'task', venueTask.id)).toMatchObject({
    title: 'Book venue',
    urgency: 'high',
  });
});
