import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTask, setMembers } from './support/fixtures.js';
import { ACTION_NAMES, SharingSimulation } from './support/sharing-simulation.js';
import { createEmail, useTestServer } from './support/test-server.js';

const server = useTestServer();

const STEP_COUNT = 250;

const stepArbitrary = fc.noBias(
  fc.tuple(fc.constantFrom(...ACTION_NAMES), fc.array(fc.nat(), { minLength: 10, maxLength: 10 })),
);

test.each([1, 2, 3])(
  'random sharing with seed %i shows each user what they may see and no more',
  async (seed) => {
    const users = await Promise.all(
      ['Maya', 'Noa', 'Kenji', 'Lucía'].map((name) => server.createUser(name)),
    );
    const sockets = await Promise.all(users.map((user) => user.openSocket()));
    const invitee = { email: createEmail() };
    const simulation = new SharingSimulation(users, invitee);
    await simulation.createTasks();

    for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT }))
      await simulation.runStep(step);

    // Events arrive in commit order, so a socket that has this one has all the earlier ones.
    const sender = await server.createUser();
    await setMembers(
      sender,
      await createTask(sender, { title: 'Last' }),
      users.map((user) => [user, 'reader']),
    );
    for (const { events } of sockets)
      await expect.poll(() => events.at(-1)).toMatchObject({ taskTitle: 'Last' });

    for (const user of users) {
      const bodies = (await user.getRecords('comment')).map(({ body }) => body);
      expect(bodies.toSorted()).toEqual(simulation.getVisibleCommentBodies(user).toSorted());
      expect(simulation.findLeaks(user.receivedTexts.join(), user)).toEqual([]);
    }
    const mails = await server.getMails(invitee.email);
    expect(mails).not.toEqual([]);
    expect(simulation.findLeaks(JSON.stringify(mails))).toEqual([]);
  },
);
