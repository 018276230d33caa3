import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  createComment,
  createInboxItem,
  createSuggestion,
  createTask,
  getTask,
  setMembers,
} from './support/fixtures.js';
import { useTestServer } from './support/test-server.js';
import type { TestUser } from './support/test-user.js';

const server = useTestServer();

const ROLES = ['creator', 'delegate', 'reader', 'removed member', 'stranger'] as const;
const users = {} as Record<(typeof ROLES)[number], TestUser>;

beforeAll(async () => {
  for (const role of ROLES) users[role] = await server.createUser(role);
});

/** Builds a request on the task `id`, as method, path and body. The body gets its `version` later. */
type RequestFactory = (id: string, user: TestUser) => Request | Promise<Request>;
type Request = [method: string, path: string, body?: object];

const patchTask =
  (changes: object): RequestFactory =>
  (id) => ['PATCH', `/tasks/${id}`, changes];

const postToTask =
  (resource: string, body: object): RequestFactory =>
  (id) => ['POST', `/tasks/${id}/${resource}`, { id: randomUUID(), ...body }];

const changeComment =
  (
    author: keyof typeof users,
    visibility: string,
    method: string,
    changes: object = {},
  ): RequestFactory =>
  async (id) => {
    const comment = await createComment(users[author], { id }, { visibility, actionable: true });
    return [method, `/comments/${comment.id}`, { version: 1, ...changes }];
  };

const settleSuggestion =
  (state: string): RequestFactory =>
  async (id) => {
    const suggestion = await createSuggestion(users.delegate, { id });
    return ['PATCH', `/suggestions/${suggestion.id}`, { state }];
  };

const clarifyIntoComment: RequestFactory = async (taskId, user) => [
  'POST',
  `/inbox-items/${(await createInboxItem(user)).id}/clarifications`,
  { id: randomUUID(), outcome: 'comment', comment: { id: randomUUID(), taskId, body: 'Note' } },
];

// The expected statuses are in the order of ROLES.
// prettier-ignore
const ROUTES: [name: string, expectedStatuses: number[], createRequest: RequestFactory][] = [
  ['read the task',                 [200, 200, 200, 404, 404], (id) => ['GET', `/tasks/${id}`]],
  ['rename',                        [200, 403, 403, 404, 404], patchTask({ title: 'Book hall' })],
  ['set the due date',              [200, 403, 403, 404, 404], patchTask({ dueAt: '2027-06-10' })],
  ['complete',                      [200, 403, 403, 404, 404], patchTask({ status: 'done' })],
  ['archive',                       [200, 403, 403, 404, 404], patchTask({ status: 'archived' })],
  ['move out of the goal',          [200, 403, 403, 404, 404], patchTask({ goalId: null })],
  ['reorder',                       [200, 403, 403, 404, 404], patchTask({ sortIndex: 'a5' })],
  ['set urgency',                   [200, 200, 403, 404, 404], patchTask({ urgency: 'high' })],
  ['set urgency and title',         [200, 403, 403, 404, 404], patchTask({ urgency: 'high', title: 'A' })],
  ['set the next update',           [200, 200, 403, 404, 404], patchTask({ nextUpdateAt: '2027-06-10' })],
  ['send an empty edit',            [200, 200, 403, 404, 404], patchTask({})],
  ['give a guided update',          [200, 200, 403, 404, 404], postToTask('updates', { urgency: 'low' })],
  ['give one with a due date',      [200, 403, 403, 404, 404], postToTask('updates', { dueAt: null })],
  ['set own contexts',              [200, 200, 200, 404, 404], (id) => ['PUT', `/tasks/${id}/contexts`, { contextIds: [] }]],
  ['set members',                   [200, 403, 403, 404, 404], (id) => ['PUT', `/tasks/${id}/members`, { members: [] }]],
  ['leave',                         [403, 204, 204, 404, 404], postToTask('departures', {})],
  ['nudge',                         [204, 204, 403, 404, 404], postToTask('nudges', {})],
  ['set a follow-up',               [201, 201, 201, 404, 404], postToTask('follow-ups', { remindAt: '2027-06-10T09:00:00Z' })],
  ['list comments',                 [200, 200, 200, 404, 404], (id) => ['GET', `/tasks/${id}/comments`]],
  ['post a shared comment',         [201, 201, 201, 404, 404], postToTask('comments', { body: 'A', visibility: 'shared' })],
  ['post a private comment',        [201, 201, 201, 404, 404], postToTask('comments', { body: 'A', visibility: 'private' })],
  ['clarify into a comment',        [201, 201, 201, 404, 404], clarifyIntoComment],
  ["edit the reader's comment",     [403, 403, 200, 404, 404], changeComment('reader', 'shared', 'PATCH', { body: 'B' })],
  ["delete the reader's comment",   [403, 403, 204, 404, 404], changeComment('reader', 'shared', 'DELETE')],
  ["tick the reader's comment",     [200, 200, 200, 404, 404], changeComment('reader', 'shared', 'PATCH', { checked: true })],
  ["tick the creator's comment",    [200, 200, 403, 404, 404], changeComment('creator', 'shared', 'PATCH', { checked: true })],
  ["tick the reader's private one", [404, 404, 200, 404, 404], changeComment('reader', 'private', 'PATCH', { checked: true })],
  ["delete the creator's private",  [204, 404, 404, 404, 404], changeComment('creator', 'private', 'DELETE')],
  ['suggest completion',            [403, 201, 403, 404, 404], postToTask('suggestions', {})],
  ['accept a suggestion',           [200, 403, 403, 404, 404], settleSuggestion('accepted')],
  ['reject a suggestion',           [200, 403, 403, 404, 404], settleSuggestion('rejected')],
  ['withdraw a suggestion',         [403, 200, 403, 404, 404], settleSuggestion('withdrawn')],
];

async function createTaskWithEveryRole() {
  const { creator, delegate, reader } = users;
  const task = await createTask(creator);
  await setMembers(creator, task, [[users['removed member'], 'delegate']]);
  return setMembers(creator, task, [
    [delegate, 'delegate'],
    [reader, 'reader'],
  ]);
}

describe.each(ROUTES)('%s', (_name, expectedStatuses, createRequest) => {
  const cases = ROLES.map((role, index) => [role, expectedStatuses[index]] as const);

  test.each(cases)('the %s gets %i', async (role, expectedStatus) => {
    const task = await createTaskWithEveryRole();
    const [method, path, body] = await createRequest(task.id, users[role]);
    const { version } = await getTask(users.creator, task);

    const response = await users[role].request(method, path, body && { version, ...body });

    expect(response.status).toBe(expectedStatus);
  });
});
