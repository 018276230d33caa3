import { memo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';
import { styles } from './Plant.styles';
import { PLANT_ARTWORK } from './plantArtwork.generated';
import type { PlantSpecies, PlantStage } from './plantTypes';
import { useFoliageStyle } from './useFoliageStyle';

export type { PlantSpecies, PlantStage };

export interface PlantProps {
  species: PlantSpecies;
  stage: PlantStage;
  isWilted?: boolean;
  /** Height in points; the width is 6/7 of it. */
  size: number;
  /** Sways, springs on growing and droops on wilting. Leave it off for small plants. */
  isAnimated?: boolean;
  /** The plant springs whenever this rises. Default: `stage`. */
  growthStep?: number;
  style?: StyleProp<ViewStyle>;
}

const VIEW_BOX_WIDTH = 120;
const VIEW_BOX_HEIGHT = 140;
const MAX_THUMBNAIL_SIZE = 64;
/** The empty height above each stage's drawings, which a thumbnail crops to stay legible. */
const THUMBNAIL_CROPS: Record<PlantStage, number> = { 0: 58, 1: 44, 2: 28, 3: 12, 4: 0 };

/** A potted plant, hidden from screen readers. */
export const Plant = memo(function Plant({
  species,
  stage,
  isWilted = false,
  size,
  isAnimated = false,
  growthStep = stage,
  style,
}: PlantProps) {
  const artworkName = `${species}-${stage}-${isWilted ? 'wilted' : 'healthy'}` as const;
  const { ground, foliage, pot } = PLANT_ARTWORK[artworkName];
  const frame = { width: (size * VIEW_BOX_WIDTH) / VIEW_BOX_HEIGHT, height: size };
  return (
    <View aria-hidden testID={`plant-${artworkName}`} style={[frame, style]}>
      {isAnimated ? (
        <>
          <Layer paths={ground} />
          <AnimatedFoliage paths={foliage} growthStep={growthStep} isWilted={isWilted} />
          <Layer paths={pot} />
        </>
      ) : (
        <Layer
          paths={[...ground, ...foliage, ...pot]}
          cropHeight={size <= MAX_THUMBNAIL_SIZE ? THUMBNAIL_CROPS[stage] : 0}
        />
      )}
    </View>
  );
});

function Layer({ paths, cropHeight = 0 }: { paths: PathProps[]; cropHeight?: number }) {
  const height = VIEW_BOX_HEIGHT - cropHeight;
  const width = (height * VIEW_BOX_WIDTH) / VIEW_BOX_HEIGHT;
  const viewBox = `${(VIEW_BOX_WIDTH - width) / 2} ${cropHeight} ${width} ${height}`;
  return (
    <View style={styles.layer}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        {paths.map((path, index) => (
          <Path key={index} {...path} />
        ))}
      </Svg>
    </View>
  );
}

interface AnimatedFoliageProps {
  paths: PathProps[];
  growthStep: number;
  isWilted: boolean;
}

function AnimatedFoliage({ paths, growthStep, isWilted }: AnimatedFoliageProps) {
  const foliageStyle = useFoliageStyle(growthStep, isWilted);
  return (
    <Animated.View testID="animated-foliage" style={[styles.layer, styles.foliage, foliageStyle]}>
      <Layer paths={paths} />
    </Animated.View>
  );
}
