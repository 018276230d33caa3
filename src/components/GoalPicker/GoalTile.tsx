import { useWindowDimensions, View } from 'react-native';
import type { Goal } from '../../domain/records';
import { SPACING, TYPOGRAPHY, useStyles } from '../../theme';
import { GoalPlant } from '../GoalPlant/GoalPlant';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { UserText } from '../UserText/UserText';
import { COLUMN_COUNT, createStyles, MAX_LABEL_FONT_SCALE, TILE_INSET } from './GoalPicker.styles';

const MIN_REGULAR_WINDOW_HEIGHT = 700;
/** Rubik's mean advance, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;
/** Text up to the first line-break opportunity. Japanese has one after every character. */
const FIRST_WORD = /^[^\s\u3000-\u9fff-]*/;

interface GoalTileProps extends Pick<TouchableProps, 'aria-label' | 'aria-selected' | 'onPress'> {
  goal: Goal;
  isHighlighted: boolean;
  isInSheet: boolean;
}

/** One cell of the goal picker's grid. */
export function GoalTile({ goal, isHighlighted, isInSheet, ...touchableProps }: GoalTileProps) {
  const styles = useStyles(createStyles);
  const { width, height, fontScale } = useWindowDimensions();
  const labelWidth = (width - 2 * SPACING.gutter) / COLUMN_COUNT - TILE_INSET;
  const fontSize = TYPOGRAPHY.tag.fontSize * Math.min(fontScale, MAX_LABEL_FONT_SCALE);
  const firstWordLength = FIRST_WORD.exec(goal.title)?.[0].length ?? 0;
  // A word that is wider than the tile is truncated on one line instead of broken across two.
  const lineCount = firstWordLength * fontSize * CHARACTER_WIDTH_RATIO > labelWidth ? 1 : 2;
  return (
    <View style={styles.cell}>
      <Touchable
        {...touchableProps}
        style={[
          styles.tile,
          isInSheet && styles.tileInSheet,
          isHighlighted && styles.highlightedTile,
        ]}
      >
        <GoalPlant goal={goal} size={height < MIN_REGULAR_WINDOW_HEIGHT ? 40 : 56} />
        <UserText
          variant="tag"
          align="center"
          numberOfLines={lineCount}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={styles.tileLabel}
        >
          {goal.title}
        </UserText>
      </Touchable>
    </View>
  );
}
