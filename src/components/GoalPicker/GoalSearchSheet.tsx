import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { compareRecentActivity } from '../../domain/clarify/pickerGoals';
import { createTextMatcher } from '../../domain/inbox/createTextMatcher';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectActiveGoals } from '../../redux/selectors/goals';
import { GoalPlant } from '../GoalPlant/GoalPlant';
import { ListRow } from '../ListRow/ListRow';
import { SearchField } from '../SearchField/SearchField';
import { Sheet, type SheetStateProps } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import type { GoalChoice } from './goalChoice';

const MAX_RESULT_COUNT = 30;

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
  const { t } = useTranslation('inbox');
  const [query, setQuery] = useState('');
  const matchesQuery = createTextMatcher(query);
  const goals = useAppSelector(selectActiveGoals)
    .filter((goal) => matchesQuery(goal, goal.title))
    .sort(compareRecentActivity)
    .slice(0, MAX_RESULT_COUNT);
  return (
    <>
      <SearchField autoFocus label={t('picker.search')} value={query} onChangeText={setQuery} />
      <View>
        {goals.map((goal) => (
          <ListRow
            key={goal.id}
            title={goal.title}
            startAccessory={<GoalPlant goal={goal} size={40} />}
            hasChevron={false}
            onPress={() => onSelect({ goalId: goal.id })}
          />
        ))}
      </View>
      {goals.length === 0 && (
        <Text color="textMuted" align="center">
          {t('picker.noMatches')}
        </Text>
      )}
    </>
  );
}
