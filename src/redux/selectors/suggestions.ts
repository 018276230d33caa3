import type { Suggestion } from '../../domain/records';
import type { RootState } from '../store';
import { createGroupSelector } from './incrementalSelectors';

const selectTaskSuggestions = createGroupSelector('suggestion', ({ taskId }) => taskId);

export function selectPendingSuggestion(state: RootState, taskId: string): Suggestion | undefined {
  return selectTaskSuggestions(state, taskId).find((suggestion) => suggestion.state === 'pending');
}
