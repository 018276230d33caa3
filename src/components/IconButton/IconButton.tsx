import { useStyles } from '../../theme';
import { Badge } from '../Badge/Badge';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { ICON_COLORS, createStyles } from './IconButton.styles';

export interface IconButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  /** `surface` (default) is the header button, `primary` the send button, `plain` has no background. */
  variant?: keyof typeof ICON_COLORS;
  /** Diameter: `medium` 44 (default) or `large` 52. */
  size?: 'medium' | 'large';
  badgeCount?: number;
  isDisabled?: boolean;
}

/** A round button with an icon and no visible label. */
export function IconButton({
  icon,
  label,
  variant = 'surface',
  size = 'medium',
  badgeCount = 0,
  isDisabled,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={badgeCount > 0 ? String(badgeCount) : undefined}
      {...props}
      disabled={isDisabled}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      <Icon name={icon} size={variant === 'primary' ? 22 : 20} color={ICON_COLORS[variant]} />
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}
