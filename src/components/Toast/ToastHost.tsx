import { Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, useStyles } from '../../theme';
import { useTopSheetId } from '../Sheet/SheetProvider';
import { useTabBarInset } from '../TabBar/useTabBarInset';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { createStyles } from './ToastHost.styles';
import { useCurrentToast } from './useCurrentToast';

const ENTERING_ANIMATION = FadeInDown.duration(180);

/** Displays the toasts of `showToast`. `DesignProvider` renders it. */
export function ToastHost() {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const hasOpenSheet = useTopSheetId() !== null;
  const { toast, hideToast } = useCurrentToast();
  if (!toast) {
    return null;
  }
  const { message, action, position } = toast;
  const bottomInset = typeof position === 'object' ? position.bottom : tabBarInset;
  const offset =
    hasOpenSheet || position === 'top'
      ? { top: insets.top + SPACING.xs }
      : { bottom: Math.max(bottomInset, keyboardHeight + SPACING.md) };
  return (
    <View style={[styles.host, offset]}>
      <Animated.View role="status" entering={ENTERING_ANIMATION} style={styles.toast}>
        {/* A tap uncovers the controls beneath, which a screen reader reaches anyway. */}
        <Pressable accessible={false} focusable={false} onPress={hideToast} style={styles.message}>
          <Text color="onToast" numberOfLines={3}>
            {message}
          </Text>
        </Pressable>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text weight="semiBold" color="toastAction">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}
