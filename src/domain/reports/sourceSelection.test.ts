import { createTestGoal, createTestTask, TEST_USER } from '../../../test/records';
import { groupOpenTasks } from './sourceSelection';

test('groups open tasks by goal, then without a goal, then shared', () => {
  const goals = [createTestGoal({ id: 'launch' }), createTestGoal({ id: 'empty' })];
  const tasks = [
    createTestTask({ id: 'budget', creatorId: 'kenji' }),
    createTestTask({ id: 'stamps' }),
    createTestTask({ id: 'venue', goalId: 'launch' }),
    createTestTask({ id: 'posters', goalId: 'launch', status: 'done' }),
  ];

  expect(groupOpenTasks(goals, tasks, TEST_USER.id)).toMatchObject([
    { id: 'launch', taskIds: ['venue'] },
    { id: 'noGoal', taskIds: ['stamps'] },
    { id: 'shared', taskIds: ['budget'] },
  ]);
});

test('orders a group by due date, with undated tasks last', () => {
  const tasks = [
    createTestTask({ id: 'undated' }),
    createTestTask({ id: 'april', dueAt: '2027-04-01' }),
    createTestTask({ id: 'march', dueAt: '2027-03-01' }),
  ];

  expect(groupOpenTasks([], tasks, TEST_USER.id)).toMatchObject([
    { taskIds: ['march', 'april', 'undated'] },
  ]);
});
