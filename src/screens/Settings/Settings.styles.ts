import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  planTag: { alignSelf: 'center' },
});
