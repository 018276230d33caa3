import { StyleSheet } from 'react-native';
import { RADII, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: { height: 6, borderRadius: RADII.pill, overflow: 'hidden' },
    fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.accent },
  });
