import type { ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../../theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { createStyles, MIN_TITLE_WIDTH } from './HeroCard.styles';

const MAX_SUBTITLE_LINE_COUNT = 3;

export interface HeroCardProps {
  title?: string;
  /** Truncates a title that a user wrote. */
  titleLineCount?: number;
  subtitle?: string;
  /** Shown in a white circle before the title. */
  icon?: IconName;
  /** A medium `Button` after the title. */
  action?: ReactNode;
  /** Content under the title row, or the whole content. Its text takes the color `onTint`. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The mint card that holds a screen's main message. */
export function HeroCard({
  title,
  titleLineCount,
  subtitle,
  icon,
  action,
  children,
  style,
}: HeroCardProps) {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.row}>
          {icon && (
            <View style={styles.icon}>
              <Icon name={icon} color="onTint" />
            </View>
          )}
          <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
            <Text variant="subtitle" weight="bold" color="onTint" numberOfLines={titleLineCount}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text
                variant="bodySmall"
                color="onTint"
                numberOfLines={Math.ceil(MAX_SUBTITLE_LINE_COUNT * fontScale)}
              >
                {subtitle}
              </Text>
            )}
          </View>
          {action}
        </View>
      )}
      {children}
    </View>
  );
}
