import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStyles, useTheme, type ColorName } from '../../theme';
import { Icon } from '../Icon/Icon';
import { CHECKBOX_SIZE, createStyles } from './Checkbox.styles';

export interface CheckboxIndicatorProps {
  isChecked: boolean;
  /** `round` (default) completes a task or picks one option; `square` picks several. */
  shape?: 'round' | 'square';
  /** Default: 26. */
  size?: number;
  /** The outline while unchecked. Default: `controlBorder`. */
  borderColor?: ColorName;
}

const TIMING_CONFIG = { duration: 160 };

/** The drawing of a checkbox, for a row or card that is itself the control. */
export function CheckboxIndicator({
  isChecked,
  shape = 'round',
  size = CHECKBOX_SIZE,
  borderColor = 'controlBorder',
}: CheckboxIndicatorProps) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const frame = { width: size, height: size, borderRadius: size * (shape === 'round' ? 0.5 : 0.3) };
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, TIMING_CONFIG),
    transform: [{ scale: withTiming(isChecked ? 1 : 0.4, TIMING_CONFIG) }],
  }));
  return (
    <View style={frame}>
      <View
        style={[
          styles.outline,
          frame,
          { borderColor: colors[isChecked ? 'primary' : borderColor] },
        ]}
      />
      <Animated.View style={[styles.fill, frame, fillStyle]}>
        <Icon name="check" size={size * 0.62} color="onPrimary" strokeWidth={2.5} />
      </Animated.View>
    </View>
  );
}
