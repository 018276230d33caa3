import { useEffect, useState } from 'react';
import type { DeviceContact } from '../domain/contexts/deviceData';
import { useLanguage } from '../i18n/useLanguage';
import { useServices } from './useServices';

export interface DeviceContactsState {
  /** Sorted by name. Null while loading, after a failure, and while disabled. */
  contacts: DeviceContact[] | null;
  hasFailed: boolean;
}

const INITIAL_STATE: DeviceContactsState = { contacts: null, hasFailed: false };

/** Reads the address book each time `isEnabled` becomes true, which requires the permission. */
export function useDeviceContacts(isEnabled: boolean): DeviceContactsState {
  const services = useServices();
  const language = useLanguage();
  const [state, setState] = useState(INITIAL_STATE);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const { compare } = new Intl.Collator(language);
    services.contacts.getContacts().then(
      (contacts) =>
        setState({
          contacts: [...contacts].sort((first, second) => compare(first.name, second.name)),
          hasFailed: false,
        }),
      () => setState({ contacts: null, hasFailed: true }),
    );
  }, [services, isEnabled, language]);

  return isEnabled ? state : INITIAL_STATE;
}
