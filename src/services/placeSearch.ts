import type { Address } from '../domain/records';

export interface PlaceSearch {
  /** Returns the best matches first. Sends `text` and no position. Rejects with a `RequestError`. */
  searchAddresses(text: string, signal: AbortSignal): Promise<Address[]>;
}
