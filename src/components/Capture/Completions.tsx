import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
// Unlike React Native's, this ScrollView scrolls inside a sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';
import type { Completion } from '../../domain/capture/completion';
import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { buildContext, buildCreateContextMutation } from '../../redux/mutations/contexts';
import { buildCreateGoalMutation, buildGoal } from '../../redux/mutations/goals';
import { selectContexts } from '../../redux/selectors/contexts';
import { enqueueMutations } from '../../redux/thunks/outbox';
import { useStyles } from '../../theme';
import { Chip } from '../Chip/Chip';
import { createStyles } from './Capture.styles';
import { getTokenIcon } from './getTokenIcon';

const MAX_MATCH_COUNT = 12;
/** At a font scale of 1. */
const MAX_CHIP_WIDTH = 280;

interface CompletionsProps {
  completion: Completion;
  onSelect: (name: string) => void;
}

/** The names that complete the `#`, `@` or `!` at the cursor, and the offer to create a new one. */
export function Completions({
  completion: { kind, matches, newName },
  onSelect,
}: CompletionsProps) {
  const { t } = useTranslation('capture');
  const styles = useStyles(createStyles);
  const store = useAppStore();
  const contexts = useAppSelector(selectContexts);
  const chipStyle = { maxWidth: MAX_CHIP_WIDTH * useWindowDimensions().fontScale };

  function createRecord(name: string) {
    const mutation =
      kind === 'goal'
        ? buildCreateGoalMutation(buildGoal(store.getState(), { title: name }))
        : buildCreateContextMutation(buildContext({ name }));
    void store.dispatch(enqueueMutations([mutation]));
    onSelect(name);
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.completionScroll}
      contentContainerStyle={styles.completions}
    >
      {matches.slice(0, MAX_MATCH_COUNT).map(({ value, name }) => (
        <Chip
          key={value}
          icon={getTokenIcon({ kind, value }, contexts)}
          label={name}
          onPress={() => onSelect(name)}
          style={chipStyle}
        />
      ))}
      {newName !== null && kind !== 'urgency' && (
        <Chip
          icon="plus"
          label={t(`create.${kind}`, { name: newName })}
          onPress={() => createRecord(newName)}
          style={chipStyle}
        />
      )}
    </ScrollView>
  );
}
