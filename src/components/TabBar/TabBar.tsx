import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Badge } from '../Badge/Badge';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { createStyles } from './TabBar.styles';
import { TabBarScrim } from './TabBarScrim';
import { useTabBarOffset } from './useTabBarInset';

export interface Tab<Key extends string = string> {
  key: Key;
  label: string;
  icon: IconName;
  badgeCount?: number;
}

export interface TabBarProps<Key extends string> {
  tabs: readonly Tab<Key>[];
  activeKey: Key;
  onSelect: (key: Key) => void;
  /** Called by the centre button. */
  onCapture: () => void;
}

/** The floating tab bar. It overlays its parent: pad a tab's content by `useTabBarInset()`. */
export function TabBar<Key extends string>({
  tabs,
  activeKey,
  onSelect,
  onCapture,
}: TabBarProps<Key>) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const bottom = useTabBarOffset();
  const centerIndex = Math.ceil(tabs.length / 2);

  function renderTab({ key, label, icon, badgeCount = 0 }: Tab<Key>) {
    const isActive = key === activeKey;
    const color = isActive ? 'primary' : 'textMuted';
    return (
      <Touchable
        key={key}
        role="tab"
        aria-label={label}
        aria-selected={isActive}
        aria-valuetext={badgeCount > 0 ? String(badgeCount) : undefined}
        onPress={() => onSelect(key)}
        style={styles.tab}
      >
        <View>
          <Icon name={icon} size={24} color={color} />
          <View style={styles.badge}>
            <Badge count={badgeCount} />
          </View>
        </View>
        <Text
          variant="micro"
          weight={isActive ? 'bold' : 'medium'}
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <TabBarScrim />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        <View style={styles.group}>{tabs.slice(0, centerIndex).map(renderTab)}</View>
        <Touchable aria-label={t('tabs.capture')} onPress={onCapture} style={styles.captureButton}>
          <Icon name="plus" size={28} color="onPrimary" />
        </Touchable>
        <View style={styles.group}>{tabs.slice(centerIndex).map(renderTab)}</View>
      </View>
    </>
  );
}
