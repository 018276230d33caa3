import fc from 'fast-check';
import { compareTaskOrder, getAppendedSortIndex, getMovedSortIndex } from './taskOrder';

type OrderedTask = { id: string; sortIndex: string };

function moveTask(tasks: OrderedTask[], taskId: string, toIndex: number): OrderedTask[] {
  const sortIndex = getMovedSortIndex(tasks, taskId, toIndex);
  return tasks
    .map((task) => (task.id === taskId ? { ...task, sortIndex } : task))
    .sort(compareTaskOrder);
}

const getIds = (tasks: OrderedTask[]) => tasks.map(({ id }) => id);

test('a sortIndex sorts before its own extensions, whatever the ids', () => {
  const tasks = [
    { id: '11', sortIndex: 'a0V' },
    { id: '22', sortIndex: 'a1' },
    { id: 'ff', sortIndex: 'a0' },
  ];

  expect(getIds(tasks.sort(compareTaskOrder))).toEqual(['ff', '11', '22']);
});

test('a task moves between two tasks that share a sortIndex', () => {
  const tasks = [
    { id: 'a1', sortIndex: 'a0' },
    { id: 'a2', sortIndex: 'a0' },
    { id: 'ff', sortIndex: 'a1' },
  ];

  expect(getIds(moveTask(tasks, 'ff', 1))).toEqual(['a1', 'ff', 'a2']);
});

test('an appended task sorts after tasks that share the last sortIndex', () => {
  const tasks = [
    { id: 'ee', sortIndex: 'a5' },
    { id: 'ff', sortIndex: 'a5' },
  ];

  expect(getAppendedSortIndex(tasks)).toBe('a6');
});

test('any sequence of moves puts each moved task at its target index', () => {
  const taskArbitrary = fc.record({ id: fc.uuid(), sortIndex: fc.constantFrom('a0', 'a0V', 'a1') });
  const tasksArbitrary = fc.uniqueArray(taskArbitrary, { minLength: 2, selector: ({ id }) => id });
  const movesArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat()), { minLength: 50, maxLength: 80 });

  fc.assert(
    fc.property(tasksArbitrary, movesArbitrary, (initialTasks, moves) => {
      let tasks: OrderedTask[] = [...initialTasks].sort(compareTaskOrder);
      for (const [from, to] of moves) {
        const expectedIds = getIds(tasks);
        const [taskId = ''] = expectedIds.splice(from % tasks.length, 1);
        expectedIds.splice(to % tasks.length, 0, taskId);
        tasks = moveTask(tasks, taskId, to % tasks.length);
        expect(getIds(tasks)).toEqual(expectedIds);
      }
    }),
    { seed: 1 },
  );
});
