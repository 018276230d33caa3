import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import type { IconName } from '../../components/Icon/Icon';
import { IconTile } from '../../components/IconTile/IconTile';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { UserText } from '../../components/UserText/UserText';
import { getItemCapture } from '../../domain/inbox/inboxItem';
import { summarizeCapture } from '../../domain/inbox/summarizeCapture';
import type { Clarification } from '../../domain/records';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFiling } from '../../hooks/useFiling';
import { useRecord } from '../../hooks/useRecord';
import { selectCanUndo } from '../../redux/selectors/clarifications';
import type { Tone } from '../../theme';
import { styles } from './ClarificationRow.styles';

const OUTCOME_ICONS: Record<Clarification['outcome'], { icon: IconName; tone: Tone }> = {
  task: { icon: 'circle-check-big', tone: 'tint' },
  goal: { icon: 'sprout', tone: 'tint' },
  comment: { icon: 'sticky-note', tone: 'info' },
  completed: { icon: 'check', tone: 'neutral' },
  snoozed: { icon: 'clock', tone: 'warning' },
  deleted: { icon: 'trash-2', tone: 'danger' },
};

/** The button wraps to its own line when it would leave the summary less, at a font scale of 1. */
const MIN_SUMMARY_WIDTH = 160;

/** What became of an item, with "Put back" or, once the result has changed, a link to it. */
export const ClarificationRow = memo(function ClarificationRow(props: { clarificationId: string }) {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const { restoreItems } = useFiling();
  const summaryStyle = [
    styles.summary,
    { flexBasis: MIN_SUMMARY_WIDTH * useWindowDimensions().fontScale },
  ];
  const clarification = useRecord('clarification', props.clarificationId);
  const item = useRecord('inboxItem', clarification?.inboxItemId);
  const task = useRecord('task', clarification?.taskId);
  const goal = useRecord(
    'goal',
    clarification?.outcome === 'goal' ? clarification.goalId : task?.goalId,
  );
  const canUndo = useAppSelector((state) => clarification && selectCanUndo(state, clarification));
  if (!clarification || !item) {
    return null;
  }
  const { outcome } = clarification;
  const { title } = summarizeCapture(getItemCapture(item));

  function describeResult() {
    if (outcome === 'task' && goal) return t('recent.taskInGoal', { goal: goal.title });
    if (outcome === 'comment' && task) return t('recent.commentOnTask', { task: task.title });
    return t(`recent.outcomes.${outcome}`);
  }

  function openResult() {
    if (outcome === 'goal' && goal) navigation.navigate('GoalDetail', { goalId: goal.id });
    else if (task) navigation.navigate('TaskDetail', { taskId: task.id });
  }

  const summary = (
    <>
      <IconTile {...OUTCOME_ICONS[outcome]} />
      <View style={styles.texts}>
        <UserText variant="row" numberOfLines={2}>
          {title}
        </UserText>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {canUndo ? describeResult() : t('recent.changed', { result: describeResult() })}
        </Text>
      </View>
    </>
  );
  return (
    <Card style={styles.card}>
      {(task ?? goal) ? (
        <Touchable feedback="dim" onPress={openResult} style={summaryStyle}>
          {summary}
        </Touchable>
      ) : (
        <View accessible style={summaryStyle}>
          {summary}
        </View>
      )}
      {canUndo ? (
        <Button
          size="small"
          variant="tint"
          label={t('recent.putBack')}
          accessibilityLabel={t('recent.putBackNamed', { title })}
          onPress={() => restoreItems({ items: [], clarifications: [clarification] })}
        />
      ) : (
        <Button
          size="small"
          variant="secondary"
          endIcon="chevron-right"
          label={t('recent.open')}
          accessibilityLabel={t('recent.openNamed', { title })}
          onPress={openResult}
        />
      )}
    </Card>
  );
});
