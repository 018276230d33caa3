import type { INestApplicationContext } from '@nestjs/common';
import { SubscriptionsService } from '../../src/subscriptions/subscriptions.service.js';
import { UsersService } from '../../src/users/users.service.js';
import type { AdjustableClock } from '../adjustable-clock.js';
import { AccountSeeder } from './account-seeder.js';
import { EMPTY_ACCOUNT, KENJI, LUCIA, MAYA, NOA } from './accounts/index.js';
import type { AccountSeed } from './seed-types.js';
import { addSharingSteps } from './sharing.js';
import { Timeline } from './timeline.js';

export const TEST_LOGINS = [EMPTY_ACCOUNT, MAYA, NOA, KENJI, LUCIA];

/**
 * Writes six weeks of history up to now, through the real services. `app` must use `clock`
 * and the sandbox purchase verifier.
 */
export async function seedDatabase(
  app: INestApplicationContext,
  clock: AdjustableClock,
): Promise<void> {
  const timeline = new Timeline();
  const users = app.get(UsersService);
  const addAccount = async (account: AccountSeed) => {
    const actor = { userId: await users.registerUser(account.email, account.locale) };
    await users.updateUser(actor, { displayName: account.displayName });
    const seeder = new AccountSeeder(app, timeline, actor, account);
    seeder.addSteps();
    return seeder;
  };

  await addAccount(EMPTY_ACCOUNT);
  const teammates = {
    maya: await addAccount(MAYA),
    noa: await addAccount(NOA),
    kenji: await addAccount(KENJI),
    lucia: await addAccount(LUCIA),
  };
  addSharingSteps(app, timeline, teammates);
  await timeline.runSteps(clock);
  await app.get(SubscriptionsService).createPurchase(teammates.kenji.actor, {
    store: 'apple',
    proof: `sandbox:app.tendril.yearly:${teammates.kenji.actor.userId}`,
  });
}
