import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NavigationHeader } from '../NavigationHeader/NavigationHeader';
import { Screen } from '../Screen/Screen';
import { SIZES, SPACING } from '../../theme';
import { styles } from './SettingsLayout.styles';

/** The distance between a focused field and the keyboard, which fits an error and a button. */
const KEYBOARD_CLEARANCE = SIZES.button * 2 + SPACING.md;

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
