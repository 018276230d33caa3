import { CaptureCommand } from '../components/Capture/CaptureCommand';
import { CaptureSheet } from '../components/Capture/CaptureSheet';
import { useSharingToasts } from '../components/Sharing/useSharingToasts';
import { SyncSheet } from '../components/Sync/SyncSheet';
import { useSyncToasts } from '../components/Sync/useSyncToasts';
import { useReminders } from '../hooks/useReminders';
import { useSharedText } from '../hooks/useSharedText';
import { useStorePurchases } from '../hooks/useStorePurchases';
import { useSystemNotifications } from '../hooks/useSystemNotifications';
import { RootNavigator } from './RootNavigator';
import { useDeepLinks } from './useDeepLinks';

/** The screens, the sheets that open over any of them, and the effects of a signed-in user. */
export function SignedInApp() {
  return (
    <>
      <RootNavigator />
      <CaptureCommand />
      <CaptureSheet />
      <SyncSheet />
      <SignedInEffects />
    </>
  );
}

/** A component of its own, so that the effects' subscriptions never render the navigator again. */
function SignedInEffects() {
  useDeepLinks();
  useReminders();
  useSharedText();
  useSharingToasts();
  useStorePurchases();
  useSyncToasts();
  useSystemNotifications();
  return null;
}
