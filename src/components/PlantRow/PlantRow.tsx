import { View } from 'react-native';
import { Plant } from '../Plant/Plant';
import { styles } from './PlantRow.styles';

/** Three plants side by side, as artwork. `size` is the height of the middle one. */
export function PlantRow({ size }: { size: number }) {
  return (
    <View aria-hidden style={styles.row}>
      <Plant species="pilea" stage={3} size={size * 0.8} isAnimated />
      <Plant species="sunflower" stage={4} size={size} isAnimated />
      <Plant species="lemon" stage={4} size={size * 0.85} isAnimated />
    </View>
  );
}
