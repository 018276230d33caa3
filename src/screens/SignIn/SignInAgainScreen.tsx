import { useAppSelector } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { selectUser } from '../../redux/selectors/session';
import { SignInScreen } from './SignInScreen';

/** Renews a session that has ended, keeping the device's records and its outbox. */
export function SignInAgainScreen({ navigation }: RootScreenProps<'SignInAgain'>) {
  const user = useAppSelector(selectUser);
  return (
    <SignInScreen
      expiredEmail={user?.email}
      onBack={navigation.goBack}
      onSignedIn={navigation.goBack}
    />
  );
}
