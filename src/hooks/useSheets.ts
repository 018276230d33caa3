import { useState } from 'react';
import type { SheetStateProps } from '../components/Sheet/Sheet';

export interface Sheets<Name extends string> {
  openSheet(name: Name): void;
  closeSheet(): void;
  getSheetProps(name: Name): SheetStateProps;
}

/** Tracks which one of several named sheets is open. */
export function useSheets<Name extends string>(initialName: Name | null = null): Sheets<Name> {
  const [openName, setOpenName] = useState(initialName);
  const closeSheet = () => setOpenName(null);
  return {
    openSheet: setOpenName,
    closeSheet,
    getSheetProps: (name) => ({ isOpen: openName === name, onClose: closeSheet }),
  };
}
