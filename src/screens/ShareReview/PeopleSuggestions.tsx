import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip/Chip';
import { Icon } from '../../components/Icon/Icon';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { ListRow } from '../../components/ListRow/ListRow';
import { PermissionSheet } from '../../components/Permission/PermissionSheet';
import { usePermissionPrompt } from '../../components/Permission/usePermissionPrompt';
import { PersonRow } from '../../components/Sharing/PersonRow';
import { Sheet } from '../../components/Sheet/Sheet';
import { WrapRow } from '../../components/WrapRow/WrapRow';
import { getMemberName } from '../../domain/conversation/participants';
import { parseAddressList } from '../../domain/sharing/parseAddressList';
import { ContactAddressList } from './ContactAddressList';
import type { PeopleInput } from './usePeopleInput';

const MAX_ROW_COUNT = 8;
const MAX_CHIP_COUNT = 4;

interface PeopleSuggestionsProps {
  input: PeopleInput;
  /** Chips instead of rows, to leave room for the people and comments already chosen. */
  isCompact: boolean;
}

/** The ways to add someone: the typed addresses, earlier teammates and the device's contacts. */
export function PeopleSuggestions({ input, isCompact }: PeopleSuggestionsProps) {
  const { t } = useTranslation('sharing');
  const { askPermission, sheetProps } = usePermissionPrompt('contacts');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { text, matches, addEmails } = input;
  const { emails } = parseAddressList(text);
  const isKnownAddress = emails.length === 1 && matches.some(({ email }) => email === emails[0]);
  const openPicker = () => askPermission(() => setIsPickerOpen(true));

  return (
    <>
      {isCompact ? (
        <WrapRow gap={8}>
          {matches.slice(0, MAX_CHIP_COUNT).map((teammate) => (
            <Chip
              key={teammate.email}
              icon="plus"
              label={getMemberName(teammate)}
              accessibilityLabel={t('people.addNamed', { name: getMemberName(teammate) })}
              onPress={() => addEmails([teammate.email])}
            />
          ))}
          <Chip icon="contact" label={t('contacts.title')} onPress={openPicker} />
        </WrapRow>
      ) : (
        <ListGroup title={t('people.add')} footer={t('people.hint')}>
          {emails.length > 0 && !isKnownAddress && (
            <ListRow
              icon="mail"
              title={
                emails.length === 1
                  ? t('people.addNamed', { name: emails[0] })
                  : t('people.addCount', { count: emails.length })
              }
              hasChevron={false}
              onPress={() => input.submitText(text)}
            />
          )}
          {matches.slice(0, MAX_ROW_COUNT).map((teammate) => (
            <PersonRow
              key={teammate.email}
              name={getMemberName(teammate)}
              subtitle={teammate.email}
              endAccessory={<Icon name="circle-plus" size={22} color="primary" />}
              onPress={() => addEmails([teammate.email])}
            />
          ))}
          <ListRow icon="contact" title={t('contacts.title')} onPress={openPicker} />
        </ListGroup>
      )}
      <PermissionSheet {...sheetProps} />
      <Sheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('contacts.title')}
      >
        <ContactAddressList
          onSelect={(contact) => {
            setIsPickerOpen(false);
            input.addContact(contact);
          }}
        />
      </Sheet>
    </>
  );
}
