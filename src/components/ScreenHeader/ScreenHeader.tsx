import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text/Text';
import { styles } from './ScreenHeader.styles';

/** The header does not scroll, so larger text would leave little room for the content. */
const MAX_FONT_SCALE = 1.4;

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
          <Text variant="bodySmall" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {greeting}
          </Text>
        )}
        <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}
