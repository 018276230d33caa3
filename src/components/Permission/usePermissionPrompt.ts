import { useEffect, useRef, useState } from 'react';
import { useLocalValue } from '../../hooks/useLocalValue';
import { usePermissionStatus } from '../../hooks/usePermissionStatus';
import { useServices } from '../../hooks/useServices';
import { permissionRefusals } from '../../redux/localValues/permissionRefusals';
import type { PermissionName, PermissionStatus } from '../../services/permissions';
import type { PermissionSheetProps } from './PermissionSheet';

export interface PermissionPrompt {
  /** Null until the first read. */
  status: PermissionStatus | null;
  /**
   * Calls `onGranted` at once if the permission is granted. Otherwise opens the explanation, and
   * calls it when the user grants the permission, in the system's prompt or in Settings.
   */
  askPermission(onGranted?: () => void): void;
  /** Spread these on a `PermissionSheet`. */
  sheetProps: PermissionSheetProps;
}

/** Asks for a permission when it is first useful, after an explanation. */
export function usePermissionPrompt(name: PermissionName): PermissionPrompt {
  const { permissions } = useServices();
  const status = usePermissionStatus(name);
  const [, setWasRefused] = useLocalValue(permissionRefusals.getEntry(name));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const onGrantedRef = useRef<() => void>(undefined);

  if (isSheetOpen && status === 'granted') {
    setIsSheetOpen(false);
  }

  useEffect(() => {
    if (status === 'granted') {
      onGrantedRef.current?.();
      onGrantedRef.current = undefined;
    }
  }, [status]);

  function askPermission(onGranted?: () => void) {
    if (status === 'granted') {
      onGranted?.();
    } else {
      onGrantedRef.current = onGranted;
      setIsSheetOpen(true);
    }
  }

  function cancelPrompt() {
    onGrantedRef.current = undefined;
    setIsSheetOpen(false);
  }

  async function requestPermission() {
    if (!(await permissions.requestPermission(name))) {
      setWasRefused(true);
      cancelPrompt();
    }
  }

  const isDenied = status === 'denied';
  return {
    status,
    askPermission,
    sheetProps: {
      name,
      isDenied,
      isOpen: isSheetOpen && status !== null,
      onClose: cancelPrompt,
      onConfirm: () => void (isDenied ? permissions.openSettings(name) : requestPermission()),
    },
  };
}
