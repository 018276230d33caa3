import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toRequestError } from '../../api/RequestError';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useLanguage } from '../../i18n/useLanguage';
import { generateReport } from '../../redux/thunks/reports';
import { syncNow } from '../../redux/thunks/sync';

/** Requests a report and opens it. Cancelling, or leaving the screen, aborts the request. */
export function useReportGeneration() {
  const { t } = useTranslation('errors');
  const getErrorMessage = useErrorMessage();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const language = useLanguage();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function handleError(error: unknown) {
    const { kind, code } = toRequestError(error);
    if (kind === 'refusal') {
      // The device's entitlement or one of its records is out of date.
      void dispatch(syncNow());
    }
    if (code === 'subscription_required') {
      navigation.navigate('Paywall');
    } else {
      const hasSpecificMessage = kind === 'rateLimit' || kind === 'unauthorized';
      setErrorMessage(hasSpecificMessage ? getErrorMessage(error) : t('codes.summary_unavailable'));
    }
  }

  function cancelGeneration() {
    controllerRef.current?.abort();
    setIsPending(false);
  }

  async function startGeneration(sourceIds: readonly string[]) {
    cancelGeneration();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setIsPending(true);
    setErrorMessage(null);
    try {
      const report = await dispatch(generateReport(sourceIds, language, signal));
      navigation.navigate('Report', { report });
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      handleError(error);
    }
    setIsPending(false);
  }

  return { isPending, errorMessage, startGeneration, cancelGeneration };
}
