import {
  getRequiredPermissions,
  suggestContexts,
  type ContextPermission,
  type ContextSuggestion,
} from '../../domain/contexts/suggestContexts';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDeviceContacts } from '../../hooks/useDeviceContacts';
import { usePermissionStatus } from '../../hooks/usePermissionStatus';
import { contextContactIds } from '../../redux/localValues/contexts';
import { selectContexts } from '../../redux/selectors/contexts';
import { useCalendarEvents } from './useCalendarEvents';
import { useCurrentPlaces } from './useCurrentPlaces';

interface ContextSuggestions {
  suggestions: ContextSuggestion[];
  /** Those that a context needs and the user has not granted. */
  missingPermissions: ContextPermission[];
}

/** Reads only the device data that the user's contexts need, and matches it on the device. */
export function useContextSuggestions(timestamp: number): ContextSuggestions {
  const contexts = useAppSelector(selectContexts);
  const contactIdsByContextId = useAppSelector(contextContactIds.selectEntries);
  const statuses = {
    location: usePermissionStatus('location'),
    calendar: usePermissionStatus('calendar'),
    contacts: usePermissionStatus('contacts'),
  };
  const requiredPermissions = getRequiredPermissions(contexts);
  const canRead = (name: ContextPermission) =>
    requiredPermissions.includes(name) && statuses[name] === 'granted';

  const currentPlaces = useCurrentPlaces(canRead('location'), timestamp);
  const events = useCalendarEvents(canRead('calendar'), timestamp);
  const hasAttendees = events.some(({ attendees }) => attendees.length > 0);
  const { contacts } = useDeviceContacts(canRead('contacts') && hasAttendees);

  return {
    suggestions: suggestContexts(contexts, {
      timestamp,
      currentPlaces,
      events,
      contacts: contacts ?? [],
      contactIdsByContextId,
    }),
    missingPermissions: requiredPermissions.filter((name) => statuses[name] !== 'granted'),
  };
}
