import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { choosePickerGoals } from '../../domain/clarify/pickerGoals';
import { useAppSelector } from '../../hooks/useAppStore';
import { useSheets } from '../../hooks/useSheets';
import { selectActiveGoals } from '../../redux/selectors/goals';
import { useStyles } from '../../theme';
import { Button } from '../Button/Button';
import { Icon } from '../Icon/Icon';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import type { GoalChoice } from './goalChoice';
import { createStyles, MAX_LABEL_FONT_SCALE } from './GoalPicker.styles';
import { GoalSearchSheet } from './GoalSearchSheet';
import { GoalTile } from './GoalTile';
import { NewGoalSheet } from './NewGoalSheet';

export interface GoalPickerProps {
  /** The line above the grid. Default, and while there is no goal: "Add to a goal". */
  label?: string;
  /** Highlighted and announced as a suggestion or, if it is not in the grid, a button above it. */
  proposedGoalId?: string | null;
  /** Highlighted, and announced as selected. */
  selectedGoalId?: string | null;
  /** A control at the end of the label's row. */
  accessory?: ReactNode;
  isInSheet?: boolean;
  onSelect: (choice: GoalChoice) => void;
}

/** A grid of at most seven plants, which keep their cells while it is mounted, and "New goal". */
export function GoalPicker({
  label,
  proposedGoalId,
  selectedGoalId,
  accessory,
  isInSheet = false,
  onSelect,
}: GoalPickerProps) {
  const { t } = useTranslation('inbox');
  const styles = useStyles(createStyles);
  const { openSheet, closeSheet, getSheetProps } = useSheets<'new' | 'search'>();
  const goals = useAppSelector(selectActiveGoals);
  const [pinnedIds, setPinnedIds] = useState<string[]>([]);
  const gridGoals = choosePickerGoals(goals, pinnedIds);
  if (gridGoals.some(({ id }) => !pinnedIds.includes(id))) {
    setPinnedIds(gridGoals.map(({ id }) => id));
  }
  const hasMoreGoals = goals.length > gridGoals.length;
  const overflowProposal = goals.find(
    (goal) => goal.id === proposedGoalId && !gridGoals.includes(goal),
  );

  function selectFromSheet(choice: GoalChoice) {
    closeSheet();
    onSelect(choice);
  }

  return (
    <View style={styles.picker}>
      {overflowProposal && (
        <Button
          size="small"
          variant="outline"
          icon="sprout"
          label={t('addToGoal', { goal: overflowProposal.title })}
          numberOfLines={1}
          onPress={() => onSelect({ goalId: overflowProposal.id })}
          style={styles.proposal}
        />
      )}
      <View style={[styles.header, Boolean(accessory) && styles.tallHeader]}>
        <Text
          role="heading"
          variant="label"
          color="textMuted"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={styles.label}
        >
          {label !== undefined && goals.length > 0 ? label : t('picker.label')}
        </Text>
        {hasMoreGoals && (
          <IconButton
            icon="search"
            variant="plain"
            label={t('picker.search')}
            onPress={() => openSheet('search')}
          />
        )}
        {accessory}
      </View>
      <View style={styles.grid}>
        {gridGoals.map((goal) => {
          const isProposed = goal.id === proposedGoalId;
          const isSelected = goal.id === selectedGoalId;
          return (
            <GoalTile
              key={goal.id}
              goal={goal}
              aria-label={isProposed ? t('picker.proposedGoal', { goal: goal.title }) : goal.title}
              aria-selected={isSelected}
              isHighlighted={isProposed || isSelected}
              isInSheet={isInSheet}
              onPress={() => onSelect({ goalId: goal.id })}
            />
          );
        })}
        <View style={[styles.cell, goals.length === 0 && styles.onlyCell]}>
          <Touchable onPress={() => openSheet('new')} style={[styles.tile, styles.newTile]}>
            <Icon name="plus" size={24} color="primary" />
            <Text
              variant="tag"
              color="primary"
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {t('picker.newGoal')}
            </Text>
          </Touchable>
        </View>
      </View>
      <NewGoalSheet {...getSheetProps('new')} onSelect={selectFromSheet} />
      <GoalSearchSheet {...getSheetProps('search')} onSelect={selectFromSheet} />
    </View>
  );
}
