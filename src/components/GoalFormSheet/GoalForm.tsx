import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseSpecies } from '../../domain/garden/chooseSpecies';
import { isGoalTextTooLong, normalizeGoalText } from '../../domain/garden/goalText';
import { TEXT_LIMITS } from '../../domain/limits';
import type { Goal } from '../../domain/records';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSubmit } from '../../hooks/useSubmit';
import { selectActiveGoals } from '../../redux/selectors/goals';
import { saveGoal } from '../../redux/thunks/goals';
import { Button } from '../Button/Button';
import { TextField } from '../TextField/TextField';
import { SpeciesPicker } from './SpeciesPicker';

export interface GoalFormProps {
  /** The goal to edit. Without it, the form creates one. */
  goal?: Goal;
  onDirtyChange: (isDirty: boolean) => void;
  /** Receives the goal with its new values, after the write is stored in the outbox. */
  onSaved: (goal: Goal) => void;
}

export function GoalForm({ goal, onDirtyChange, onSaved }: GoalFormProps) {
  const { t } = useTranslation(['garden', 'common']);
  const dispatch = useAppDispatch();
  // The placeholder of a single-line field cannot wrap.
  const isLargeText = useIsLargeText();
  const defaultSpecies = useAppSelector((state) => chooseSpecies(selectActiveGoals(state)));
  // Changes are computed against the goal as opened, so untouched fields keep concurrent edits.
  const [initialGoal] = useState(goal);
  const [title, setTitle] = useState(goal?.title ?? '');
  const [note, setNote] = useState(goal?.note ?? '');
  const [species, setSpecies] = useState(goal?.species ?? defaultSpecies);
  const [isTitleMissing, setIsTitleMissing] = useState(false);
  const submit = useSubmit(onSaved);
  const isDirty = title !== (initialGoal?.title ?? '') || note !== (initialGoal?.note ?? '');
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  async function submitForm(submittedTitle: string) {
    const text = normalizeGoalText(submittedTitle, note);
    setIsTitleMissing(text.title === '');
    if (text.title !== '' && !isGoalTextTooLong(submittedTitle, note)) {
      await submit(() => dispatch(saveGoal({ ...text, species }, initialGoal)));
    }
  }

  return (
    <>
      <TextField
        label={t('form.title')}
        placeholder={isLargeText ? undefined : t('form.titlePlaceholder')}
        value={title}
        limit={TEXT_LIMITS.goalTitle}
        error={isTitleMissing ? t('form.titleRequired') : null}
        autoFocus={!goal}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={(text) => {
          setTitle(text);
          setIsTitleMissing(false);
        }}
        onSubmitEditing={({ nativeEvent }) => void submitForm(nativeEvent.text)}
      />
      <TextField
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        value={note}
        limit={TEXT_LIMITS.goalNote}
        multiline
        onChangeText={setNote}
      />
      <SpeciesPicker value={species} onChange={setSpecies} />
      <Button
        label={t(goal ? 'common:actions.save' : 'form.create')}
        isDisabled={isGoalTextTooLong(title, note)}
        onPress={() => void submitForm(title)}
      />
    </>
  );
}
