import { randomUUID } from 'node:crypto';
import { MINUTES_PER_DAY } from '../../src/domain/dates/timeOfDay';
import { createAccount } from '../harness';
import { seedGoals, seedItem } from './inbox';

const GOAL_TITLES = ['Launch', 'Kitchen', 'Spanish', 'Run 10K', 'Taxes', 'Japan trip', 'Family'];
const LONG_GOAL_TITLES = [
  'Renovate the kitchen and the hallway before the relatives arrive for the winter holidays',
  'Professionalisation',
  'ללמוד ספרדית מדוברת לפני הטיול',
  '引っ越しの準備と役所の手続き',
  'Grandmother’s ninetieth birthday',
];
const BACKLOG_ITEM_COUNT = 240;
const BACKLOG_GOAL_COUNT = 40;

/** Seven goals, which fill the picker's grid, and five items. */
export async function createBusyAccount() {
  const account = await createAccount();
  const home = { id: randomUUID(), name: 'Home' };
  await account.api.call('createContext', { body: home });
  const goalIds = await seedGoals(account, GOAL_TITLES);
  const taskTitles = ['Write the press kit', 'Choose tiles', 'Lesson 12', 'Buy shoes', 'Receipts'];
  for (const [index, title] of taskTitles.entries()) {
    await account.api.call('createTask', {
      body: { id: randomUUID(), title, goalId: goalIds[index] },
    });
  }
  for (const goalId of goalIds.filter((_id, index) => index !== 3 && index !== 5)) {
    const id = randomUUID();
    await account.api.call('createTask', { body: { id, title: 'Make a plan', goalId } });
    await account.api.call('updateTask', { path: { id }, body: { version: 1, status: 'done' } });
  }
  await seedItem(
    account,
    'Renew passport !high\nPhotos first, the form is in the desk drawer',
    9 * MINUTES_PER_DAY,
  );
  await seedItem(account, 'Learn to bake sourdough', 2 * MINUTES_PER_DAY);
  await seedItem(account, 'Ask the plumber about the tap @Home', 30, [home]);
  await seedItem(account, 'Send press kit to the paper', 12);
  await seedItem(
    account,
    'Book venue by Friday\nRoom for 80, step-free, near the station https://thehall.example/rooms',
    2,
  );
  return account;
}

/** A year of unclarified items, and more goals than the picker shows, with long names. */
export async function createBacklogAccount() {
  const account = await createAccount();
  const context = { id: randomUUID(), name: 'The hardware shop by the old railway station' };
  await account.api.call('createContext', { body: context });
  await seedGoals(account, [
    'Sell the caravan and everything that is stored in it',
    ...Array.from(
      { length: BACKLOG_GOAL_COUNT - LONG_GOAL_TITLES.length - 1 },
      (_, index) => `Project ${index + 1}`,
    ),
    ...LONG_GOAL_TITLES,
  ]);
  for (let count = 1; count <= BACKLOG_ITEM_COUNT; count += 1) {
    await seedItem(account, `Sort the papers in box ${count}`, count * 1.5 * MINUTES_PER_DAY);
  }
  const links = ['caravans.example/valuation', 'classifieds.example/post?category=caravans'];
  await seedItem(
    account,
    `Photograph the caravan @${context.name}\nhttps://${links[0]}\nhttps://${links[1]}`,
    365 * MINUTES_PER_DAY,
    [context],
  );
  await seedItem(account, 'Return the drill today', 3);
  await seedItem(account, 'https://news.example/2027/gardens/how-to-overwinter-ferns-indoors', 2);
  await seedItem(account, `Hallway paint in 2 weeks !critical @${context.name}`, 1, [context]);
  return account;
}
