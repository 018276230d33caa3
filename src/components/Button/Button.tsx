import { ActivityIndicator } from 'react-native';
import { useStyles, useTheme } from '../../theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { BUTTON_SIZES, FOREGROUND_COLORS, createStyles } from './Button.styles';

export type ButtonVariant = keyof typeof FOREGROUND_COLORS;

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'disabled' | 'feedback'> {
  label: string;
  /** Default: `primary`. `surface` is the white button on a hero card. */
  variant?: ButtonVariant;
  /** Heights: `large` 52 (default), `medium` 44, `small` 38. */
  size?: keyof typeof BUTTON_SIZES;
  icon?: IconName;
  /** An icon after the label. */
  endIcon?: IconName;
  /** Shows a spinner in place of `icon` and ignores presses. */
  isLoading?: boolean;
  /** Default: 2. */
  numberOfLines?: number;
  isDisabled?: boolean;
}

/** A pill button. It fills the width of a column; in a row, pass `style` with `flex: 1` to share it. */
export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  endIcon,
  isLoading = false,
  numberOfLines = 2,
  isDisabled = false,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const color = FOREGROUND_COLORS[variant];
  const { iconSize, textVariant, hitSlop } = BUTTON_SIZES[size];
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      hitSlop={hitSlop}
      {...props}
      disabled={isDisabled || isLoading}
      style={[styles.button, styles[size], styles[variant], isLoading && styles.loading, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} size={iconSize} color={color} />}
      <Text
        variant={textVariant}
        weight={variant === 'secondary' || size === 'small' ? 'medium' : 'semiBold'}
        color={color}
        align="center"
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} size={iconSize} color={color} />}
    </Touchable>
  );
}
