import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Banner } from '../../components/Banner/Banner';
import { Button, type ButtonProps } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { SettingsLayout } from '../../components/SettingsLayout/SettingsLayout';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';
import { PasskeyRow } from './PasskeyRow';
import { styles } from './Passkeys.styles';
import { usePasskeys } from './usePasskeys';

export function PasskeysScreen() {
  const { t } = useTranslation(['passkeys', 'common']);
  const { colors } = useTheme();
  const isSupported = useServices().passkeys.isSupported();
  const { passkeys, isPending, errorMessage, loadErrorMessage, ...actions } = usePasskeys();
  const addButton: ButtonProps | undefined = isSupported
    ? { icon: 'plus', label: t('add'), isLoading: isPending, onPress: actions.addPasskey }
    : undefined;

  function renderContent() {
    if (loadErrorMessage !== null) {
      const action = { label: t('common:actions.retry'), onPress: actions.retryLoad };
      return (
        <EmptyState
          icon="cloud-off"
          message={loadErrorMessage}
          action={action}
          style={styles.placeholder}
        />
      );
    }
    if (passkeys === null) {
      return (
        <ActivityIndicator
          aria-label={t('common:loading')}
          color={colors.primary}
          style={styles.placeholder}
        />
      );
    }
    if (passkeys.length === 0) {
      return (
        <EmptyState
          icon="key-round"
          title={isSupported ? t('offerTitle') : undefined}
          message={t(isSupported ? 'explanation' : 'unsupported')}
          action={addButton}
          style={styles.placeholder}
        />
      );
    }
    return (
      <>
        <ListGroup footer={t('footer')}>
          {passkeys.map((passkey) => (
            <PasskeyRow
              key={passkey.id}
              passkey={passkey}
              onRemove={() => actions.removePasskey(passkey.id)}
            />
          ))}
        </ListGroup>
        {addButton && <Button variant="tint" {...addButton} />}
      </>
    );
  }

  return (
    <SettingsLayout title={t('title')}>
      {errorMessage !== null && <Banner tone="danger" icon="circle-alert" message={errorMessage} />}
      {renderContent()}
    </SettingsLayout>
  );
}
