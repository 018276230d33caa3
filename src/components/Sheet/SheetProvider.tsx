import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useContext, useLayoutEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { styles } from './SheetProvider.styles';

type UpdateSheetIds = (update: (sheetIds: readonly string[]) => readonly string[]) => void;

const SheetIdsContext = createContext<readonly string[]>([]);
const UpdateSheetIdsContext = createContext<UpdateSheetIds | null>(null);

export interface SheetProviderProps {
  children: ReactNode;
  /** Rendered above every sheet. */
  overlay?: ReactNode;
}

/** Hosts the sheets, and hides `children` from screen readers while a sheet is open. */
export function SheetProvider({ children, overlay }: SheetProviderProps) {
  const [sheetIds, updateSheetIds] = useState<readonly string[]>([]);
  return (
    <UpdateSheetIdsContext value={updateSheetIds}>
      <SheetIdsContext value={sheetIds}>
        <BottomSheetModalProvider>
          <View aria-hidden={sheetIds.length > 0} collapsable={false} style={styles.content}>
            {children}
          </View>
        </BottomSheetModalProvider>
        {overlay}
      </SheetIdsContext>
    </UpdateSheetIdsContext>
  );
}

/** Returns the id of the topmost open sheet, or null if none is open. */
export function useTopSheetId(): string | null {
  const sheetIds = useContext(SheetIdsContext);
  return sheetIds[sheetIds.length - 1] ?? null;
}

/** Keeps `sheetId` in the stack of open sheets while the calling component is mounted. */
export function useSheetRegistration(sheetId: string): void {
  const updateSheetIds = useContext(UpdateSheetIdsContext);
  if (!updateSheetIds) {
    throw new Error('Sheet requires a DesignProvider');
  }
  useLayoutEffect(() => {
    updateSheetIds((sheetIds) => [...sheetIds, sheetId]);
    return () => updateSheetIds((sheetIds) => sheetIds.filter((id) => id !== sheetId));
  }, [sheetId, updateSheetIds]);
}
