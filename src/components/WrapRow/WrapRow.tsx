import { View, type ViewProps } from 'react-native';
import { styles } from './WrapRow.styles';

export interface WrapRowProps extends ViewProps {
  /** Default: 6, for tags. Chips take 8. */
  gap?: number;
}

/** A row of tags or chips that wraps onto further lines. */
export function WrapRow({ gap = 6, style, ...props }: WrapRowProps) {
  return <View {...props} style={[styles.row, { gap }, style]} />;
}
