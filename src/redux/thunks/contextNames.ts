import { isBlank } from '../../domain/capture/textRanges';
import { cleanContextName, findContextByName } from '../../domain/contexts/contextForm';
import { TEXT_LIMITS } from '../../domain/limits';
import { countCodePoints } from '../../domain/text/countCodePoints';
import { contextNameDraft } from '../localValues/captureDrafts';
import { buildContext, buildCreateContextMutation } from '../mutations/contexts';
import { selectContexts } from '../selectors/contexts';
import type { AppThunk } from '../store';
import { submitDraft } from './outbox';

/**
 * Resolves with the id of the context named `typedName`, which it creates if there is none, or
 * with null if the name is blank or too long or storage failed.
 */
export function submitContextName(typedName: string): AppThunk<Promise<string | null>> {
  return async (dispatch, getState) => {
    const name = cleanContextName(typedName);
    if (isBlank(name) || countCodePoints(name) > TEXT_LIMITS.contextName) {
      return null;
    }
    const existingContext = findContextByName(selectContexts(getState()), name);
    const context = existingContext ?? buildContext({ name });
    const mutations = existingContext ? [] : [buildCreateContextMutation(context)];
    return (await dispatch(submitDraft(contextNameDraft, mutations))) ? context.id : null;
  };
}
