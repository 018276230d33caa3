import { act, screen } from '@testing-library/react-native';
import { createTestTask } from '../../../test/records';
import { flushPromises, renderApp } from '../../../test/renderApp';
import { buildTaskUrl } from '../../domain/tasks/taskLink';
import { buildCreateFollowUpMutation } from '../../redux/mutations/followUps';
import { enqueueMutations } from '../../redux/thunks/outbox';

test.each([
  ['undetermined', 1],
  ['denied', 1],
  ['granted', 0],
] as const)(
  'with permission %s, a new follow-up shows %i prompts',
  async (status, expectedCount) => {
    const task = createTestTask();
    const { store, services } = await renderApp({ task: [task] }, { url: buildTaskUrl(task.id) });
    act(() => services.permissions.setStatus('notifications', status));

    const mutation = buildCreateFollowUpMutation(task, '2099-01-01T09:00:00.000Z');
    await act(() => store.dispatch(enqueueMutations([mutation])));
    await flushPromises();

    expect(screen.queryAllByText('Your follow-up needs notifications')).toHaveLength(expectedCount);
  },
);
