import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { ListRow } from '../../components/ListRow/ListRow';
import { SettingsLayout } from '../../components/SettingsLayout/SettingsLayout';
import { Text } from '../../components/Text/Text';
import { TextField } from '../../components/TextField/TextField';
import { showToast } from '../../components/Toast/showToast';
import { parseEmail } from '../../domain/signIn/credentials';
import { addEmailBreakPoints } from '../../domain/text/addEmailBreakPoints';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useRequest } from '../../hooks/useRequest';
import { selectUser } from '../../redux/selectors/session';
import { deleteAccount } from '../../redux/thunks/account';

const CONSEQUENCES = [
  { name: 'own', icon: 'trash-2', tone: 'danger' },
  { name: 'shared', icon: 'users', tone: 'warning' },
  { name: 'comments', icon: 'message-circle', tone: 'neutral' },
  { name: 'subscription', icon: 'credit-card', tone: 'neutral' },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const email = useAppSelector((state) => selectUser(state)?.email ?? '');
  const [text, setText] = useState('');
  const { isPending, errorMessage, setErrorMessage, runRequest } = useRequest();

  function confirmDeletion() {
    if (parseEmail(text) !== email) {
      setErrorMessage(t('deletion.mismatch'));
      return;
    }
    void runRequest(async () => {
      await dispatch(deleteAccount());
      showToast({ message: t('deletion.done'), position: 'top' });
    });
  }

  return (
    <SettingsLayout title={t('deletion.title')}>
      <Text variant="section">{t('deletion.heading')}</Text>
      <ListGroup>
        {CONSEQUENCES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`deletion.${name}.title`)}
            subtitle={t(`deletion.${name}.detail`)}
          />
        ))}
      </ListGroup>
      <TextField
        label={t('deletion.emailLabel', { email: addEmailBreakPoints(email) })}
        icon="mail"
        value={text}
        error={errorMessage}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="done"
        onChangeText={(newText) => {
          setText(newText);
          setErrorMessage(null);
        }}
      />
      <Button
        variant="danger"
        label={t('deletion.action')}
        isLoading={isPending}
        isDisabled={text.trim() === ''}
        onPress={confirmDeletion}
      />
    </SettingsLayout>
  );
}
