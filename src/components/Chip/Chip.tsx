import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { TONES, useStyles, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { UserText } from '../UserText/UserText';
import { CHIP_HIT_SLOP, createStyles } from './Chip.styles';

export interface ChipProps {
  label: string;
  icon?: IconName;
  /** Fills the chip. Default: outlined, or `tint` when `isSelected`. */
  tone?: Tone;
  isSelected?: boolean;
  /** Adds a chevron, for a chip that opens a list of choices. */
  isDropdown?: boolean;
  /** Keeps the value readable but ignores presses, for a read-only field. */
  isDisabled?: boolean;
  onPress?: () => void;
  /** Adds a cross. Without `onPress`, the whole chip dismisses. */
  onDismiss?: () => void;
  /** Default: `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A tappable pill that shows a value or a filter. For a read-only one in a list, use `Tag`. */
export function Chip({
  label,
  icon,
  isSelected,
  tone = isSelected ? 'tint' : undefined,
  isDropdown = false,
  isDisabled = false,
  onPress,
  onDismiss,
  accessibilityLabel,
  style,
}: ChipProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const color = tone ? TONES[tone].foreground : isDisabled ? 'textMuted' : 'text';
  const fill = tone && colors[TONES[tone].background];
  const dismissLabel = t('actions.removeNamed', { name: label });
  const isDismissOnly = onDismiss !== undefined && onPress === undefined;
  const cross = <Icon name="x" size={14} color={color} />;
  return (
    <View style={[styles.chip, fill ? { backgroundColor: fill, borderColor: fill } : null, style]}>
      <Touchable
        aria-label={accessibilityLabel ?? (isDismissOnly ? dismissLabel : label)}
        aria-selected={isSelected}
        disabled={isDisabled || !(onPress ?? onDismiss)}
        feedback="dim"
        hitSlop={CHIP_HIT_SLOP}
        onPress={onPress ?? onDismiss}
        style={styles.body}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <UserText variant="chip" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </UserText>
        {isDropdown && <Icon name="chevron-down" size={16} color={color} />}
        {isDismissOnly && cross}
      </Touchable>
      {onPress && onDismiss && (
        <Touchable
          aria-label={dismissLabel}
          disabled={isDisabled}
          hitSlop={CHIP_HIT_SLOP}
          onPress={onDismiss}
          style={styles.dismissButton}
        >
          {cross}
        </Touchable>
      )}
    </View>
  );
}
