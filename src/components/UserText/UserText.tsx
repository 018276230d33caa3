import { getTextDirection } from '../../domain/text/getTextDirection';
import { useTheme } from '../../theme';
import { Text, type TextProps } from '../Text/Text';

export interface UserTextProps extends Omit<TextProps, 'align' | 'writingDirection'> {
  /** The plain text that decides the direction. Required only when `children` is not a string. */
  text?: string;
  /**
   * `start` (default) keeps the rows of a list aligned with the interface.
   * `natural` aligns to the text's own direction, for paragraphs.
   */
  align?: TextProps['align'] | 'natural';
}

/** Text that a user wrote. Its base direction is that of its first letter. */
export function UserText({ text, align = 'start', children, ...props }: UserTextProps) {
  const { direction } = useTheme();
  const plainText = text ?? (typeof children === 'string' ? children : '');
  const textDirection = getTextDirection(plainText) ?? direction;
  const naturalAlignment = textDirection === direction ? 'start' : 'end';
  return (
    <Text
      {...props}
      align={align === 'natural' ? naturalAlignment : align}
      writingDirection={textDirection}
    >
      {children}
    </Text>
  );
}
