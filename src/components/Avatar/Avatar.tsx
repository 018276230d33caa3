import { View } from 'react-native';
import { TONES, useTheme, type Tone } from '../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { styles } from './Avatar.styles';

export interface AvatarProps {
  name: string;
  /** Diameter. Default: 36. */
  size?: number;
  /** Default: a tone derived from `name`. The signed-in user takes `tint`. */
  tone?: Tone;
}

const NAME_TONES = ['info', 'warning', 'danger'] as const;
const INITIAL = /[\p{L}\p{N}]/u;

function getNameTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return NAME_TONES[checksum % NAME_TONES.length] ?? 'info';
}

/** A person's initial in a circle, hidden from screen readers. */
export function Avatar({ name, size = 36, tone = getNameTone(name) }: AvatarProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  const initial = INITIAL.exec(name)?.[0].toUpperCase();
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      {initial ? (
        <Text
          weight="bold"
          color={foreground}
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {initial}
        </Text>
      ) : (
        <Icon name="user" size={size / 2} color={foreground} />
      )}
    </View>
  );
}
