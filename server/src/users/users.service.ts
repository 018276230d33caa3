import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Actor } from '../auth/actor.js';
import { requireFound } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import type { Locale } from '../common/enums.js';
import { getOnlyRow } from '../database/database.js';
import { DatabaseService } from '../database/database.service.js';
import { users } from '../database/schema/index.js';
import { loadRecord } from '../sync/record-types.js';
import { WriteService } from '../sync/write.service.js';
import { markUserReferencesChanged } from './mark-user-references.js';
import type { UserUpdate } from './users.schemas.js';

@Injectable()
export class UsersService {
  constructor(
    private readonly database: DatabaseService,
    private readonly writes: WriteService,
    private readonly clock: Clock,
  ) {}

  /** Returns the user id of a verified address. Its first sign-in sets `locale`. */
  async registerUser(email: string, locale?: Locale): Promise<string> {
    const user = await this.database.db
      .insert(users)
      .values({ email, createdAt: this.clock.getNow() })
      .onConflictDoUpdate({ target: users.email, set: { locale: users.locale } })
      .returning()
      .then(getOnlyRow);
    if (user.firstSignInAt === null) {
      await this.writes.run({ userId: user.id }, async (write) => {
        await write.db
          .update(users)
          .set({ locale, createdAt: write.now, firstSignInAt: write.now })
          .where(eq(users.id, user.id));
        write.markChanged('user', user.id);
      });
    }
    return user.id;
  }

  getUser({ userId }: Actor) {
    return loadRecord(this.database.db, 'user', userId, userId);
  }

  updateUser(actor: Actor, changes: UserUpdate) {
    return this.writes.runAndLoad(actor, 'user', actor.userId, async (write) => {
      const { db, userId } = write;
      const [row] = await db.select().from(users).where(eq(users.id, userId)).for('no key update');
      const user = requireFound(row, userId);
      const { displayName, locale } = { ...user, ...changes };
      await db.update(users).set({ displayName, locale }).where(eq(users.id, userId));
      write.markChanged('user', userId);
      if (displayName !== user.displayName) await markUserReferencesChanged(write);
    });
  }
}
