import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationBell } from '../../components/NotificationBell/NotificationBell';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { NotificationPrompt } from '../../components/Sharing/NotificationPrompt';
import { SyncBanner } from '../../components/Sync/SyncBanner';
import { SyncedEmptyState } from '../../components/Sync/SyncedEmptyState';
import { useTabBarInset } from '../../components/TabBar/useTabBarInset';
import type { FeedEntry } from '../../domain/feed/buildFeed';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../i18n';
import { selectFeed } from '../../redux/selectors/feed';
import { styles } from './Feed.styles';
import { FeedRow } from './FeedRow';

/** FlashList would otherwise keep the visible rows still and add new comments above the screen. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 100 };

export function FeedScreen() {
  const { t } = useTranslation(['notifications', 'common']);
  const navigation = useNavigation();
  const paddingBottom = useTabBarInset();
  const entries = useAppSelector(selectFeed);
  const listRef = useRef<FlashListRef<FeedEntry>>(null);
  useScrollToTop(listRef);

  return (
    <Screen>
      <ScreenHeader
        title={t('common:tabs.feed')}
        greeting={t('feed.greeting')}
        actions={<NotificationBell />}
      />
      <SyncBanner />
      {entries.length > 0 && <NotificationPrompt isDismissible />}
      <FlashList
        ref={listRef}
        data={entries}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={renderEntry}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={{ paddingBottom }}
        ListEmptyComponent={
          <SyncedEmptyState
            icon="messages-square"
            title={t('feed.emptyTitle')}
            message={t('feed.emptyMessage')}
            action={{
              label: t('feed.emptyAction'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Next' }),
            }}
            style={styles.emptyState}
          />
        }
      />
    </Screen>
  );
}

function renderEntry({ item: { kind, key } }: { item: FeedEntry }) {
  return kind === 'day' ? <DayHeading day={key} /> : <FeedRow commentId={key} />;
}

function DayHeading({ day }: { day: string }) {
  const { formatDate } = useFormatters();
  return <SectionHeader title={formatDate(day)} style={styles.day} />;
}
