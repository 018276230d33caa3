import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getEntryId, getEntryKind, type ListEntry } from '../../domain/inbox/listEntries';
import type { EmptyStateProps } from '../EmptyState/EmptyState';
import { NavigationHeader } from '../NavigationHeader/NavigationHeader';
import { Screen } from '../Screen/Screen';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { SyncedEmptyState } from '../Sync/SyncedEmptyState';
import { styles } from './SectionedListScreen.styles';

export interface SectionedListScreenProps {
  title: string;
  entries: readonly ListEntry<string>[];
  formatSection: (section: string) => string;
  renderRow: (id: string) => ReactNode;
  /** Its action goes back. */
  emptyState: Omit<EmptyStateProps, 'action'>;
}

/** A pushed screen that holds one list of cards under section headers. */
export function SectionedListScreen({
  title,
  entries,
  formatSection,
  renderRow,
  emptyState,
}: SectionedListScreenProps) {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <Screen>
      <NavigationHeader title={title} onBack={navigation.goBack} />
      <FlashList
        data={entries}
        keyExtractor={getEntryId}
        getItemType={getEntryKind}
        contentContainerStyle={{ paddingBottom }}
        renderItem={({ item: entry }) =>
          entry.kind === 'header' ? (
            <SectionHeader title={formatSection(entry.section)} style={styles.header} />
          ) : (
            <View style={styles.row}>{renderRow(entry.id)}</View>
          )
        }
        ListEmptyComponent={
          <SyncedEmptyState
            {...emptyState}
            action={{ variant: 'tint', label: t('backToInbox'), onPress: navigation.goBack }}
            style={styles.emptyState}
          />
        }
      />
    </Screen>
  );
}
