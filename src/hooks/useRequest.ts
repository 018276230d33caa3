import { useRef, useState } from 'react';
import { useErrorMessage } from './useErrorMessage';

export interface RequestState {
  isPending: boolean;
  /** The last failure, in the user's language. */
  errorMessage: string | null;
  setErrorMessage(message: string | null): void;
  /** Runs `request`, unless one is pending. A rejection becomes `errorMessage`. */
  runRequest(request: () => Promise<unknown>): Promise<void>;
}

/** Tracks a request that the user waits for. */
export function useRequest(): RequestState {
  const getErrorMessage = useErrorMessage();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // State changes too late to stop a second call in the same frame.
  const isPendingRef = useRef(false);

  async function runRequest(request: () => Promise<unknown>) {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setErrorMessage(null);
    try {
      await request();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, errorMessage, setErrorMessage, runRequest };
}
