import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Chip } from '../../components/Chip/Chip';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { OptionSheet } from '../../components/OptionSheet/OptionSheet';
import { PersonRow } from '../../components/Sharing/PersonRow';
import { setMemberRole, type MemberChoice } from '../../domain/sharing/shareChoices';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../theme';
import { createStyles } from './ShareReview.styles';

const ROLE_OPTIONS = [
  { value: 'delegate', icon: 'user-check' },
  { value: 'reader', icon: 'eye' },
] as const;

interface MemberChoicesProps {
  members: MemberChoice[];
  getName: (email: string) => string;
  onChange: (members: MemberChoice[]) => void;
}

/** The chosen people. Each one's chip changes their role or removes them. */
export function MemberChoices({ members, getName, onChange }: MemberChoicesProps) {
  const { t } = useTranslation(['sharing', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Kept while the sheet closes, so that its content does not change.
  const [editedMember, setEditedMember] = useState<MemberChoice | null>(null);

  function editMember(member: MemberChoice) {
    setEditedMember(member);
    setIsSheetOpen(true);
  }

  function changeRole(role: MemberChoice['role'] | null) {
    setIsSheetOpen(false);
    if (editedMember) {
      onChange(setMemberRole(members, editedMember.email, role));
    }
  }

  return (
    <>
      <ListGroup title={t('people.title')}>
        {members.map((member) => (
          <MemberRow
            key={member.email}
            member={member}
            name={getName(member.email)}
            onEdit={() => editMember(member)}
          />
        ))}
      </ListGroup>
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={editedMember ? getName(editedMember.email) : ''}
        options={ROLE_OPTIONS.map((option) => ({
          ...option,
          label: t(`roles.${option.value}`),
          description: t(`roleDescriptions.${option.value}`),
        }))}
        value={editedMember?.role ?? null}
        onSelect={changeRole}
      >
        <Button
          variant="danger"
          icon="user-minus"
          label={t('common:actions.remove')}
          onPress={() => changeRole(null)}
        />
      </OptionSheet>
    </>
  );
}

interface MemberRowProps {
  member: MemberChoice;
  name: string;
  onEdit: () => void;
}

function MemberRow({ member, name, onEdit }: MemberRowProps) {
  const { t } = useTranslation('sharing');
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const role = t(`roles.${member.role}`);
  const chip = (
    <Chip
      label={role}
      accessibilityLabel={t('people.roleLabel', { name, role })}
      tone={member.role === 'delegate' ? 'primary' : undefined}
      onPress={onEdit}
      style={isLargeText && styles.stackedChip}
    />
  );
  return (
    <View>
      <PersonRow name={name} subtitle={member.email} control={!isLargeText && chip} />
      {isLargeText && chip}
    </View>
  );
}
