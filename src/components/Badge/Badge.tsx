import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../../theme';
import { Text } from '../Text/Text';
import { createStyles } from './Badge.styles';

const MAX_COUNT = 99;

export interface BadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** A count over a control's corner. Renders nothing for 0. The control announces the count. */
export function Badge({ count, style }: BadgeProps) {
  const styles = useStyles(createStyles);
  if (count <= 0) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="micro"
        weight="bold"
        color="onPrimary"
        writingDirection="ltr"
        maxFontSizeMultiplier={1.2}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}
