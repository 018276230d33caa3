import { View, type StyleProp, type ViewStyle } from 'react-native';
import { TONES, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from '../Icon/Icon';
import { UserText } from '../UserText/UserText';
import { styles } from './Tag.styles';

export interface TagProps {
  label: string;
  icon?: IconName;
  /** Default: `neutral`. */
  tone?: Tone;
  /** Default: `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A small read-only pill. Put tags in a `WrapRow`. */
export function Tag({ label, icon, tone = 'neutral', accessibilityLabel, style }: TagProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <UserText
        aria-label={accessibilityLabel}
        variant="tag"
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </UserText>
    </View>
  );
}
