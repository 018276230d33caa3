import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme';
import { styles } from './ScreenFooter.styles';

/** Controls under a screen's list. It pads the safe area unless the keyboard covers that. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const paddingBottom = Math.max(isKeyboardVisible ? 0 : insets.bottom, SPACING.md);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}
