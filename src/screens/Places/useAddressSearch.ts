import { useEffect, useState } from 'react';
import { isBlank } from '../../domain/capture/textRanges';
import type { Address } from '../../domain/records';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { selectIsOnline } from '../../redux/selectors/sync';

const DEBOUNCE_MS = 250;

export interface AddressSearchState {
  status: 'idle' | 'offline' | 'loading' | 'failed' | 'done';
  /** While loading, those of the previous text. */
  addresses: Address[];
}

interface SearchResponse {
  requestKey: string;
  /** Null if the request failed. */
  addresses: Address[] | null;
}

/** Searches after a pause in typing, and again on reconnecting or when `retryCount` changes. */
export function useAddressSearch(query: string, retryCount: number): AddressSearchState {
  const { placeSearch } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [response, setResponse] = useState<SearchResponse | null>(null);
  const text = isBlank(query) ? '' : query.trim();
  const requestKey = `${retryCount} ${text}`;

  useEffect(() => {
    if (text === '' || !isOnline) {
      return;
    }
    const controller = new AbortController();
    const timeout = setTimeout(async () => {
      const addresses = await placeSearch
        .searchAddresses(text, controller.signal)
        .catch(() => null);
      if (!controller.signal.aborted) {
        setResponse({ requestKey, addresses });
      }
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timeout);
      controller.abort();
    };
  }, [placeSearch, text, requestKey, isOnline]);

  if (text === '' && response) {
    setResponse(null);
  }
  if (text === '' || !isOnline) {
    return { status: text === '' ? 'idle' : 'offline', addresses: [] };
  }
  const addresses = response?.addresses ?? [];
  if (response?.requestKey !== requestKey) {
    return { status: 'loading', addresses };
  }
  return { status: response.addresses ? 'done' : 'failed', addresses };
}
