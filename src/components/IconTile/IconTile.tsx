import { View } from 'react-native';
import { TONES, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from '../Icon/Icon';
import { styles } from './IconTile.styles';

export interface IconTileProps {
  icon: IconName;
  /** Default: `tint`. */
  tone?: Tone;
  /** Side length. Default: 36. */
  size?: number;
}

/** An icon on a tinted rounded square. */
export function IconTile({ icon, tone = 'tint', size = 36 }: IconTileProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  const frame = { width: size, height: size, borderRadius: size / 3 };
  return (
    <View style={[styles.tile, frame, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}
