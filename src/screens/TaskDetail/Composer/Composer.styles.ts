import { StyleSheet } from 'react-native';
import { SIZES, SPACING, type Theme } from '../../../theme';

const FIELD_PADDING = 6;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    composer: { gap: SPACING.xs, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
    field: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: SIZES.button,
      paddingHorizontal: FIELD_PADDING,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: SIZES.button / 2,
      backgroundColor: colors.surface,
    },
    expandedField: {
      flexDirection: 'column-reverse',
      alignItems: 'stretch',
      paddingBottom: FIELD_PADDING / 2,
    },
    invalidField: { borderColor: colors.danger },
    tools: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    collapsedTools: { maxWidth: '52%' },
    visibility: { flexShrink: 1 },
    input: { maxHeight: 140, paddingHorizontal: 10, marginTop: 13, marginBottom: SPACING.sm },
    collapsedInput: { flex: 1, minWidth: 0, paddingEnd: 0, marginBottom: 13 },
  });
