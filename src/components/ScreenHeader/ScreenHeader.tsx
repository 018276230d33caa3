import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text/Text';
import { styles } from './ScreenHeader.styles';

export interface ScreenHeaderProps {
  title: string;
  /** The small line above the title. */
  greeting?: string;
  /** Buttons at the end. They wrap under the title when the row is too narrow. */
  actions?: ReactNode;
}

/** The header of a tab. It includes the screen gutter. */
export function ScreenHeader({ title, greeting, actions }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {greeting !== undefined && (
          <Text variant="bodySmall" color="textMuted">
            {greeting}
          </Text>
        )}
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}
