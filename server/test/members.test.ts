import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../src/common/clock.js';
import type { ApiClient } from './support/api-client.js';
import {
  createComment,
  createContext,
  createFollowUp,
  createGoal,
  createSharedTask,
  createSuggestion,
  createTask,
  getTask,
  setMembers,
  updateTask,
} from './support/fixtures.js';
import { createEmail, useTestServer } from './support/test-server.js';

const server = useTestServer();

const createReaders = (length: number) =>
  Array.from({ length }, () => ({ email: createEmail(), role: 'reader' }));

async function shareNewTask(user: ApiClient, members: object[], title = 'Book venue') {
  const task = await createTask(user, { title });
  return user.put(`/tasks/${task.id}/members`, { version: 1, members });
}

describe('sharing a task', () => {
  test('notifies each member of their role, and mails nobody who has an account', async () => {
    const { delegate, reader, task } = await createSharedTask(server);

    expect(task).toMatchObject({ delegateId: delegate.id, version: 2 });
    expect(await delegate.getRecords('notification')).toMatchObject([
      { kind: 'delegated', taskTitle: 'Book venue', authorName: 'Maya' },
    ]);
    expect(await reader.getRecords('notification')).toMatchObject([{ kind: 'shared' }]);
    expect(await server.getMails(reader.email)).toEqual([]);
  });

  test('gives a newcomer the shared and the ticked comments, and not the others', async () => {
    const [creator, reader] = [await server.createUser(), await server.createUser()];
    const task = await createTask(creator);
    await createComment(creator, task, { body: 'Shared' });
    const ticked = await createComment(creator, task, { body: 'Ticked', visibility: 'private' });
    await createComment(creator, task, { body: 'Private', visibility: 'private' });

    await setMembers(creator, task, [[reader, 'reader']], [ticked.id]);

    expect((await reader.getRecords('comment')).map(({ body }) => body).toSorted()).toEqual([
      'Shared',
      'Ticked',
    ]);
    expect(await reader.getRecord('comment', ticked.id)).toMatchObject({
      sharedAt: expect.any(String),
      version: 2,
    });
  });

  test("cannot share a member's private comment, or a comment of another task", async () => {
    const { creator, reader, task } = await createSharedTask(server);
    const comments = [
      await createComment(reader, task, { visibility: 'private' }),
      await createComment(creator, await createTask(creator), { visibility: 'private' }),
    ];

    for (const { id } of comments) {
      const response = await creator.put(`/tasks/${task.id}/members`, {
        version: 2,
        members: [],
        sharedCommentIds: [id],
      });
      expect(response.status).toBe(404);
    }
  });

  test('counts one address written in two ways as one member', async () => {
    const email = createEmail();
    const members = [
      { email: ` ${email.toUpperCase()}`, role: 'delegate' },
      { email, role: 'reader' },
    ];

    expect((await shareNewTask(await server.createUser(), members)).body.members).toMatchObject([
      { email, role: 'delegate' },
    ]);
  });

  test('refuses two delegates', async () => {
    const members = createReaders(2).map(({ email }) => ({ email, role: 'delegate' }));

    expect((await shareNewTask(await server.createUser(), members)).code).toBe(
      'multiple_delegates',
    );
  });

  test('refuses the creator as a member', async () => {
    const user = await server.createUser();

    expect((await shareNewTask(user, [{ email: user.email, role: 'reader' }])).code).toBe(
      'creator_as_member',
    );
  });

  test('allows 200 members and refuses 201', async () => {
    const user = await server.createUser();
    const members = createReaders(201);
    await Promise.all(members.map(({ email }) => server.createUser('Reader', email)));

    expect((await shareNewTask(user, members.slice(1))).body.members).toHaveLength(200);
    expect((await shareNewTask(user, members)).body).toEqual({
      statusCode: 422,
      code: 'too_many_members',
      message: 'members has 201 people; a task allows at most 200.',
    });
  });

  test("F24: reveals nothing of the creator's goal, contexts or other tasks", async () => {
    const [creator, member] = [await server.createUser(), await server.createUser('Noa')];
    const goal = await createGoal(creator, { title: 'Job search' });
    const context = await createContext(creator, { name: 'Home' });
    const otherTask = await createTask(creator, { title: 'Resign', goalId: goal.id });
    const task = await createTask(creator, { goalId: goal.id, contextIds: [context.id] });
    const invitee = { email: createEmail() };
    const { events } = await member.openSocket();

    await setMembers(creator, task, [
      [member, 'delegate'],
      [invitee, 'reader'],
    ]);
    await expect
      .poll(() => events)
      .toContainEqual(expect.objectContaining({ type: 'task.delegated' }));
    await updateTask(member, task, { urgency: 'high' });
    await member.get('/notifications');

    expect(await member.getRecords('task')).toMatchObject([
      { goalId: null, contextIds: [], sortIndex: 'a0' },
    ]);
    const receivedText = JSON.stringify([
      member.receivedTexts,
      await server.getMails(invitee.email),
    ]);
    const secrets = ['Job search', goal.id, 'Home', context.id, 'Resign', otherTask.id];
    expect(secrets.filter((secret) => receivedText.includes(secret))).toEqual([]);
  });
});

