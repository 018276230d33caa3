import { StyleSheet } from 'react-native';
import { TYPOGRAPHY } from '../../theme';

/** On `Text`, iOS and Android swap `left` and `right` under a right-to-left `direction` style. */
export const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;

export const styles = StyleSheet.create({ ...TYPOGRAPHY });
