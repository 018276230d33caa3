import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { searchComments } from '../../domain/conversation/searchComments';
import { buildTimeline } from '../../domain/conversation/timeline';
import type { RootState } from '../store';
import { selectTaskComments } from './comments';
import { createGroupSelector } from './incrementalSelectors';

const selectTaskFollowUps = createGroupSelector('followUp', ({ taskId }) => taskId);

export const selectTimeline = createSelector(
  [selectTaskComments, selectTaskFollowUps],
  buildTimeline,
);

/** Returns the timeline of the comments that match `query`. */
export const selectTimelineMatches = createSelector(
  [
    (state: RootState, taskId: string) => selectTaskComments(state, taskId),
    (_state: RootState, _taskId: string, query: string) => query,
  ],
  (comments, query) => buildTimeline(searchComments(comments, query), []),
  // The default memoizers would keep one result for every query ever typed.
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);
