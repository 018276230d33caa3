import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { TONES, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { BANNER_HIT_SLOP, MIN_MESSAGE_WIDTH, styles } from './Banner.styles';

export interface BannerProps {
  message: string;
  /** Default: `warning`. */
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Adds a cross. */
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A notice within a screen, such as being offline or a failed request. */
export function Banner({ message, tone = 'warning', icon, action, onDismiss, style }: BannerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <View style={styles.content}>
        <Text
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          variant="chip"
          color={foreground}
          style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
        >
          {message}
        </Text>
        {action && (
          <Touchable hitSlop={BANNER_HIT_SLOP} onPress={action.onPress} style={styles.action}>
            <Text variant="chip" weight="bold" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <Touchable aria-label={t('actions.dismiss')} hitSlop={BANNER_HIT_SLOP} onPress={onDismiss}>
          <Icon name="x" size={18} color={foreground} />
        </Touchable>
      )}
    </View>
  );
}