describe('losing a task', () => {
  test('F23: removes all of it from the device, and nothing more about it arrives', async () => {
    const { creator, delegate, task } = await createSharedTask(server);
    await createComment(creator, task);
    await createComment(delegate, task, { visibility: 'private' });
    await createFollowUp(delegate, task);
    await createSuggestion(delegate, task);
    await delegate.pullChanges();
    const { events } = await delegate.openSocket();

    await setMembers(creator, task, []);
    for (const type of ['task', 'comment', 'followUp', 'suggestion', 'notification'] as const) {
      expect(await delegate.getRecords(type)).toEqual([]);
    }
    await createComment(creator, task);
    await updateTask(creator, task, { title: 'Book hall' });

    expect(await delegate.pullChanges()).toEqual([]);
    expect((await delegate.get(`/tasks/${task.id}`)).status).toBe(404);
    // Events arrive in commit order, so this one follows any event about the lost task.
    await shareNewTask(creator, [{ email: delegate.email, role: 'reader' }], 'Another task');
    await expect
      .poll(() => events.filter(({ type }) => type !== 'sync.required'))
      .toMatchObject([{ taskTitle: 'Another task' }]);
  });

  test('by leaving keeps the shared comments for the others', async () => {
    const { creator, reader, task } = await createSharedTask(server);
    await createComment(reader, task);

    await reader.post(`/tasks/${task.id}/departures`);

    expect(await getTask(creator, task)).toMatchObject({
      members: [{ displayName: 'Noa' }],
      version: 3,
    });
    expect(await creator.getRecords('comment')).toMatchObject([{ authorName: 'Kenji' }]);
  });

  test('with a block stops the creator from sharing until it is removed', async () => {
    const { creator, reader, task } = await createSharedTask(server);
    const blockId = randomUUID();
    const members = [{ email: reader.email, role: 'reader' }];

    await reader.post(`/tasks/${task.id}/departures`, { blockId });

    expect(await reader.getRecords('block')).toEqual([
      { id: blockId, userId: creator.id, email: creator.email, displayName: 'Maya' },
    ]);
    expect((await creator.delete(`/blocks/${blockId}`)).status).toBe(404);
    expect((await shareNewTask(creator, members)).code).toBe('member_unavailable');
    await reader.delete(`/blocks/${blockId}`);
    expect((await shareNewTask(creator, members)).status).toBe(200);
  });
});

describe('an invitation', () => {
  test('is mailed once, and the task is there on first sign-in', async () => {
    const creator = await server.createUser();
    const invitee = { email: createEmail() };
    const task = await setMembers(creator, await createTask(creator), [[invitee, 'reader']]);
    await setMembers(creator, task, [[invitee, 'delegate']]);

    expect(task.members).toMatchObject([{ displayName: null }]);
    expect(await server.getMails(invitee.email)).toMatchObject([
      {
        subject: 'Maya shared a task with you on Tendril',
        text: expect.stringContaining('Book venue'),
      },
    ]);
    const user = await server.createUser('Noa', invitee.email);
    expect(await user.getRecords('task')).toMatchObject([
      { title: 'Book venue', delegateId: user.id },
    ]);
  });

  test('keeps markup and line breaks as text in its body and headers', async () => {
    const creator = await server.createUser('<b>Maya</b>\r\nBcc: other@example.com');
    const email = createEmail();

    await shareNewTask(
      creator,
      [{ email, role: 'reader' }],
      '<a href="https://example.com">Pay</a>\r\n.\r\nnow',
    );

    const [mail] = await server.getMails(email);
    expect(mail?.subject).toBe(
      '<b>Maya</b> Bcc: other@example.com shared a task with you on Tendril',
    );
    expect(mail?.bcc).toBeUndefined();
    expect(mail?.text).toContain('<a href="https://example.com">Pay</a>\n.\nnow');
    expect(mail?.html).toContain('&#60;a href=&#34;https://example.com&#34;&#62;Pay');
    expect(mail?.html).not.toMatch(/<a |<b>/);
    expect(await server.getMails('other@example.com')).toEqual([]);
  });

  test("over the sender's daily limit is refused without mail, until the next day", async () => {
    const { client } = await server.startApp({
      environment: { INVITATIONS_PER_USER_PER_DAY: '2' },
    });
    const creator = await server.createDevice(await server.createUser(), client.baseUrl);
    const invitee = { email: createEmail(), role: 'reader' };
    await shareNewTask(creator, createReaders(2));

    expect((await shareNewTask(creator, [invitee])).code).toBe('invitation_limit_reached');
    expect(await server.getMails(invitee.email)).toEqual([]);
    server.clock.offsetMs = DAY_MS;
    expect((await shareNewTask(creator, [invitee])).status).toBe(200);
  });

  test('is mailed to one address at most five times a day', async () => {
    const creator = await server.createUser();
    const invitee = { email: createEmail(), role: 'reader' };

    for (let count = 0; count < 6; count++)
      expect((await shareNewTask(creator, [invitee])).status).toBe(200);

    expect(await server.getMails(invitee.email)).toHaveLength(5);
  });
});
