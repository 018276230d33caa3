import { createSignedInServices, launchStore } from '../../../test/launchStore';
import { createTestGoal, createTestTask } from '../../../test/records';
import { DEFAULT_NEXT_FILTER } from '../../domain/next/nextFilter';
import type { Task } from '../../domain/records';
import { updateTask } from '../thunks/tasks';
import { selectNextList } from './next';

const DATES = { today: '2027-03-10', nextWeekStart: '2027-03-15' };
const goal = createTestGoal();

/** Selects Next once, so that each test's own selection is an incremental update. */
async function launchNext(tasks: Partial<Task>[]) {
  const services = await createSignedInServices({ goal: [goal], task: tasks.map(createTestTask) });
  services.network.setOnline(false);
  const store = await launchStore(services);
  const getList = (dates = DATES) => selectNextList(store.getState(), DEFAULT_NEXT_FILTER, dates);
  const initialList = getList();
  return {
    dispatch: store.dispatch,
    initialList,
    getList,
    listIds: () => getList().tasks.map(({ id }) => id),
  };
}

test('an edited task moves to its new rank', async () => {
  const { dispatch, listIds } = await launchNext([
    { id: 'high', urgency: 'high' },
    { id: 'normal' },
    { id: 'edited', urgency: 'low' },
  ]);

  await dispatch(updateTask('edited', { urgency: 'critical' }));

  expect(listIds()).toEqual(['edited', 'high', 'normal']);
});

test('an unchanged task that becomes a next action moves up', async () => {
  const { dispatch, listIds } = await launchNext([
    { id: 'first', goalId: goal.id, sortIndex: 'a0' },
    { id: 'withoutGoal', sortIndex: 'a1' },
    { id: 'second', goalId: goal.id, sortIndex: 'a2' },
  ]);

  await dispatch(updateTask('first', { status: 'done' }));

  expect(listIds()).toEqual(['second', 'withoutGoal']);
});

test('an unchanged task changes its section on the next day', async () => {
  const { getList } = await launchNext([{ id: 'due', dueAt: '2027-03-10' }]);

  const { sections } = getList({ ...DATES, today: '2027-03-11' });

  expect(sections).toEqual([{ name: 'overdue', taskIds: ['due'] }]);
});

test('the list keeps its identity when a task of another view changes', async () => {
  const { dispatch, initialList, getList } = await launchNext([
    { id: 'open' },
    { id: 'done', status: 'done' },
  ]);

  await dispatch(updateTask('done', { title: 'Book hall' }));

  expect(getList()).toBe(initialList);
});
