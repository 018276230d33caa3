import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../../theme';
import { Button, type ButtonProps } from '../Button/Button';
import { Icon, type IconName } from '../Icon/Icon';
import { Plant } from '../Plant/Plant';
import { Text } from '../Text/Text';
import { createStyles } from './EmptyState.styles';

export interface EmptyStateProps {
  /** Drawn on a mint circle of 168 pt. Default: `icon`, or a young plant. */
  artwork?: ReactNode;
  icon?: IconName;
  title?: string;
  /** One sentence that says what to do next. */
  message: string;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({ artwork, icon, title, message, action, style }: EmptyStateProps) {
  const styles = useStyles(createStyles);
  const isIconOnly = icon !== undefined && !artwork;
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.circle, isIconOnly && styles.smallCircle]}>
        {isIconOnly ? (
          <Icon name={icon} size={44} color="onTint" strokeWidth={1.6} />
        ) : (
          (artwork ?? <Plant species="pilea" stage={3} size={132} style={styles.plant} />)
        )}
      </View>
      {title !== undefined && (
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
      )}
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button size="medium" {...action} style={styles.action} />}
    </View>
  );
}
