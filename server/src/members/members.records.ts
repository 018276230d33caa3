import { eq } from 'drizzle-orm';
import { isOwned } from '../access/ownership.js';
import { blocks, users } from '../database/schema/index.js';
import { defineLoader, VIEWER_ID } from '../sync/record-loader.js';

export const loadBlocks = defineLoader(blocks, (db, isRequested) =>
  db
    .select({ id: blocks.id, userId: users.id, email: users.email, displayName: users.displayName })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedUserId))
    .where(isOwned(blocks, VIEWER_ID, isRequested)),
);
