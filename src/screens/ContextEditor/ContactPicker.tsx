import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactList } from '../../components/ContactList/ContactList';
import { IconButton } from '../../components/IconButton/IconButton';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { ListRow } from '../../components/ListRow/ListRow';
import { PermissionSheet } from '../../components/Permission/PermissionSheet';
import { usePermissionPrompt } from '../../components/Permission/usePermissionPrompt';
import { PersonRow } from '../../components/Sharing/PersonRow';
import { Sheet } from '../../components/Sheet/Sheet';
import { useDeviceContacts } from '../../hooks/useDeviceContacts';

interface ContactPickerProps {
  contactIds: string[];
  onChange: (contactIds: string[]) => void;
}

export function ContactPicker({ contactIds, onChange }: ContactPickerProps) {
  const { t } = useTranslation(['contexts', 'common']);
  const { status, askPermission, sheetProps } = usePermissionPrompt('contacts');
  const { contacts, hasFailed } = useDeviceContacts(status === 'granted');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedContacts = contacts?.filter(({ id }) => contactIds.includes(id)) ?? [];
  // Ids of contacts that have left the address book are dropped by the next change.
  const selectedIds = selectedContacts.map(({ id }) => id);

  return (
    <>
      <ListGroup title={t('editor.people')}>
        {selectedContacts.map(({ id, name, emails }) => (
          <PersonRow
            key={id}
            name={name}
            subtitle={emails[0]}
            control={
              <IconButton
                icon="x"
                variant="plain"
                label={t('common:actions.removeNamed', { name })}
                onPress={() => onChange(selectedIds.filter((selectedId) => selectedId !== id))}
              />
            }
          />
        ))}
        <ListRow
          icon="user-plus"
          tone="neutral"
          title={t('editor.addPerson')}
          onPress={() => askPermission(() => setIsSheetOpen(true))}
        />
      </ListGroup>
      <PermissionSheet {...sheetProps} />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('editor.addPerson')}
      >
        <ContactList
          contacts={contacts?.filter(({ id }) => !selectedIds.includes(id)) ?? null}
          hasFailed={hasFailed}
          emptyMessage={t('contacts.none')}
          failureMessage={t('contacts.failed')}
          onSelect={({ id }) => {
            setIsSheetOpen(false);
            onChange([...selectedIds, id]);
          }}
        />
      </Sheet>
    </>
  );
}
