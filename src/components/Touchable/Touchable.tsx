import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { styles } from './Touchable.styles';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** `scale` (default) dims and shrinks; `dim` only dims, for full-width rows. */
  feedback?: 'scale' | 'dim';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every tappable control: role `button`, pressed feedback, dimmed when `disabled`. */
export function Touchable({ feedback = 'scale', style, disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles[feedback]]}
    />
  );
}
