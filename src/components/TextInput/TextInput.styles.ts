import { StyleSheet } from 'react-native';

/** Unlike on `Text`, `left` and `right` are physical sides on a text input. */
export const INPUT_ALIGNMENTS = { ltr: 'left', rtl: 'right' } as const;

export const styles = StyleSheet.create({
  input: { paddingVertical: 0, paddingHorizontal: 0 },
  multiline: { textAlignVertical: 'top' },
});
