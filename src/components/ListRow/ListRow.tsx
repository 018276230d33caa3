import type { ReactNode } from 'react';
import { useWindowDimensions, View, type AccessibilityProps } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { Tone } from '../../theme';
import { Icon, type IconName } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { Touchable } from '../Touchable/Touchable';
import { UserText } from '../UserText/UserText';
import { styles } from './ListRow.styles';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The tone of `icon`. Default: `tint`. */
  tone?: Tone;
  /** Shown in place of `icon`, such as an `Avatar`. */
  startAccessory?: ReactNode;
  /** Grey text at the end. In a narrow window it goes under `subtitle`, if there is one. */
  value?: string;
  /** Content under `subtitle`. */
  footer?: ReactNode;
  /** A tag or mark at the end, inside the row's touch target. */
  endAccessory?: ReactNode;
  /** A `Switch`, `Chip` or button at the end, outside the row's touch target. */
  control?: ReactNode;
  /** Default: true if the row has `onPress`, no `control` and is not destructive. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

/** From this font scale a `value` at the end would break the title's words. */
const MIN_STACKED_FONT_SCALE = 1.3;

/** A row of a `ListGroup` or a sheet. Its parent supplies the horizontal padding. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  startAccessory,
  value,
  footer,
  endAccessory,
  control,
  onPress,
  isDestructive = false,
  hasChevron = onPress !== undefined && !control && !isDestructive,
  isDisabled,
  ...accessibilityProps
}: ListRowProps) {
  const hasLargeText = useWindowDimensions().fontScale >= MIN_STACKED_FONT_SCALE;
  const isValueStacked = (useIsNarrowWindow() && subtitle !== undefined) || hasLargeText;
  const content = (
    <>
      {startAccessory ?? (icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />)}
      <View style={styles.titles}>
        <UserText variant="row" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </UserText>
        {subtitle !== undefined && (
          <UserText variant="caption" color="textMuted">
            {subtitle}
          </UserText>
        )}
        {value !== undefined && isValueStacked && (
          <UserText variant="caption" color="textMuted">
            {value}
          </UserText>
        )}
        {footer}
      </View>
      {value !== undefined && !isValueStacked && (
        <UserText variant="bodySmall" color="textMuted" align="end" style={styles.value}>
          {value}
        </UserText>
      )}
      {endAccessory}
      {hasChevron && <Icon name="chevron-right" size={18} color="textMuted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          {...accessibilityProps}
          disabled={isDisabled}
          feedback="dim"
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control}
    </View>
  );
}
