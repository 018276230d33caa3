import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  scale: { opacity: 0.8, transform: [{ scale: 0.97 }] },
  dim: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
