import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { buildFeed, isFeedComment } from '../../domain/feed/buildFeed';
import type { RootState } from '../store';
import { haveSameElements, selectRecords } from './records';
import { selectUserId } from './session';

const selectFeedComments = createSelector(
  [(state: RootState) => selectRecords(state, 'comment'), selectUserId],
  (comments, userId) => comments.filter((comment) => isFeedComment(comment, userId)),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: haveSameElements } },
);

export const selectFeed = createSelector([selectFeedComments], buildFeed);
