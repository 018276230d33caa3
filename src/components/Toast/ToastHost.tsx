import { Pressable, useWindowDimensions } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useStyles } from '../../theme';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { createStyles, MIN_MESSAGE_WIDTH } from './ToastHost.styles';
import { ToastPositioner } from './ToastPositioner';
import { useCurrentToast } from './useCurrentToast';

const ENTERING_ANIMATION = FadeInDown.duration(180);
const MAX_LINE_COUNT = 3;

/** Displays the toasts of `showToast`. `DesignProvider` renders it. */
export function ToastHost() {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const { toast, hideToast } = useCurrentToast();
  if (!toast) {
    return null;
  }
  const { message, action, position } = toast;
  return (
    <ToastPositioner position={position}>
      <Animated.View role="status" entering={ENTERING_ANIMATION} style={styles.toast}>
        {/* A tap uncovers the controls beneath, which a screen reader reaches anyway. */}
        <Pressable
          accessible={false}
          focusable={false}
          onPress={hideToast}
          style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
        >
          <Text color="onToast" numberOfLines={Math.ceil(MAX_LINE_COUNT * fontScale)}>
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
    </ToastPositioner>
  );
}
