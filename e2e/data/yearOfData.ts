import { randomUUID } from 'node:crypto';
import { generateAccount, generateTitle } from '../../bench/generateAccount';
import { SPECIES } from '../../src/domain/garden/chooseSpecies';
import type { TaskMember } from '../../src/domain/records';
import { STORAGE_BATCH_SIZE } from '../../src/services/storage';
import { getRecordKey } from '../../src/sync/storageFormat';
import { createTestNotification } from '../../test/notifications';
import { createTestComment, createTestTask, toChanges, type TestRecords } from '../../test/records';
import type { Account, Device } from '../harness';
import { getDate } from './tasks';

const TASK_COUNT = 4000;
const CONVERSATION_LENGTH = 400;
const GOAL_TITLES = [
  'Organise the neighbourhood’s summer street party without losing any friends',
  'לסיים את השיפוץ במטבח לפני החגים',
  '来年の春までに新しいオフィスへ引っ越す',
  'Internationalisation',
];
const MEMBER_NAMES = [
  'Maximiliana Featherstonehaugh',
  'נועה בן־אברהם',
  '佐藤 健二',
  'Lucía Fernández de la Vega',
  'Ada',
];

function getInstant(daysAgo: number): string {
  return `${getDate(-daysAgo)}T00:00:00.000Z`;
}

/** Generates 40 goals, 4,000 tasks, and one shared task with a long conversation. */
export function generateYearOfData({ userId }: Account) {
  const generated = generateAccount(TASK_COUNT);
  const goals = generated.goal.map((goal, index) => ({
    ...goal,
    title: GOAL_TITLES[index] ?? goal.title,
    species: SPECIES[index % SPECIES.length]!,
  }));
  const goalId = goals[0]!.id;
  const members = MEMBER_NAMES.map((displayName, index): TaskMember => ({
    userId: randomUUID(),
    email: `member${index}@example.com`,
    displayName,
    role: index === 0 ? 'delegate' : 'reader',
    addedAt: getInstant(365),
  }));
  const sharedTask = createTestTask({
    title: 'Agree the road closure, the insurance and the stewards’ rota with the town council',
    goalId,
    urgency: 'critical',
    dueAt: getDate(-40),
    nextUpdateAt: getDate(-3),
    contextIds: generated.context.map(({ id }) => id),
    delegateId: members[0]!.userId,
    members,
    latestCommentAt: getInstant(0),
    sortIndex: 'Zz',
  });
  const conversation = Array.from({ length: CONVERSATION_LENGTH }, (_, index) => {
    const author = members[index % (members.length + 1)];
    const createdAt = getInstant(Math.floor((CONVERSATION_LENGTH - index - 1) / 2));
    return createTestComment({
      taskId: sharedTask.id,
      authorId: author?.userId ?? userId,
      authorName: author?.displayName ?? 'Maya',
      body: `${generateTitle(index)}. `.repeat(1 + (index % 4)).trim(),
      visibility: author ? 'shared' : 'private',
      actionable: index % 50 === 0,
      createdAt,
      sharedAt: author ? createdAt : null,
    });
  });
  const records: TestRecords = {
    context: generated.context,
    goal: goals,
    task: [...generated.task, sharedTask].map((task) => ({ ...task, creatorId: userId })),
    comment: [
      ...generated.comment.map((comment) => ({ ...comment, authorId: userId })),
      ...conversation,
    ],
    notification: conversation
      .filter(({ authorId }) => authorId !== userId)
      .map(({ id, authorName, body, createdAt }) =>
        createTestNotification(sharedTask, { commentId: id, authorName, snippet: body, createdAt }),
      ),
  };
  return { records, goalId, sharedTaskId: sharedTask.id };
}

/** Writes `records` to the storage of `device` only. They appear at its next launch. */
export async function storeRecords({ page }: Device, records: TestRecords): Promise<void> {
  const entries = toChanges(records).map((change) => [
    getRecordKey(change),
    JSON.stringify(change.record),
  ]);
  for (let start = 0; start < entries.length; start += STORAGE_BATCH_SIZE) {
    const batch = Object.fromEntries(entries.slice(start, start + STORAGE_BATCH_SIZE));
    await page.evaluate((values) => window.tendrilPreview.storage.setMany(values), batch);
  }
}
