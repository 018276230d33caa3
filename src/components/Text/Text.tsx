import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { TextDirection } from '../../domain/languages';
import { FONTS, useTheme, type ColorName, type FontWeight, type TextVariant } from '../../theme';
import { TEXT_ALIGNMENTS, styles } from './Text.styles';

export interface TextProps extends NativeTextProps {
  /** Default: `body`. */
  variant?: TextVariant;
  /** Default: `text`. */
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  /** Relative to the interface's direction. Default: `start`. */
  align?: 'start' | 'center' | 'end';
  /** Base direction of the paragraph. Default: the interface's direction. */
  writingDirection?: TextDirection;
}

export const MAX_FONT_SCALE = 2;

/** Interface text. For text that a user wrote, use `UserText`. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align = 'start',
  writingDirection,
  style,
  ...props
}: TextProps) {
  const { colors, direction } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        styles[variant],
        {
          color: colors[color],
          textAlign: TEXT_ALIGNMENTS[align],
          writingDirection: writingDirection ?? direction,
        },
        weight && { fontFamily: FONTS[weight] },
        style,
      ]}
    />
  );
}
