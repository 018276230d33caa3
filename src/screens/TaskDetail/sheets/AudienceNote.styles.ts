import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
