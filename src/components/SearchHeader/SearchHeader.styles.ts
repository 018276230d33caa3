import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  field: { flex: 1 },
});
