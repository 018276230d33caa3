import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, useStyles } from '../../theme';
import { CrashMessage } from '../ErrorScreen/CrashMessage';
import { UserText } from '../UserText/UserText';
import { createStyles } from './Sheet.styles';
import { useTopSheetId } from './SheetProvider';

export interface SheetContentProps {
  sheetId: string;
  /** May be a user's text. */
  title?: string;
  /** A tag or small button at the end of the title row. */
  headerAccessory?: ReactNode;
  onClose: () => void;
  /** Laid out in a column with the gutter and a gap of 12. */
  children: ReactNode;
}

export function SheetContent({
  sheetId,
  title,
  headerAccessory,
  onClose,
  children,
}: SheetContentProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // A covered or closing sheet ignores touches, so a double tap cannot repeat its action.
  const isInert = useTopSheetId() !== sheetId;
  const paddingBottom = isKeyboardVisible ? SPACING.md : Math.max(insets.bottom, SPACING.gutter);
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View
        role="dialog"
        aria-label={title}
        aria-hidden={isInert}
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.content, isInert && styles.inert, { paddingBottom }]}
      >
        {title !== undefined && (
          <View style={styles.header}>
            <UserText role="heading" variant="section" numberOfLines={3} style={styles.title}>
              {title}
            </UserText>
            {headerAccessory}
          </View>
        )}
        {/* The portal is outside the error boundary of the screen that opened the sheet. */}
        <ErrorBoundary FallbackComponent={CrashMessage}>{children}</ErrorBoundary>
        <Pressable
          role="button"
          aria-label={t('actions.close')}
          onPress={onClose}
          style={styles.screenReaderButton}
        />
      </View>
    </BottomSheetScrollView>
  );
}
