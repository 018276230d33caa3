import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { SIZES, useStyles, useTheme } from '../../theme';
import { createStyles } from './TabBar.styles';
import { useTabBarOffset } from './useTabBarInset';

/** Fades the content that scrolls under the tab bar, so that none shows beside the home bar. */
export function TabBarScrim() {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const height = useTabBarOffset() + SIZES.tabBar;
  return (
    <View aria-hidden pointerEvents="none" style={[styles.scrim, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="tabBarScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.6} stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tabBarScrim)" />
      </Svg>
    </View>
  );
}
