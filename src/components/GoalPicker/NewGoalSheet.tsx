import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_LIMITS } from '../../domain/limits';
import { isValidText } from '../../domain/text/isValidText';
import { useAppStore } from '../../hooks/useAppStore';
import { Button } from '../Button/Button';
import { Sheet, type SheetStateProps } from '../Sheet/Sheet';
import { TextField } from '../TextField/TextField';
import { chooseGoalByTitle, type GoalChoice } from './goalChoice';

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

  function submitTitle(submittedText: string) {
    if (isValidText(submittedText, TEXT_LIMITS.goalTitle)) {
      onSelect(chooseGoalByTitle(store.getState(), submittedText));
    }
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
