import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  picker: { gap: SPACING.md },
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  time: { flexShrink: 1, minWidth: 150 },
  presets: { justifyContent: 'center' },
});
