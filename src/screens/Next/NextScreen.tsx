import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { ContextSuggestionBanner } from '../../components/ContextSuggestion/ContextSuggestionBanner';
import { IconButton } from '../../components/IconButton/IconButton';
import { ReportsButton } from '../../components/ReportsButton/ReportsButton';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { SyncBanner } from '../../components/Sync/SyncBanner';
import { useTabBarInset } from '../../components/TabBar/useTabBarInset';
import { TaskRow } from '../../components/TaskRow/TaskRow';
import { getNextWeekStart } from '../../domain/dates/workingWeek';
import { DEFAULT_NEXT_FILTER } from '../../domain/next/nextFilter';
import { useServices } from '../../hooks/useServices';
import { useTabSelector } from '../../hooks/useTabSelector';
import { useToday } from '../../hooks/useToday';
import { useFormatters } from '../../i18n';
import { selectNextList } from '../../redux/selectors/next';
import type { ColorName } from '../../theme';
import { AttentionRow } from './AttentionRow';
import { buildListItems, type ListItem } from './buildListItems';
import { FilterBar } from './FilterBar';
import { LeadTask } from './LeadTask';
import { NextEmptyState } from './NextEmptyState';
import { styles } from './NextScreen.styles';
import { ReminderPrompt } from './ReminderPrompt';
import { useAttentionItems } from './useAttentionItems';
import { useNextFilter } from './useNextFilter';

const HEADER_COLORS: Record<string, ColorName> = { attention: 'warning', overdue: 'danger' };

export function NextScreen() {
  const { t } = useTranslation(['next', 'common']);
  const navigation = useNavigation();
  const { formatLongDate } = useFormatters();
  const { localization } = useServices();
  const tabBarInset = useTabBarInset();
  const today = useToday();
  const dates = useMemo(
    () => ({ today, nextWeekStart: getNextWeekStart(today, localization.getRegionCode()) }),
    [localization, today],
  );
  const [filter, updateFilter] = useNextFilter();
  const list = useTabSelector((state) => selectNextList(state, filter, dates));
  const attentionItems = useAttentionItems();
  const [isAttentionExpanded, setIsAttentionExpanded] = useState(false);
  const isOwnView = filter.view === 'mine';
  const items = useMemo(
    () => buildListItems(list, isOwnView ? attentionItems : [], isAttentionExpanded),
    [attentionItems, isAttentionExpanded, isOwnView, list],
  );

  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  function renderItem({ item }: { item: ListItem }) {
    switch (item.type) {
      case 'task':
        return <TaskRow taskId={item.key} style={styles.row} />;
      case 'lead':
        return <LeadTask taskId={item.key} />;
      case 'header':
        return (
          <SectionHeader
            title={t(`sections.${item.name}`)}
            color={HEADER_COLORS[item.name]}
            style={styles.sectionHeader}
          />
        );
      case 'attention':
        return <AttentionRow kind={item.attention.kind} id={item.attention.id} />;
      case 'attentionToggle':
        return (
          <Button
            variant="text"
            size="small"
            endIcon={isAttentionExpanded ? 'chevron-up' : 'chevron-down'}
            label={
              isAttentionExpanded
                ? t('attention.showFewer')
                : t('attention.showMore', { count: item.hiddenCount })
            }
            onPress={() => setIsAttentionExpanded(!isAttentionExpanded)}
            style={styles.attentionToggle}
          />
        );
      case 'empty':
        return <NextEmptyState filter={filter} onChange={updateFilter} />;
    }
  }

  const count = isOwnView ? list.actionableCount : list.tasks.length;
  return (
    <Screen>
      <ScreenHeader
        title={t('common:tabs.next')}
        greeting={count === 0 ? formatLongDate(today) : t(`counts.${filter.view}`, { count })}
        actions={
          <>
            <IconButton
              icon="search"
              label={t('common:actions.search')}
              onPress={() => navigation.navigate('Search')}
            />
            <ReportsButton />
          </>
        }
      />
      <SyncBanner />
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: tabBarInset }}
        ListHeaderComponent={
          <>
            <ContextSuggestionBanner
              onApply={(contextId) => updateFilter({ ...DEFAULT_NEXT_FILTER, contextId })}
            />
            <FilterBar filter={filter} onChange={updateFilter} />
            <ReminderPrompt />
          </>
        }
      />
    </Screen>
  );
}
