import { useEffect } from 'react';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useStyles } from '../../theme';
import { createStyles } from './InboxZero.styles';
import { CELEBRATION_DURATION_MS } from './useCelebration';

const PETAL_COUNT = 18;
/** The colors of the plant artwork, which are the same in both themes. */
const PETAL_COLORS = ['#FB7199', '#FBBF24', '#34D399'];
const PETAL_DISTANCES = [118, 142];

/** Petals that fly out from the centre of the parent, once. Reduce Motion skips to the end. */
export function PetalBurst() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, { duration: CELEBRATION_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress]);
  return Array.from({ length: PETAL_COUNT }, (_, index) => (
    <Petal key={index} index={index} progress={progress} />
  ));
}

function Petal({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const styles = useStyles(createStyles);
  const distance = PETAL_DISTANCES[index % PETAL_DISTANCES.length] ?? 0;
  const backgroundColor = PETAL_COLORS[index % PETAL_COLORS.length];
  const flightStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.2, 0.85, 1], [0, 1, 1, 0]),
    transform: [
      { rotate: `${(index * 360) / PETAL_COUNT}deg` },
      { translateY: -distance * progress.get() },
      { rotate: `${progress.get() * 140}deg` },
    ],
  }));
  return <Animated.View style={[styles.petal, { backgroundColor }, flightStyle]} />;
}
