import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStyles, useTheme } from '../../theme';
import { Touchable } from '../Touchable/Touchable';
import { SWITCH_HIT_SLOP, THUMB_TRAVEL, createStyles } from './Switch.styles';

export interface SwitchProps {
  /** The accessibility label. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps) {
  const styles = useStyles(createStyles);
  const { direction } = useTheme();
  const onOffset = direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? onOffset : 0, { duration: 160 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      hitSlop={SWITCH_HIT_SLOP}
      onPress={() => onChange(!isOn)}
      style={[styles.track, isOn && styles.trackOn]}
    >
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </Touchable>
  );
}
