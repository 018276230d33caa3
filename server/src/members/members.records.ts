import { eq } from 'drizzle-orm';
import { isOwned } from '../access/ownership.js';
import type { Database } from '../database/database.js';
import { blocks, users } from '../database/schema/index.js';

export function loadBlocks(db: Database, viewerId: string, ids: string[]) {
  return db
    .select({ id: blocks.id, userId: users.id, email: users.email, displayName: users.displayName })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedUserId))
    .where(isOwned(blocks, viewerId, ids));
}
