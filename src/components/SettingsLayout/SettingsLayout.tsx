import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KEYBOARD_CLEARANCE, SPACING } from '../../theme';
import { NavigationHeader } from '../NavigationHeader/NavigationHeader';
import { Screen } from '../Screen/Screen';
import { styles } from './SettingsLayout.styles';

/** The header and the scrolling column of Settings and its sub-screens. */
export function SettingsLayout({ title, children }: { title: string; children: ReactNode }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <NavigationHeader title={title} onBack={navigation.goBack} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
