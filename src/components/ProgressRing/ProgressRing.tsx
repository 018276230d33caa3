import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { SIZES, useTheme, type ColorName } from '../../theme';
import { clampProgress, getProgressAccessibilityProps } from '../ProgressBar/progress';
import { styles } from './ProgressRing.styles';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessibility label. Omit it inside a labelled button. */
  label?: string;
  /** Diameter. Default: 44. */
  size?: number;
  strokeWidth?: number;
  /** Default: `accent`. */
  color?: ColorName;
  /** Centred in the ring. */
  children?: ReactNode;
}

/** A ring that fills clockwise from the top. */
export function ProgressRing({
  progress,
  label,
  size = SIZES.touchTarget,
  strokeWidth = 3,
  color = 'accent',
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const ratio = clampProgress(progress);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const animatedRatio = useDerivedValue(() => withTiming(ratio));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedRatio.get()),
  }));
  return (
    <View
      {...getProgressAccessibilityProps(ratio, label)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.surfaceMuted} />
          <AnimatedCircle
            {...circle}
            animatedProps={animatedProps}
            stroke={colors[color]}
            strokeDasharray={[circumference, circumference]}
            strokeLinecap={ratio > 0 ? 'round' : 'butt'}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
