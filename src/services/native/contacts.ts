import Contacts, { type Contact } from 'react-native-contacts';
import type { DeviceContact } from '../../domain/contexts/deviceData';
import type { ContactService } from '../contacts';

export function createContactService(): ContactService {
  return {
    getContacts: async () => (await Contacts.getAllWithoutPhotos()).flatMap(toDeviceContact),
  };
}

/** Despite the library's types, iOS omits `displayName` and Android sends null for empty fields. */
function toDeviceContact(contact: Contact): DeviceContact[] {
  const emails = contact.emailAddresses.map(({ email }) => email.trim()).filter(Boolean);
  const fullName = [contact.givenName, contact.familyName].filter(Boolean).join(' ');
  const name = contact.displayName || fullName || contact.company || emails[0];
  return name ? [{ id: contact.recordID, name, emails: [...new Set(emails)] }] : [];
}
