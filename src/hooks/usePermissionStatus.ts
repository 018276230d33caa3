import { useEffect, useState } from 'react';
import { permissionRefusals } from '../redux/localValues/permissionRefusals';
import type {
  PermissionName,
  PermissionStatus,
  SystemPermissionStatus,
} from '../services/permissions';
import { useLocalValue } from './useLocalValue';
import { useServices } from './useServices';

/** Returns null until the first read. It never prompts, and reads again on foregrounding. */
export function usePermissionStatus(name: PermissionName): PermissionStatus | null {
  const { permissions } = useServices();
  const [wasRefused, setWasRefused] = useLocalValue(permissionRefusals.getEntry(name));
  const [status, setStatus] = useState<SystemPermissionStatus | null>(null);

  useEffect(() => {
    const readStatus = () => void permissions.getStatus(name).then(setStatus);
    readStatus();
    return permissions.onChange(readStatus);
  }, [permissions, name]);

  useEffect(() => {
    if (status === 'granted' && wasRefused) {
      setWasRefused(null);
    }
  }, [status, wasRefused, setWasRefused]);

  if (status === 'notGranted') {
    return wasRefused ? 'denied' : 'undetermined';
  }
  return status;
}
