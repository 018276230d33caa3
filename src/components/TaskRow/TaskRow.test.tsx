import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createSignedInServices, launchStore } from '../../../test/launchStore';
import { pressControl } from '../../../test/interactions';
import {
  TEST_USER,
  createTestContext,
  createTestGoal,
  createTestTask,
} from '../../../test/records';
import { flushPromises } from '../../../test/renderApp';
import { renderComponent } from '../../../test/renderComponent';
import type { Task } from '../../domain/records';
import { TaskRow } from './TaskRow';

const goal = createTestGoal();
const context = createTestContext();
const KENJI_FIELDS = { creatorId: 'kenji', creatorName: 'Kenji' };

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 9) }));
afterEach(() => jest.useRealTimers());

async function renderRow(fields: Partial<Task>) {
  const task = createTestTask(fields);
  const services = await createSignedInServices({ goal: [goal], context: [context], task: [task] });
  renderComponent(
    <Provider store={await launchStore(services)}>
      <NavigationContainer>
        <TaskRow taskId={task.id} />
      </NavigationContainer>
    </Provider>,
    { services },
  );
  await flushPromises();
}

test.each([
  'Urgency: Critical',
  'Overdue: Yesterday',
  'Goal: Launch',
  'Context: Office',
  'Latest comment: Today',
])('a row shows the tag "%s"', async (label) => {
  await renderRow({
    urgency: 'critical',
    dueAt: '2027-03-09',
    goalId: goal.id,
    contextIds: [context.id],
    latestCommentAt: new Date(2027, 2, 10, 0, 1).toISOString(),
  });

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('the creator sees the address of a delegate who has not signed in', async () => {
  const member = { userId: 'noa', email: 'noa@example.com', displayName: null };
  await renderRow({
    delegateId: 'noa',
    members: [{ ...member, role: 'delegate', addedAt: goal.createdAt }],
  });

  expect(screen.getByLabelText('Delegated to noa@example.com')).toBeOnTheScreen();
});

test('the checkbox of a delegate suggests completion and names the creator', async () => {
  await renderRow({ ...KENJI_FIELDS, delegateId: TEST_USER.id });

  await pressControl('Suggest completing Book venue', 'checkbox');

  expect(screen.getByText('Waiting for Kenji')).toBeOnTheScreen();
});

test('a reader sees the creator and no checkbox', async () => {
  await renderRow(KENJI_FIELDS);

  expect(screen.getByText('From Kenji')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});
