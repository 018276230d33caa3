import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentType, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { getTextDirection } from '../../domain/text/getTextDirection';
import { TYPOGRAPHY, useTheme, type TextVariant } from '../../theme';
import { INPUT_ALIGNMENTS, styles } from './TextInput.styles';

export type TextInputRef = NativeTextInput;

/** `maxLength` is omitted because it truncates text and breaks Japanese composition. */
export interface TextInputProps extends Omit<NativeTextInputProps, 'maxLength'> {
  ref?: Ref<TextInputRef>;
  /** Default: `bodyLarge`. */
  variant?: TextVariant;
}

// The library types its ref as gesture-handler's wrapper, which forwards to the native input.
const SheetTextInput = BottomSheetTextInput as ComponentType<TextInputProps>;

/**
 * An input without decoration, for custom editors; forms use `TextField`. It takes the direction
 * of `value`, and inside a `Sheet` it keeps the sheet above the keyboard.
 */
export function TextInput({ variant = 'bodyLarge', style, ...props }: TextInputProps) {
  const { colors, direction, isDark } = useTheme();
  const Input = useBottomSheetInternal(true) ? SheetTextInput : NativeTextInput;
  const textDirection = getTextDirection(props.value ?? props.defaultValue ?? '') ?? direction;
  const { lineHeight, ...font } = TYPOGRAPHY[variant];
  return (
    <Input
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles.input,
        font,
        // On iOS a line height shifts the text of a single-line input off centre.
        props.multiline && [styles.multiline, { lineHeight }],
        {
          color: colors.text,
          textAlign: INPUT_ALIGNMENTS[textDirection],
          writingDirection: textDirection,
        },
        style,
      ]}
    />
  );
}
