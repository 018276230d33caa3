import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { compareRecentActivity } from '../../domain/clarify/pickerGoals';
import { createTextMatcher } from '../../domain/inbox/createTextMatcher';
import { TEXT_LIMITS } from '../../domain/limits';
import { isValidText } from '../../domain/text/isValidText';
import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { selectActiveGoals } from '../../redux/selectors/goals';
import { GoalPlant } from '../GoalPlant/GoalPlant';
import { ListRow } from '../ListRow/ListRow';
import { SearchField } from '../SearchField/SearchField';
import { Sheet, type SheetStateProps } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import { chooseGoalByTitle, type GoalChoice } from './goalChoice';

const MAX_RESULT_COUNT = 50;

interface GoalSearchSheetProps extends SheetStateProps {
  onSelect: (choice: GoalChoice) => void;
}

export function GoalSearchSheet({ onSelect, ...sheetProps }: GoalSearchSheetProps) {
  const { t } = useTranslation('inbox');
  return (
    <Sheet {...sheetProps} title={t('picker.allGoals')}>
      <GoalSearch onSelect={onSelect} />
    </Sheet>
  );
}

function GoalSearch({ onSelect }: Pick<GoalSearchSheetProps, 'onSelect'>) {
  const { t } = useTranslation(['inbox', 'capture']);
  const store = useAppStore();
  const [query, setQuery] = useState('');
  const matchesQuery = createTextMatcher(query);
  const goals = useAppSelector(selectActiveGoals)
    .filter((goal) => matchesQuery(goal, goal.title))
    .sort(compareRecentActivity);
  const canCreateGoal = goals.length === 0 && isValidText(query, TEXT_LIMITS.goalTitle);
  return (
    <>
      <SearchField autoFocus label={t('picker.search')} value={query} onChangeText={setQuery} />
      <View>
        {goals.slice(0, MAX_RESULT_COUNT).map((goal) => (
          <ListRow
            key={goal.id}
            title={goal.title}
            startAccessory={<GoalPlant goal={goal} size={40} />}
            hasChevron={false}
            onPress={() => onSelect({ goalId: goal.id })}
          />
        ))}
        {canCreateGoal && (
          <ListRow
            icon="plus"
            title={t('capture:create.goal', { name: query.trim() })}
            hasChevron={false}
            onPress={() => onSelect(chooseGoalByTitle(store.getState(), query))}
          />
        )}
      </View>
      {goals.length === 0 && !canCreateGoal && (
        <Text color="textMuted" align="center">
          {t('picker.noMatches')}
        </Text>
      )}
      {goals.length > MAX_RESULT_COUNT && (
        <Text color="textMuted" align="center">
          {t('picker.moreGoals')}
        </Text>
      )}
    </>
  );
}
