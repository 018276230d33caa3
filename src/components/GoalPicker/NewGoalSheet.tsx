import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_LIMITS } from '../../domain/limits';
import { foldText } from '../../domain/text/foldText';
import { isValidText } from '../../domain/text/isValidText';
import { toSingleLine } from '../../domain/text/toSingleLine';
import { useAppStore } from '../../hooks/useAppStore';
import { buildGoal } from '../../redux/mutations/goals';
import { selectActiveGoals } from '../../redux/selectors/goals';
import { Button } from '../Button/Button';
import { Sheet, type SheetStateProps } from '../Sheet/Sheet';
import { TextField } from '../TextField/TextField';
import type { GoalChoice } from './goalChoice';

interface NewGoalSheetProps extends SheetStateProps {
  onSelect: (choice: GoalChoice) => void;
}

/** Asks for a new goal's title, which is still there when the sheet is closed and opened again. */
export function NewGoalSheet({ onSelect, ...sheetProps }: NewGoalSheetProps) {
  const { t } = useTranslation('inbox');
  const [draftTitle, setDraftTitle] = useState('');
  return (
    <Sheet {...sheetProps} title={t('picker.newGoal')}>
      <NewGoalForm
        initialTitle={draftTitle}
        onChangeTitle={setDraftTitle}
        onSelect={(choice) => {
          setDraftTitle('');
          onSelect(choice);
        }}
      />
    </Sheet>
  );
}

interface NewGoalFormProps extends Pick<NewGoalSheetProps, 'onSelect'> {
  initialTitle: string;
  onChangeTitle: (title: string) => void;
}

function NewGoalForm({ initialTitle, onChangeTitle, onSelect }: NewGoalFormProps) {
  const { t } = useTranslation('inbox');
  const store = useAppStore();
  const [text, setText] = useState(initialTitle);

  /** The title of an active goal selects that goal instead of creating a duplicate. */
  function submitTitle(submittedText: string) {
    if (!isValidText(submittedText, TEXT_LIMITS.goalTitle)) {
      return;
    }
    const title = toSingleLine(submittedText);
    const state = store.getState();
    const goal = selectActiveGoals(state).find(
      (entry) => foldText(entry.title) === foldText(title),
    );
    const newGoal = buildGoal(state, { title });
    onSelect(goal ? { goalId: goal.id } : { goalId: newGoal.id, newGoal });
  }

  return (
    <>
      <TextField
        autoFocus
        icon="sprout"
        label={t('picker.goalName')}
        isLabelHidden
        placeholder={t('picker.goalName')}
        limit={TEXT_LIMITS.goalTitle}
        returnKeyType="done"
        submitBehavior="submit"
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          onChangeTitle(newText);
        }}
        onSubmitEditing={({ nativeEvent }) => submitTitle(nativeEvent.text)}
      />
      <Button
        label={t('picker.create')}
        isDisabled={!isValidText(text, TEXT_LIMITS.goalTitle)}
        onPress={() => submitTitle(text)}
      />
    </>
  );
}
