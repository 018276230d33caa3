import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useId, useLayoutEffect, useRef } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { Easing, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, useStyles, useTheme } from '../../theme';
import { reportScreenChange } from '../Toast/showToast';
import { createStyles } from './Sheet.styles';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { useSheetRegistration } from './SheetProvider';

/** The props that every kind of sheet shares. */
export interface SheetStateProps {
  isOpen: boolean;
  /** Called on a backdrop tap, a swipe down, Android back or a screen reader's escape. */
  onClose: () => void;
}

export interface SheetProps extends SheetStateProps, Omit<SheetContentProps, 'sheetId'> {
  /** Pass false while `onClose` may keep the sheet open, such as to confirm discarding text. */
  canSwipeToClose?: boolean;
}

const ANIMATION_CONFIG = { duration: 260, easing: Easing.out(Easing.cubic) };

/**
 * A modal bottom sheet, as tall as its content, which scrolls when it exceeds the screen.
 * `children` mount on each opening and render in a portal inside `DesignProvider`: they see only
 * the contexts above it, and receive props one render late, so a field's state belongs in them.
 */
export function Sheet({ isOpen, ...props }: SheetProps) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

/** One opening of a sheet. After it unmounts, the portal animates its last content out. */
function OpenSheet({ canSwipeToClose = true, ...contentProps }: Omit<SheetProps, 'isOpen'>) {
  const insets = useSafeAreaInsets();
  const sheetId = useId();
  const position = useSharedValue(0);
  const modalRef = useRef<BottomSheetModal>(null);
  const onCloseRef = useRef<(() => void) | null>(null);
  const requestClose = useCallback(() => onCloseRef.current?.(), []);
  useSheetRegistration({ id: sheetId, position });

  useLayoutEffect(() => {
    onCloseRef.current = contentProps.onClose;
  });

  useLayoutEffect(() => {
    const modal = modalRef.current;
    // A keyboard opened by the screen would cover the sheet.
    Keyboard.dismiss();
    reportScreenChange();
    modal?.present();
    return () => {
      // The end of this closing animation must not close a later opening.
      onCloseRef.current = null;
      modal?.dismiss();
    };
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop {...props} onPress={requestClose} />,
    [requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      animatedPosition={position}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      enablePanDownToClose={canSwipeToClose}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      topInset={insets.top + SPACING.sm}
      onDismiss={requestClose}
    >
      <SheetContent {...contentProps} sheetId={sheetId} onClose={requestClose} />
    </BottomSheetModal>
  );
}

function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps & { onPress: () => void }) {
  const { isDark } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={isDark ? 0.65 : 0.45}
      // Index 0 keeps the sheet in place, so that only `onPress` decides whether it closes.
      pressBehavior={0}
      style={[style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}
