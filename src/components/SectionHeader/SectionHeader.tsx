import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme';
import { Text } from '../Text/Text';
import { styles } from './SectionHeader.styles';

export interface SectionHeaderProps {
  title: string;
  /** `small` (default) is the grey label over a group of rows; `large` is a section title. */
  size?: 'small' | 'large';
  color?: ColorName;
  /** A small button or chip at the end. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The heading of a section. It has no gutter or margin. */
export function SectionHeader({
  title,
  size = 'small',
  color = size === 'small' ? 'textMuted' : 'text',
  action,
  style,
}: SectionHeaderProps) {
  return (
    <View style={[styles.header, style]}>
      <Text
        role="heading"
        variant={size === 'small' ? 'label' : 'section'}
        color={color}
        style={styles.title}
      >
        {title}
      </Text>
      {action}
    </View>
  );
}
