import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, useStyles } from '../../theme';
import { useTopSheetPosition } from '../Sheet/SheetProvider';
import { useTabBarInset } from '../TabBar/useTabBarInset';
import type { Toast } from './showToast';
import { createStyles } from './ToastHost.styles';

export interface ToastPositionerProps extends Pick<Toast, 'position'> {
  children: ReactNode;
}

/** Places a toast at `position` and clear of the keyboard or, while a sheet is open, above it. */
export function ToastPositioner({ position, children }: ToastPositionerProps) {
  const styles = useStyles(createStyles);
  const top = useSafeAreaInsets().top + SPACING.xs;
  const tabBarInset = useTabBarInset();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const sheetPosition = useTopSheetPosition();

  // The toast is at the bottom of this view, which extends from `top` down to the sheet.
  const sheetStyle = useAnimatedStyle(() => ({
    minHeight: sheetPosition ? Math.max(0, sheetPosition.get() - top - SPACING.md) : 0,
  }));
  const bottomInset = typeof position === 'object' ? position.bottom : tabBarInset;
  const offset =
    sheetPosition || position === 'top'
      ? { top }
      : { bottom: Math.max(bottomInset, keyboardHeight + SPACING.md) };
  return (
    <Animated.View pointerEvents="box-none" style={[styles.host, offset, sheetStyle]}>
      {children}
    </Animated.View>
  );
}
