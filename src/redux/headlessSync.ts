import { i18n } from '../i18n/i18n';
import { resolveLanguagePreference } from '../i18n/resolveLanguage';
import type { Services } from '../services';
import { languagePreference } from './localValues/preferences';
import { selectIsAccountDeleted } from './selectors/sync';
import { createAppStore } from './store';
import { updateSystemNotifications } from './thunks/notifications';
import { commitChange } from './thunks/outbox';
import { reconcileReminders } from './thunks/reminders';
import { restoreSession, signOut } from './thunks/session';
import { stopSync, syncNow } from './thunks/sync';
import { WidgetPublisher } from './WidgetPublisher';

// Android runs a headless task in the app's own JavaScript runtime, and the user may open the app
// while it runs. Two stores must never write to the storage at once, and the app takes priority.
let isAppRunning = false;
let headlessRun: { interrupt(): void; finished: Promise<void> } | null = null;

/** Ends a headless sync and refuses new ones. Resolves after that sync's last storage write. */
export async function acquireStorage(): Promise<void> {
  isAppRunning = true;
  headlessRun?.interrupt();
  await headlessRun?.finished;
}

export function releaseStorage(): void {
  isAppRunning = false;
}

/** Syncs and updates the notifications and widgets on a temporary store, unless the app is running. */
export async function runHeadlessSync(services: Services): Promise<void> {
  if (isAppRunning || headlessRun) {
    return;
  }
  let interrupt = () => {};
  const interruption = new Promise<void>((resolve) => (interrupt = resolve));
  const finished = syncTemporaryStore(services, interruption).finally(() => (headlessRun = null));
  headlessRun = { interrupt, finished };
  await finished;
}

async function syncTemporaryStore(services: Services, interruption: Promise<void>): Promise<void> {
  const { dispatch, getState } = createAppStore(services);
  await dispatch(restoreSession());
  await Promise.race([dispatch(syncNow()), interruption]);
  dispatch(stopSync());
  // Storage operations run in order, so an empty commit waits for any that is in progress.
  await dispatch(commitChange(() => ({})));
  if (selectIsAccountDeleted(getState())) {
    await dispatch(signOut());
  }

  const preference = languagePreference.selectValue(getState());
  await i18n.changeLanguage(
    resolveLanguagePreference(preference, services.localization.getLanguageCodes()),
  );
  await dispatch(updateSystemNotifications());
  await dispatch(reconcileReminders());
  await new WidgetPublisher(services).publishState(getState(), { isForeground: false });
}
