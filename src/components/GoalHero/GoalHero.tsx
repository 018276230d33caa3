import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Goal } from '../../domain/records';
import { useGoalLabels } from '../../hooks/useGoalLabels';
import { useGoalSummary } from '../../hooks/useGoalSummary';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useStyles, type TextVariant } from '../../theme';
import { GoalPlant } from '../GoalPlant/GoalPlant';
import { HeroCard } from '../HeroCard/HeroCard';
import { LinkedText } from '../LinkedText/LinkedText';
import { ProgressBar } from '../ProgressBar/ProgressBar';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { UserText } from '../UserText/UserText';
import { createStyles } from './GoalHero.styles';

const PLANT_SIZE = 140;
const NARROW_PLANT_SIZE = 104;
const SHORT_TITLE_LENGTH = 10;
const LONG_TITLE_LENGTH = 24;
const LONG_NOTE_LENGTH = 80;
const COLLAPSED_NOTE_LINE_COUNT = 3;

export interface GoalHeroProps {
  goal: Goal;
  isAnimated: boolean;
  isNoteHidden?: boolean;
}

/** A goal's title, note, progress and plant. The card turns yellow and says why when it wilts. */
export function GoalHero({ goal, isAnimated, isNoteHidden = false }: GoalHeroProps) {
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrowWindow();
  const summary = useGoalSummary(goal);
  const { progressLabel, wiltLabel } = useGoalLabels(summary);
  const isWilted = wiltLabel !== null && !goal.archived;
  const color = isWilted ? 'warning' : 'onTint';
  const isTitleAbovePlant = isNarrow && goal.title.length > LONG_TITLE_LENGTH;
  const note = isNoteHidden ? null : goal.note;
  const isNoteLong = note !== null && isLongNote(note);
  const title = (
    <UserText
      role="heading"
      variant={isTitleAbovePlant ? 'section' : getTitleVariant(goal.title)}
      weight="extraBold"
      color={color}
      maxFontSizeMultiplier={1.4}
    >
      {goal.title}
    </UserText>
  );
  return (
    <HeroCard style={[styles.card, isWilted && styles.wilted]}>
      {isTitleAbovePlant && title}
      <View style={styles.row}>
        <View style={styles.details}>
          {!isTitleAbovePlant && title}
          {note !== null && !isNoteLong && <LinkedText color={color}>{note}</LinkedText>}
          <ProgressBar progress={summary.progress} trackColor="surface" style={styles.progress} />
          <View>
            <Text variant="label" color={color}>
              {progressLabel}
            </Text>
            {isWilted && (
              <Text variant="label" color={color}>
                {wiltLabel}
              </Text>
            )}
          </View>
        </View>
        <GoalPlant
          goal={goal}
          size={isNarrow ? NARROW_PLANT_SIZE : PLANT_SIZE}
          isAnimated={isAnimated}
        />
      </View>
      {isNoteLong && <LongNote note={note} color={color} />}
    </HeroCard>
  );
}

function getTitleVariant({ length }: string): TextVariant {
  if (length <= SHORT_TITLE_LENGTH) {
    return 'title';
  }
  return length <= LONG_TITLE_LENGTH ? 'section' : 'subtitle';
}

function isLongNote(note: string): boolean {
  return note.length > LONG_NOTE_LENGTH || note.split('\n').length > COLLAPSED_NOTE_LINE_COUNT;
}

/** Takes the card's whole width, and starts collapsed. */
function LongNote({ note, color }: { note: string; color: 'warning' | 'onTint' }) {
  const { t } = useTranslation('garden');
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <LinkedText
        color={color}
        numberOfLines={isExpanded ? undefined : COLLAPSED_NOTE_LINE_COUNT}
        style={styles.longNote}
      >
        {note}
      </LinkedText>
      <Touchable
        aria-expanded={isExpanded}
        feedback="dim"
        hitSlop={13}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Text variant="label" color={color} style={styles.noteToggle}>
          {t(isExpanded ? 'detail.showLess' : 'detail.showMore')}
        </Text>
      </Touchable>
    </>
  );
}
