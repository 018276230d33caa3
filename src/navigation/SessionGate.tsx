import { LoadFailedScreen } from '../components/ErrorScreen/LoadFailedScreen';
import { useAppSelector } from '../hooks/useAppStore';
import { useNotificationCleanup } from '../hooks/useReminders';
import { selectUser } from '../redux/selectors/session';
import { DisplayNameScreen } from '../screens/DisplayName/DisplayNameScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { SignedInApp } from './SignedInApp';

/** Shows what the session allows. While it loads, the empty background continues the launch screen. */
export function SessionGate() {
  useNotificationCleanup();
  const status = useAppSelector((state) => state.session.status);
  const user = useAppSelector(selectUser);
  switch (status) {
    case 'loading':
      return null;
    case 'loadFailed':
      return <LoadFailedScreen />;
    case 'signedOut':
      return <SignInScreen />;
    case 'signedIn':
      return user?.displayName === null ? <DisplayNameScreen user={user} /> : <SignedInApp />;
  }
}
