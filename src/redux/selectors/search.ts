import { lruMemoize } from '@reduxjs/toolkit';
import {
  buildSearchIndex,
  searchRecords,
  type SearchResults,
} from '../../domain/search/searchIndex';
import type { RootState } from '../store';
import { selectRecords } from './records';

const getSearchIndex = lruMemoize(buildSearchIndex);
const getSearchResults = lruMemoize(searchRecords);

/**
 * Returns the tasks and comments that match `query`. A blank query builds the index too, so a
 * screen that selects on mount has it ready for the first keystroke.
 */
export function selectSearchResults(state: RootState, query: string): SearchResults {
  const index = getSearchIndex(selectRecords(state, 'task'), selectRecords(state, 'comment'));
  return getSearchResults(index, query);
}
