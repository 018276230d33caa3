import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { TabBar, type Tab } from '../components/TabBar/TabBar';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useToday } from '../hooks/useToday';
import { selectInboxItems } from '../redux/selectors/inbox';
import { sheetOpened } from '../redux/slices/shellSlice';
import type { TabRoutes } from './routes';

export function AppTabBar({ state, navigation, descriptors }: BottomTabBarProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const inboxCount = useAppSelector((rootState) => selectInboxItems(rootState, today).length);
  const tabsByRoute: Record<keyof TabRoutes, Omit<Tab, 'key'>> = {
    Garden: { label: t('tabs.garden'), icon: 'sprout' },
    Inbox: { label: t('tabs.inbox'), icon: 'inbox', badgeCount: inboxCount },
    Next: { label: t('tabs.next'), icon: 'circle-check-big' },
    Feed: { label: t('tabs.feed'), icon: 'messages-square' },
  };

  function selectTab(routeKey: string) {
    // Lists scroll to the top on this event.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    const route = state.routes.find(({ key }) => key === routeKey);
    if (route) {
      navigation.navigate(route.name, route.params);
    }
  }

  const activeKey = state.routes[state.index]?.key ?? '';
  // A screen hides the bar in React Navigation's usual way, with `tabBarStyle`.
  const barStyle = descriptors[activeKey]?.options.tabBarStyle;
  if (barStyle && 'display' in barStyle && barStyle.display === 'none') {
    return null;
  }

  return (
    <TabBar
      tabs={state.routes.map(({ key, name }) => ({ key, ...tabsByRoute[name as keyof TabRoutes] }))}
      activeKey={activeKey}
      onSelect={selectTab}
      onCapture={() => dispatch(sheetOpened('capture'))}
    />
  );
}
