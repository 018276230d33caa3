import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme, type ColorName } from '../../theme';
import { clampProgress } from '../ProgressBar/clampProgress';
import { styles } from './ProgressRing.styles';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const STROKE_WIDTH = 3;

export interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** Diameter. */
  size: number;
  color: ColorName;
  /** Centred in the ring. */
  children?: ReactNode;
}

/** A decorative ring that fills clockwise from the top. */
export function ProgressRing({ progress, size, color, children }: ProgressRingProps) {
  const { colors } = useTheme();
  const ratio = clampProgress(progress);
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' };
  const animatedRatio = useDerivedValue(() => withTiming(ratio));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedRatio.get()),
  }));
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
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
