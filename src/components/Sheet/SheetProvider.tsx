import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { styles } from './SheetProvider.styles';

interface SheetEntry {
  id: string;
  /** The distance from the top of the window to the top of the sheet. */
  position: SharedValue<number>;
}

const TopSheetContext = createContext<SheetEntry | null>(null);
const SetSheetsContext = createContext<Dispatch<SetStateAction<SheetEntry[]>> | null>(null);

export interface SheetProviderProps {
  children: ReactNode;
  /** Rendered above every sheet. */
  overlay?: ReactNode;
}

/** Hosts the sheets, and hides `children` from screen readers while a sheet is open. */
export function SheetProvider({ children, overlay }: SheetProviderProps) {
  const [sheets, setSheets] = useState<SheetEntry[]>([]);
  return (
    <SetSheetsContext value={setSheets}>
      <TopSheetContext value={sheets[sheets.length - 1] ?? null}>
        <BottomSheetModalProvider>
          <View aria-hidden={sheets.length > 0} collapsable={false} style={styles.content}>
            {children}
          </View>
        </BottomSheetModalProvider>
        {overlay}
      </TopSheetContext>
    </SetSheetsContext>
  );
}

/** Returns the id of the topmost open sheet, or null if none is open. */
export function useTopSheetId(): string | null {
  return useContext(TopSheetContext)?.id ?? null;
}

/** Returns the `position` of the topmost open sheet, or null if none is open. */
export function useTopSheetPosition(): SharedValue<number> | null {
  return useContext(TopSheetContext)?.position ?? null;
}

/** Keeps a sheet in the stack of open sheets while the calling component is mounted. */
export function useSheetRegistration({ id, position }: SheetEntry): void {
  const setSheets = useContext(SetSheetsContext);
  if (!setSheets) {
    throw new Error('Sheet requires a DesignProvider');
  }
  useLayoutEffect(() => {
    setSheets((sheets) => [...sheets, { id, position }]);
    return () => setSheets((sheets) => sheets.filter((sheet) => sheet.id !== id));
  }, [id, position, setSheets]);
}
