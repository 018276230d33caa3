import type { ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING, useStyles } from '../../theme';
import { NavigationHeader } from '../NavigationHeader/NavigationHeader';
import { PlantRow } from '../PlantRow/PlantRow';
import { Text } from '../Text/Text';
import { createStyles } from './WelcomeLayout.styles';

export interface WelcomeLayoutProps {
  title: string;
  message: string;
  onBack?: () => void;
  /** A field and its buttons, at the bottom of the screen. */
  children: ReactNode;
}

/** Room under the focused field for its error and its button. */
const KEYBOARD_CLEARANCE = SIZES.button * 2 + SPACING.md;

/** The frame of the screens before the Garden: plants, a title, a sentence and a form. */
export function WelcomeLayout({ title, message, onBack, children }: WelcomeLayoutProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <View style={[styles.hero, { paddingTop: insets.top, minHeight: height * 0.38 }]}>
        <View>{onBack && <NavigationHeader onBack={onBack} />}</View>
        <PlantRow size={Math.min(width * 0.43, height * 0.22)} />
      </View>
      <View style={styles.introduction}>
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text variant="bodyLarge" color="textMuted">
          {message}
        </Text>
      </View>
      <View style={[styles.form, { paddingBottom: Math.max(insets.bottom, SPACING.gutter) }]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
