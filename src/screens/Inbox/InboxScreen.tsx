import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LayoutAnimation, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Button } from '../../components/Button/Button';
import { QuickAddField } from '../../components/Capture/QuickAddField';
import { Screen } from '../../components/Screen/Screen';
import { SearchField } from '../../components/SearchField/SearchField';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { SyncBanner } from '../../components/Sync/SyncBanner';
import { useTabBarInset } from '../../components/TabBar/useTabBarInset';
import { buildInboxEntries, type InboxSection } from '../../domain/inbox/inboxSections';
import { getEntryId, getEntryKind, type ListEntry } from '../../domain/inbox/listEntries';
import { useAppSelector } from '../../hooks/useAppStore';
import { useBackButton } from '../../hooks/useBackButton';
import { useToday } from '../../hooks/useToday';
import type { TabRoutes } from '../../navigation/routes';
import { selectInboxItems, selectUnclarifiedItems } from '../../redux/selectors/inbox';
import { selectHasPulled } from '../../redux/selectors/sync';
import { useStyles } from '../../theme';
import { InboxEmptyState } from './InboxEmptyState';
import { InboxHeader } from './InboxHeader';
import { InboxRow } from './InboxRow';
import { createStyles } from './InboxScreen.styles';
import { InboxSheets } from './InboxSheets';
import { LaterButton } from './LaterButton';
import { SelectionBar } from './SelectionBar';
import { SelectionHeader } from './SelectionHeader';
import { useCelebration } from './useCelebration';
import { useInboxActions } from './useInboxActions';
import { SLIDE_DURATION_MS } from './useRowSwipe';

const GAP_ANIMATION = { duration: SLIDE_DURATION_MS, update: { type: 'easeOut' } } as const;
/** By default the list anchors its first visible row, which would hide a new capture above it. */
const CONTENT_POSITION = { disabled: true };

export function InboxScreen({ navigation }: BottomTabScreenProps<TabRoutes, 'Inbox'>) {
  const { t } = useTranslation(['inbox', 'common']);
  const styles = useStyles(createStyles);
  const paddingBottom = useTabBarInset();
  const today = useToday();
  const isFocused = useIsFocused();
  const isLoaded = useAppSelector(selectHasPulled);
  const unclarifiedItems = useAppSelector(selectUnclarifiedItems);
  const itemCount = useAppSelector((state) => selectInboxItems(state, today).length);
  const laterCount = unclarifiedItems.length - itemCount;
  const isCelebrating = useCelebration(itemCount, isFocused);

  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const isQuickAddRequested = useAppSelector((state) => state.shell.isQuickAddRequested);
  if (isQuickAddRequested && query !== null) {
    setQuery(null);
  }
  const entries = useMemo(
    () => buildInboxEntries(unclarifiedItems, query ?? '', today),
    [query, today, unclarifiedItems],
  );
  const rowIds = entries.filter(({ kind }) => kind === 'row').map(getEntryId);

  const listRef = useRef<FlashListRef<ListEntry<InboxSection>>>(null);
  useScrollToTop(listRef);
  const isMotionReduced = useReducedMotion();
  const animateGap = useCallback(() => {
    if (!isMotionReduced) {
      listRef.current?.prepareForLayoutAnimationRender();
      LayoutAnimation.configureNext(GAP_ANIMATION);
    }
  }, [isMotionReduced]);
  const { actions, openSheet, getRowPosition, ...selection } = useInboxActions(animateGap);

  // Oldest first, the order in which they are filed. Another device may have clarified some.
  const selectedIdSet = new Set(selection.selectedIds);
  const selectedIds = rowIds.filter((id) => selectedIdSet.has(id)).reverse();
  const isSelecting = selectedIds.length > 0;
  useEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: isSelecting ? 'none' : 'flex' } });
  }, [isSelecting, navigation]);

  const { clearSelection, closeRow } = actions;
  useEffect(() => navigation.addListener('blur', closeRow), [closeRow, navigation]);
  const closeSearch = useCallback(() => setQuery(null), []);
  const leaveMode = isSelecting ? clearSelection : query !== null ? closeSearch : undefined;
  useBackButton(isFocused ? leaveMode : undefined);

  return (
    <Screen>
      {isSelecting ? (
        <SelectionHeader
          selectedCount={selectedIds.length}
          onSelectAll={() => actions.setSelectedIds(rowIds)}
          onClear={clearSelection}
        />
      ) : (
        <InboxHeader
          itemCount={itemCount}
          laterCount={laterCount}
          isLoaded={isLoaded}
          onSearch={() => setQuery(query ?? '')}
        />
      )}
      <SyncBanner />
      {query === null ? (
        <View style={styles.field}>
          <QuickAddField onAdded={() => listRef.current?.scrollToOffset({ offset: 0 })} />
        </View>
      ) : (
        <View style={[styles.field, styles.searchBar]}>
          <SearchField
            autoFocus
            label={t('search.label')}
            value={query}
            onChangeText={setQuery}
            style={styles.searchField}
          />
          <Button
            variant="text"
            size="medium"
            label={t('common:actions.cancel')}
            onPress={closeSearch}
          />
        </View>
      )}
      <FlashList
        ref={listRef}
        data={entries}
        keyExtractor={getEntryId}
        getItemType={getEntryKind}
        maintainVisibleContentPosition={CONTENT_POSITION}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={closeRow}
        contentContainerStyle={{ paddingBottom }}
        renderItem={({ item: entry }) =>
          entry.kind === 'header' ? (
            <SectionHeader title={t(`sections.${entry.section}`)} style={styles.sectionHeader} />
          ) : (
            <InboxRow
              itemId={entry.id}
              position={getRowPosition(entry.id)}
              isSelected={isSelecting ? selectedIdSet.has(entry.id) : undefined}
              onAction={actions.runRowAction}
              onAcceptProposal={actions.acceptProposal}
            />
          )
        }
        ListEmptyComponent={
          <InboxEmptyState
            isLoaded={isLoaded}
            isSearching={Boolean(query?.trim())}
            isCelebrating={isCelebrating}
          />
        }
        ListFooterComponent={
          query === null && laterCount > 0 ? <LaterButton count={laterCount} /> : null
        }
      />
      {isSelecting && (
        <SelectionBar onAction={(action) => actions.runFilingAction(selectedIds, action)} />
      )}
      {openSheet && <InboxSheets openSheet={openSheet} actions={actions} />}
    </Screen>
  );
}
