import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { useStyles, useTheme, type ColorName } from '../../theme';
import { clampProgress } from './clampProgress';
import { createStyles } from './ProgressBar.styles';

export interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Default: `surfaceMuted`. On a hero card, use `surface`. */
  trackColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A decorative bar: state the progress in a text beside it. */
export function ProgressBar({ progress, trackColor = 'surfaceMuted', style }: ProgressBarProps) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const ratio = clampProgress(progress);
  const animatedRatio = useDerivedValue(() => withTiming(ratio));
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedRatio.get() * 100}%` }));
  return (
    <View style={[styles.track, { backgroundColor: colors[trackColor] }, style]}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}
