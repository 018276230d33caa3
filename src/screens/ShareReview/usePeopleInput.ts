import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { parseAddressList } from '../../domain/sharing/parseAddressList';
import { searchTeammates, type Teammate } from '../../domain/sharing/teammates';
import {
  MAX_MEMBER_COUNT,
  addReaders,
  hasMember,
  type MemberChoice,
} from '../../domain/sharing/shareChoices';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectUser } from '../../redux/selectors/session';
import { selectTeammates } from '../../redux/selectors/sharing';

/** The field that finds earlier teammates and accepts addresses, and the adding of people. */
export function usePeopleInput(
  members: MemberChoice[],
  onChange: (members: MemberChoice[]) => void,
) {
  const { t } = useTranslation(['sharing', 'errors']);
  const ownEmail = useAppSelector(selectUser)?.email;
  const teammates = useAppSelector(selectTeammates);
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [contactNames, setContactNames] = useState<Record<string, string>>({});
  const candidates = teammates.filter(({ email }) => !hasMember(members, email));

  function changeText(newText: string) {
    setText(newText);
    setErrorMessage(null);
  }

  /** `invalidEntries` stay in the field, to be corrected. */
  function addEmails(emails: string[], invalidEntries: string[] = []) {
    const otherEmails = emails.filter((email) => email !== ownEmail);
    const newMembers = addReaders(members, otherEmails);
    if (newMembers.length > MAX_MEMBER_COUNT) {
      setErrorMessage(t('errors:codes.too_many_members'));
      return;
    }
    onChange(newMembers);
    changeText(invalidEntries.join(', '));
    if (invalidEntries.length > 0) {
      setErrorMessage(t('people.invalidAddress'));
    } else if (otherEmails.length < emails.length) {
      setErrorMessage(t('errors:codes.creator_as_member'));
    } else {
      Keyboard.dismiss();
    }
  }

  function submitText(submittedText: string) {
    const { emails, invalidEntries } = parseAddressList(submittedText);
    const [match, ...otherMatches] =
      emails.length === 0 && invalidEntries.length > 0
        ? searchTeammates(candidates, submittedText)
        : [];
    if (match && otherMatches.length === 0) {
      addEmails([match.email]);
    } else if (!match) {
      addEmails(emails, invalidEntries);
    }
  }

  function addContact({ email, displayName }: Teammate) {
    setContactNames((names) => ({ ...names, [email]: displayName ?? email }));
    addEmails([email]);
  }

  /** A contact's name stays on the device, and is shown only until the screen closes. */
  function getName(email: string): string {
    const teammate = teammates.find((candidate) => candidate.email === email);
    return teammate?.displayName ?? contactNames[email] ?? email;
  }

  const matches = searchTeammates(candidates, text);
  return { text, errorMessage, matches, changeText, submitText, addEmails, addContact, getName };
}

export type PeopleInput = ReturnType<typeof usePeopleInput>;
