import type { ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KEYBOARD_CLEARANCE, SPACING, useStyles } from '../../theme';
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

/** The window height, divided by the font scale, below which the plants yield space to the form. */
const MIN_REGULAR_WINDOW_HEIGHT = 780;

/** The frame of the screens before the Garden: plants, a title, a sentence and a form. */
export function WelcomeLayout({ title, message, onBack, children }: WelcomeLayoutProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const heroHeight = height * (height / fontScale < MIN_REGULAR_WINDOW_HEIGHT ? 0.28 : 0.38);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <View style={[styles.hero, { paddingTop: insets.top, minHeight: heroHeight }]}>
        <PlantRow size={Math.min(width * 0.43, heroHeight * 0.58)} />
        {onBack && (
          <View style={[styles.header, { top: insets.top }]}>
            <NavigationHeader onBack={onBack} />
          </View>
        )}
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
