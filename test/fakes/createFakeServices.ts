import { createEmitter } from '../../dev/createEmitter';
import { createFakeBilling } from '../../dev/fakeBilling';
import { createFakePushGateway } from '../../dev/fakePushGateway';
import type { Services } from '../../src/services';
import type { HapticEffect } from '../../src/services/haptics';
import type { Credentials } from '../../src/services/keychain';
import { FakeCalendar, FakeContacts, FakeLocation } from './deviceData';
import { FakeMap } from './FakeMap';
import { FakeFileSharing } from './FakeFileSharing';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotifications } from './FakeNotifications';
import { FakePasskeys } from './FakePasskeys';
import { FakePermissions } from './FakePermissions';
import { FakePlaceSearch } from './FakePlaceSearch';
import { FakeServer } from './FakeServer';
import { FakeSharedText } from './FakeSharedText';
import { FakeStorage } from './FakeStorage';
import { FakeWidgets } from './FakeWidgets';

/** In-memory services, each with the extra members that a test needs to drive or inspect it. */
export function createFakeServices() {
  const services = {
    billing: createFakeBilling(),
    calendar: new FakeCalendar(),
    clipboard: createFakeClipboard(),
    contacts: new FakeContacts(),
    deepLinks: createFakeDeepLinks(),
    fileSharing: new FakeFileSharing(),
    haptics: createFakeHaptics(),
    keychain: createFakeKeychain(),
    keyCommands: createFakeKeyCommands(),
    localization: { getLanguageCodes: () => ['en'], getRegionCode: (): string => 'GB' },
    location: new FakeLocation(),
    map: new FakeMap(),
    network: new FakeNetwork(),
    notifications: new FakeNotifications(),
    passkeys: new FakePasskeys(),
    permissions: new FakePermissions(),
    placeSearch: new FakePlaceSearch(),
    pushGateway: createFakePushGateway(),
    server: new FakeServer(),
    sharedText: new FakeSharedText(),
    storage: new FakeStorage(),
    widgets: new FakeWidgets(),
  };
  return services satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

function createFakeClipboard() {
  const copiedTexts: string[] = [];
  return { copiedTexts, copyText: (text: string) => void copiedTexts.push(text) };
}

function createFakeDeepLinks() {
  const urls = createEmitter<string>();
  return {
    getInitialUrl: async (): Promise<string | null> => null,
    onUrl: urls.subscribe,
    openUrl: urls.emit,
  };
}

function createFakeHaptics() {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, playEffect: (effect: HapticEffect) => void playedEffects.push(effect) };
}

function createFakeKeychain() {
  let storedCredentials: Credentials | null = null;
  return {
    getCredentials: async () => storedCredentials,
    setCredentials: async (credentials: Credentials) => void (storedCredentials = credentials),
    removeCredentials: async () => void (storedCredentials = null),
  };
}

function createFakeKeyCommands() {
  const commands = createEmitter();
  return { onCaptureCommand: commands.subscribe, pressCaptureCommand: commands.emit };
}
