import fc from 'fast-check';
import { createSignedInServices, launchStore } from '../../../test/launchStore';
import { createTestGoal, createTestTask, TEST_USER, toChanges } from '../../../test/records';
import { URGENCIES } from '../../domain/capture/urgencyWords';
import { getViewComparator, type NextList } from '../../domain/next/buildNextList';
import {
  DEFAULT_NEXT_FILTER,
  filterTasks,
  isClosedView,
  NEXT_VIEWS,
  type NextFilter,
} from '../../domain/next/nextFilter';
import {
  createRankComparator,
  DUE_SECTIONS,
  findNextAction,
  getDueSection,
} from '../../domain/next/rankTasks';
import type { Task } from '../../domain/records';
import { applyPatches } from '../../sync/patches';
import { listRows } from '../../sync/recordTable';
import { replicaChanged } from '../actions';
import { buildCreateTaskMutation } from '../mutations/tasks';
import type { AppStore, RootState } from '../store';
import { discardOutboxItem, enqueueMutations } from '../thunks/outbox';
import { updateTask } from '../thunks/tasks';
import { selectNextList } from './next';

const DATES = { today: '2027-03-10', nextWeekStart: '2027-03-15' };
const GOALS = [createTestGoal(), createTestGoal()];
const FILTERS: NextFilter[] = [
  ...NEXT_VIEWS.map((view) => ({ ...DEFAULT_NEXT_FILTER, view })),
  { ...DEFAULT_NEXT_FILTER, contextId: 'office' },
  { ...DEFAULT_NEXT_FILTER, window: 'today' },
];

// Each field has few values, so that tasks tie in rank. The ids share two table shards.
const idArbitrary = fc.constantFrom('a-01', 'b-01', 'c-01', 'd-02', 'e-02', 'f-02');
const instantArbitrary = fc.constantFrom('2027-03-01T09:00:00.000Z', '2027-03-02T09:00:00.000Z');
const editableFields = {
  goalId: fc.constantFrom(null, ...GOALS.map(({ id }) => id)),
  status: fc.constantFrom('open', 'open', 'done', 'archived'),
  urgency: fc.constantFrom(...URGENCIES.slice(0, 2)),
  dueAt: fc.constantFrom(null, null, '2027-03-09', '2027-03-10', '2027-03-12', '2027-03-20'),
  sortIndex: fc.constantFrom('a0', 'a0V', 'a1'),
};
const taskArbitrary = fc
  .record({
    ...editableFields,
    id: idArbitrary,
    status: fc.oneof({ weight: 4, arbitrary: editableFields.status }, fc.constant('suggested')),
    creatorId: fc.constantFrom(TEST_USER.id, TEST_USER.id, 'teammate'),
    delegateId: fc.constantFrom(null, null, TEST_USER.id, 'teammate'),
    contextIds: fc.subarray(['office']),
    createdAt: instantArbitrary,
    updatedAt: instantArbitrary,
  })
  .map(createTestTask);

const stepArbitrary = fc.oneof(
  fc.record({ kind: fc.constant('create'), task: taskArbitrary }),
  fc.record({
    kind: fc.constant('update'),
    id: idArbitrary,
    changes: fc.record(editableFields, { requiredKeys: [] }),
  }),
  fc.record({ kind: fc.constant('discard'), index: fc.nat(3) }),
  fc.record({
    kind: fc.constant('pull'),
    tasks: fc.array(taskArbitrary, { maxLength: 6 }),
    deletedIds: fc.array(idArbitrary, { maxLength: 1 }),
  }),
);

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function applyStep({ dispatch, getState }: AppStore, step: Step) {
  if (step.kind === 'create') {
    await dispatch(enqueueMutations([buildCreateTaskMutation(step.task)]));
  } else if (step.kind === 'update') {
    await dispatch(updateTask(step.id, step.changes));
  } else if (step.kind === 'discard') {
    await dispatch(discardOutboxItem(getState().outbox.items[step.index]?.id ?? ''));
  } else {
    const tombstones = step.deletedIds.map((id) => ({ type: 'task' as const, id, record: null }));
    dispatch(replicaChanged({ records: [...toChanges({ task: step.tasks }), ...tombstones] }));
  }
}

/** Computes Next with plain filters and one sort, without any selector. */
function computeNextList(state: RootState, filter: NextFilter): NextList {
  const patches = state.outbox.items
    .flatMap(({ mutation }) => mutation.patches)
    .filter(({ type }) => type === 'task');
  const allTasks = listRows<Task>(applyPatches(state.records.task, patches));
  const tasks = filterTasks(allTasks, filter, TEST_USER.id, DATES.today);
  if (isClosedView(filter.view)) {
    const taskIds = tasks.sort(getViewComparator(filter.view, DATES)).map(({ id }) => id);
    const sections = taskIds.length > 0 ? [{ name: filter.view, taskIds }] : [];
    return { leadTaskId: null, sections, tasks, actionableCount: 0 };
  }

  const nextActions = GOALS.flatMap(
    ({ id }) => findNextAction(allTasks.filter(({ goalId }) => goalId === id)) ?? [],
  );
  tasks.sort(createRankComparator(DATES, nextActions));
  const actionableTasks = tasks.filter(({ status }) => status === 'open');
  const leadTaskId = filter.contextId === null ? null : (actionableTasks[0]?.id ?? null);
  const sections = DUE_SECTIONS.map((name) => ({
    name,
    taskIds: tasks
      .filter(({ id, dueAt }) => id !== leadTaskId && getDueSection(dueAt, DATES) === name)
      .map(({ id }) => id),
  })).filter(({ taskIds }) => taskIds.length > 0);
  return { leadTaskId, sections, tasks, actionableCount: actionableTasks.length };
}

test('after any writes, discards and pulls, Next equals the list computed from scratch', async () => {
  // A view that is not selected after a step receives several steps in one diff.
  const scenarioArbitrary = fc.array(fc.tuple(stepArbitrary, fc.subarray(FILTERS)), {
    minLength: 10,
    maxLength: 30,
  });
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const services = await createSignedInServices({ goal: GOALS });
    services.network.setOnline(false);
    const store = await launchStore(services);

    for (const [step, filters] of scenario) {
      await applyStep(store, step);
      const state = store.getState();
      for (const filter of filters) {
        expect(selectNextList(state, filter, DATES)).toEqual(computeNextList(state, filter));
      }
    }
  });
  await fc.assert(property, { seed: 20270310, numRuns: 100 });
});
