import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%' },
  // The stem meets the soil at (60, 105) in the 120×140 view box.
  foliage: { transformOrigin: '50% 75%' },
});
