import type { AccountSeed } from '../seed-types.js';

export { KENJI } from './kenji.js';
export { LUCIA } from './lucia.js';
export { MAYA } from './maya.js';
export { NOA } from './noa.js';

export const EMPTY_ACCOUNT: AccountSeed = {
  email: 'new@example.com',
  displayName: 'Sam',
  locale: 'en',
  contexts: [],
  goals: [],
  tasksWithoutGoal: [],
  inboxItems: [],
};
