import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../../theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { createStyles } from './HeroCard.styles';

export interface HeroCardProps {
  title?: string;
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
export function HeroCard({ title, subtitle, icon, action, children, style }: HeroCardProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.row}>
          {icon && (
            <View style={styles.icon}>
              <Icon name={icon} color="onTint" />
            </View>
          )}
          <View style={styles.titles}>
            <Text variant="subtitle" weight="bold" color="onTint">
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="bodySmall" color="onTint" numberOfLines={3}>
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
