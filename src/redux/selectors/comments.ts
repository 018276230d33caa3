import { createGroupSelector } from './incrementalSelectors';

/** Returns the comments of a task that the user can see, unordered. */
export const selectTaskComments = createGroupSelector('comment', ({ taskId }) => taskId);
