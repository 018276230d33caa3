import { once } from 'node:events';
import { describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { DAY_MS } from '../src/common/clock.js';
import type { ServerEvent } from '../src/events/events.schemas.js';
import { SocketRegistry } from '../src/events/socket-registry.js';
import {
  createComment,
  createInboxItem,
  createSharedTask,
  createSuggestion,
  createTask,
  setMembers,
  updateTask,
} from './support/fixtures.js';
import { SOURCE_ARGUMENTS, startServerProcess } from './support/server-process.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

/** Drops `sync.required`, which a set-up write may still be delivering when a socket opens. */
const getNotificationEvents = (events: ServerEvent[]) =>
  events.filter(({ type }) => type !== 'sync.required');

describe('the handshake', () => {
  test('selects the tendril subprotocol and never echoes the token', async () => {
    const { socket } = await (await server.createUser()).openSocket();

    expect(socket.protocol).toBe('tendril');
  });

  test('accepts an Authorization header', async () => {
    const { baseUrl, token } = await server.createUser();
    const socket = new WebSocket(`${baseUrl}/events`, {
      headers: { Authorization: `Bearer ${token}` },
    });

    await once(socket, 'open');

    expect(socket.readyState).toBe(WebSocket.OPEN);
  });

  test('refuses a token in the URL, and an unknown token', async () => {
    const { baseUrl, token } = await server.createUser();

    await expect(once(new WebSocket(`${baseUrl}/events?token=${token}`), 'open')).rejects.toThrow(
      '401',
    );
    await expect(
      once(new WebSocket(`${baseUrl}/events`, ['tendril', 'bearer.unknown']), 'open'),
    ).rejects.toThrow('401');
  });
});

test("a write sends sync.required to the user's other device", async () => {
  const user = await server.createUser();
  const { events } = await (await server.createDevice(user)).openSocket();

  await createInboxItem(user);

  await expect.poll(() => events).toContainEqual({ type: 'sync.required' });
});

test('an edit sends sync.required to the task’s members', async () => {
  const { creator, reader, task } = await createSharedTask(server);
  // A new application has no earlier message to deliver.
  const { client } = await server.startApp({});
  const { events } = await reader.openSocket(client.baseUrl);

  await updateTask(creator, task, { title: 'Book hall' });

  await expect.poll(() => events).toEqual([{ type: 'sync.required' }]);
});

test('each kind of notification has its event', async () => {
  const [creator, member] = [await server.createUser(), await server.createUser('Noa')];
  const task = await createTask(creator);
  const { events } = await member.openSocket();

  await setMembers(creator, task, [[member, 'reader']]);
  await setMembers(creator, task, [[member, 'delegate']]);
  await createComment(creator, task, { visibility: 'private' });
  await createComment(creator, task);
  await creator.post(`/tasks/${task.id}/nudges`);
  const { id } = await createSuggestion(member, task);
  await creator.patch(`/suggestions/${id}`, { version: 4, state: 'rejected' });

  await expect
    .poll(() => getNotificationEvents(events).map(({ type }) => type))
    .toEqual([
      'task.shared',
      'task.delegated',
      'comment.created',
      'task.nudged',
      'suggestion.changed',
    ]);
});

test('an event with the longest escaped texts fits in a NOTIFY payload', async () => {
  const [creator, member] = [
    await server.createUser('\u0001'.repeat(60)),
    await server.createUser(),
  ];
  const task = await createTask(creator, { title: '\u0001'.repeat(200) });
  await setMembers(creator, task, [[member, 'reader']]);
  const { events } = await member.openSocket();

  await createComment(creator, task, { body: '\u0001'.repeat(5000) });

  await expect.poll(() => events.map(({ type }) => type)).toContain('comment.created');
});

test('the socket of an expired session is closed', async () => {
  const closed = once((await (await server.createUser()).openSocket()).socket, 'close');
  server.clock.offsetMs = 90 * DAY_MS;

  await server.app.get(SocketRegistry).closeSocketsOfEndedSessions();

  expect((await closed)[0]).toBe(4401);
});

describe('with a second server process', () => {
  async function startSecondProcess() {
    const serverProcess = await startServerProcess(SOURCE_ARGUMENTS, server.environment);
    onTestFinished(() => serverProcess.stop());
    return serverProcess;
  }

  test('a comment posted on one process reaches a socket on the other', async () => {
    const { creator, delegate, task } = await createSharedTask(server);
    const { events } = await creator.openSocket((await startSecondProcess()).baseUrl);

    const comment = await createComment(delegate, task);

    const [notification] = await creator.getRecords('notification');
    await expect
      .poll(() => getNotificationEvents(events))
      .toEqual([
        {
          type: 'comment.created',
          notificationId: notification?.id,
          taskId: task.id,
          commentId: comment.id,
          taskTitle: 'Book venue',
          authorName: 'Noa',
          snippet: 'The hall is free.',
        },
      ]);
  });

  test('SIGTERM closes its sockets as going away and ends it', async () => {
    const serverProcess = await startSecondProcess();
    const { socket } = await (await server.createUser()).openSocket(serverProcess.baseUrl);
    const closed = once(socket, 'close');

    await serverProcess.stop();

    expect((await closed)[0]).toBe(1001);
  });
});
