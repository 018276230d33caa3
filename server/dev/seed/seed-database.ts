import type { INestApplicationContext } from '@nestjs/common';
import { UsersService } from '../../src/users/users.service.js';

export const TEST_LOGINS = [
  { email: 'new@example.com', displayName: 'Sam', locale: 'en' },
  { email: 'maya@example.com', displayName: 'Maya', locale: 'en' },
  { email: 'noa@example.com', displayName: 'Noa', locale: 'he' },
  { email: 'kenji@example.com', displayName: 'Kenji', locale: 'ja' },
  { email: 'lucia@example.com', displayName: 'Lucía', locale: 'es' },
] as const;

export async function seedDatabase(app: INestApplicationContext): Promise<void> {
  const users = app.get(UsersService);
  for (const { email, displayName, locale } of TEST_LOGINS) {
    await users.updateUser({ userId: await users.registerUser(email, locale) }, { displayName });
  }
}
