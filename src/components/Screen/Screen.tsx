import { View, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../theme';
import { createStyles } from './Screen.styles';

export interface ScreenProps extends ViewProps {
  /** The safe-area edges to pad. Default: `['top']`, so that a list scrolls under the bottom edge. */
  edges?: readonly ('top' | 'bottom')[];
  /** Shrinks the content above the keyboard, for a screen with a field or button at the bottom. */
  avoidsKeyboard?: boolean;
}

/** The root of a screen: background and safe area. It adds no gutter and does not scroll. */
export function Screen({ edges = ['top'], avoidsKeyboard = false, style, ...props }: ScreenProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const paddingTop = edges.includes('top') ? insets.top : 0;
  const paddingBottom = edges.includes('bottom') ? insets.bottom : 0;
  const content = <View {...props} style={[styles.content, style]} />;
  return (
    <View style={[styles.screen, { paddingTop, paddingBottom }]}>
      {avoidsKeyboard ? (
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          {content}
        </KeyboardAvoidingView>
      ) : (
        content
      )}
    </View>
  );
}
