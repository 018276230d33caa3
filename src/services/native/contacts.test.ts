import Contacts, { type Contact } from 'react-native-contacts';
import { createContactService } from './contacts';

jest.mock('react-native-contacts', () => ({ getAllWithoutPhotos: jest.fn() }));

function getContacts(fields: object) {
  const contact = { recordID: '7', emailAddresses: [], ...fields } as unknown as Contact;
  jest.mocked(Contacts.getAllWithoutPhotos).mockResolvedValue([contact]);
  return createContactService().getContacts();
}

test.each([
  [{ displayName: 'Dana R.', givenName: 'Dana', familyName: null }, 'Dana R.'],
  [{ givenName: 'Dana', familyName: 'Ruiz' }, 'Dana Ruiz'],
  [{ givenName: '', familyName: '', company: 'Tile shop' }, 'Tile shop'],
])('names the contact %j', async (fields, expectedName) => {
  expect(await getContacts(fields)).toEqual([{ id: '7', name: expectedName, emails: [] }]);
});

test('lists an address once, and names a nameless contact by it', async () => {
  const emailAddresses = [{ email: 'dana@example.com ' }, { email: 'dana@example.com' }];

  expect(await getContacts({ emailAddresses })).toEqual([
    { id: '7', name: 'dana@example.com', emails: ['dana@example.com'] },
  ]);
});

test('omits a contact with neither a name nor an address', async () => {
  expect(await getContacts({ givenName: null })).toEqual([]);
});
