import type { Language } from '../../domain/languages';
import { resolveLanguagePreference } from '../../i18n/resolveLanguage';
import { buildUpdateUserMutation } from '../mutations/user';
import { languagePreference } from '../localValues/preferences';
import { selectUser } from '../selectors/session';
import type { AppThunk } from '../store';
import { enqueueMutations } from './outbox';

/** Sets the interface language, and the user's `locale`, in which the server writes their mail. */
export function chooseLanguage(preference: Language | 'system'): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    await dispatch(languagePreference.saveValue(preference));
    const user = selectUser(getState());
    const locale = resolveLanguagePreference(preference, services.localization.getLanguageCodes());
    if (user && user.locale !== locale) {
      await dispatch(enqueueMutations([buildUpdateUserMutation(user, { locale })]));
    }
  };
}
