import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError } from '../api/RequestError';
import { PasskeyError } from '../services/passkeys';
import { StorageError } from '../sync/DeviceStorage';

/** Returns a function that explains an error in the user's language, by its code if it has one. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    (error) => {
      if (error instanceof RequestError) {
        return t(`codes.${error.code}`, { defaultValue: t(`kinds.${error.kind}`) });
      }
      if (error instanceof PasskeyError) {
        return t(`passkey.${error.reason}`);
      }
      return error instanceof StorageError ? t('storageFull') : t('kinds.server');
    },
    [t],
  );
}
