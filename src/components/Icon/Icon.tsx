import { View } from 'react-native';
import { useTheme, type ColorName } from '../../theme';
import { styles } from './Icon.styles';
import { DIRECTIONAL_ICONS, ICONS, type IconName } from './icons';

export type { IconName };

export interface IconProps {
  name: IconName;
  /** Default: 20. */
  size?: number;
  /** Default: `text`. */
  color?: ColorName;
  strokeWidth?: number;
}

/** A decorative icon, hidden from screen readers. Name directional icons as in a left-to-right layout. */
export function Icon({ name, size = 20, color = 'text', strokeWidth = 2 }: IconProps) {
  const { colors, direction } = useTheme();
  const LucideIcon = ICONS[name];
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICONS.has(name);
  return (
    <View aria-hidden testID={`icon-${name}`} style={isMirrored && styles.mirrored}>
      <LucideIcon size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
