import type { DeviceContact } from '../../../src/domain/contexts/deviceData';
import type { ContactService } from '../../../src/services/contacts';
import { TEST_LOGINS } from '../../testLogins';
import { createSessionValue } from './createSessionValue';

export interface PreviewContacts extends ContactService {
  setContacts(contacts: DeviceContact[]): void;
}

/** The address book starts with the test logins. */
export function createPreviewContacts(): PreviewContacts {
  const contacts = createSessionValue<DeviceContact[]>(
    'tendril.contacts',
    TEST_LOGINS.map(({ name, email }) => ({ id: `contact-${email}`, name, emails: [email] })),
  );
  return { getContacts: async () => contacts.getValue(), setContacts: contacts.setValue };
}
