import type { DeviceContact } from '../domain/contexts/deviceData';

export interface ContactService {
  /** Returns the address book in no particular order. Requires the `contacts` permission. */
  getContacts(): Promise<DeviceContact[]>;
}
