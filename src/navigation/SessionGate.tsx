import { LoadFailedScreen } from '../components/ErrorScreen/LoadFailedScreen';
import { useAppSelector } from '../hooks/useAppStore';
import { useDeletedAccountSignOut } from '../hooks/useDeletedAccountSignOut';
import { useNotificationCleanup } from '../hooks/useNotificationCleanup';
import { useWidgetUpdates } from '../hooks/useWidgetUpdates';
import { passkeyOffer } from '../redux/localValues/account';
import { selectUser } from '../redux/selectors/session';
import { DisplayNameScreen } from '../screens/DisplayName/DisplayNameScreen';
import { PasskeyOfferScreen } from '../screens/Passkeys/PasskeyOfferScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { SignedInApp } from './SignedInApp';

/** Shows what the session allows. While it loads, the empty background continues the launch screen. */
export function SessionGate() {
  useDeletedAccountSignOut();
  useNotificationCleanup();
  useWidgetUpdates();
  const status = useAppSelector((state) => state.session.status);
  const user = useAppSelector(selectUser);
  const isPasskeyOffered = useAppSelector(passkeyOffer.selectValue);
  switch (status) {
    case 'loading':
      return null;
    case 'loadFailed':
      return <LoadFailedScreen />;
    case 'signedOut':
      return <SignInScreen />;
    case 'signedIn':
      if (user?.displayName === null) {
        return <DisplayNameScreen user={user} />;
      }
      return isPasskeyOffered ? <PasskeyOfferScreen /> : <SignedInApp />;
  }
}
