import { useIsFocused, useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { GoalFormSheet } from '../../components/GoalFormSheet/GoalFormSheet';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { useTabBarInset } from '../../components/TabBar/useTabBarInset';
import type { Goal } from '../../domain/records';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectActiveGoals, selectArchivedGoals } from '../../redux/selectors/goals';
import { useStyles } from '../../theme';
import { createStyles } from './Garden.styles';
import { GardenEmptyState } from './GardenEmptyState';
import { GardenHero } from './GardenHero';
import { GoalCard } from './GoalCard';

/** In points at the default text size. Below this, two columns would break a title's words. */
const MIN_TWO_COLUMN_WIDTH = 250;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1, minimumViewTime: 0 };
// Anchoring would scroll the hero card out of view when it appears above the first goal.
const SCROLL_ANCHORING = { disabled: true };

export function GoalGrid() {
  const { t } = useTranslation('garden');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { width, fontScale } = useWindowDimensions();
  const paddingBottom = useTabBarInset();
  const goals = useAppSelector(selectActiveGoals);
  const archivedCount = useAppSelector((state) => selectArchivedGoals(state).length);
  const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[]>([]);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const listRef = useRef<FlashListRef<Goal>>(null);
  useScrollToTop(listRef);

  const updateVisibleIndexes = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Goal>[] }) =>
      setVisibleIndexes(viewableItems.map(({ index }) => index)),
    [],
  );

  const header = goals.length > 0 && (
    <View style={styles.header}>
      <GardenHero />
      <SectionHeader
        title={t('yourGoals')}
        size="large"
        action={
          <Button
            label={t('form.newTitle')}
            icon="plus"
            variant="tint"
            size="small"
            onPress={() => setIsFormOpen(true)}
          />
        }
      />
    </View>
  );
  const footer = archivedCount > 0 && (
    <Button
      label={t('archived.link', { number: archivedCount })}
      icon="archive"
      variant="text"
      size="medium"
      onPress={() => navigation.navigate('ArchivedGoals')}
      style={styles.footer}
    />
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={goals}
        numColumns={width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <GoalCard goal={item} isAnimated={isFocused && visibleIndexes.includes(index)} />
        )}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={updateVisibleIndexes}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        ListHeaderComponent={header || null}
        ListEmptyComponent={<GardenEmptyState onNewGoal={() => setIsFormOpen(true)} />}
        ListFooterComponent={footer || null}
        contentContainerStyle={[styles.grid, { paddingBottom }]}
        showsVerticalScrollIndicator={false}
      />
      <GoalFormSheet
        isOpen={isFormOpen}
        onClose={() => setIsFormOpen(false)}
        onSaved={({ id }) => navigation.navigate('GoalDetail', { goalId: id })}
      />
    </>
  );
}
