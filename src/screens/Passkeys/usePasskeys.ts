import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast/showToast';
import type { Passkey } from '../../domain/records';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRequest } from '../../hooks/useRequest';
import { registerPasskey } from '../../redux/thunks/passkeys';
import { callApi } from '../../redux/thunks/sync';

/** Loads the account's passkeys, which are not synced records. `passkeys` is null until then. */
export function usePasskeys() {
  const { t } = useTranslation('passkeys');
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [passkeys, setPasskeys] = useState<Passkey[] | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);
  const { isPending, errorMessage, runRequest } = useRequest();

  const loadPasskeys = useCallback(
    () => dispatch(callApi('listPasskeys', {})).then(setPasskeys, setLoadError),
    [dispatch],
  );
  useEffect(() => void loadPasskeys(), [loadPasskeys]);

  return {
    passkeys,
    isPending,
    errorMessage,
    loadErrorMessage: loadError === null ? null : getErrorMessage(loadError),
    retryLoad() {
      setLoadError(null);
      void loadPasskeys();
    },
    addPasskey: () =>
      runRequest(async () => {
        const passkey = await dispatch(registerPasskey());
        if (passkey) {
          setPasskeys((previous) => [...(previous ?? []), passkey]);
          showToast({ message: t('added') });
        }
      }),
    removePasskey: (id: string) =>
      runRequest(async () => {
        await dispatch(callApi('deletePasskey', { path: { id } }));
        setPasskeys((previous) => previous && previous.filter((passkey) => passkey.id !== id));
      }),
  };
}
