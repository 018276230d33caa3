import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { CheckboxIndicator } from '../../components/Checkbox/CheckboxIndicator';
import { InboxItemSummary } from '../../components/InboxItemSummary/InboxItemSummary';
import { Touchable } from '../../components/Touchable/Touchable';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRecord } from '../../hooks/useRecord';
import { selectProposedGoalId } from '../../redux/selectors/inbox';
import { selectRecord } from '../../redux/selectors/records';
import { useStyles } from '../../theme';
import { CHECKBOX_SIZE, createStyles } from './InboxScreen.styles';
import { FILING_ACTIONS, type RowAction } from './rowActions';
import { SwipeRow } from './SwipeRow';
import type { RowPosition } from './useRowSwipe';

const ACCESSIBILITY_ACTIONS = [...FILING_ACTIONS, 'edit', 'select'] as const;

interface InboxRowProps {
  itemId: string;
  position: RowPosition;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onAction: (itemId: string, action: RowAction) => void;
  onAcceptProposal: (itemId: string, goalId: string) => void;
}

export const InboxRow = memo(function InboxRow({
  itemId,
  position,
  isSelected,
  onAction,
  onAcceptProposal,
}: InboxRowProps) {
  const { t } = useTranslation('inbox');
  const styles = useStyles(createStyles);
  const item = useRecord('inboxItem', itemId);
  const goalId = useAppSelector((state) => item && selectProposedGoalId(state, item));
  // The title alone, because filing any item changes its goal's `lastActivityAt`.
  const goalTitle = useAppSelector((state) => selectRecord(state, 'goal', goalId)?.title);
  if (!item) {
    return null;
  }
  const isSelecting = isSelected !== undefined;
  const pressAction = isSelecting ? 'select' : position === 'open' ? 'hideActions' : 'open';

  return (
    <View style={styles.row}>
      <SwipeRow
        itemId={itemId}
        position={position}
        isEnabled={!isSelecting}
        onAction={(action) => onAction(itemId, action)}
      >
        <Card isSelected={isSelected} style={styles.card}>
          <Touchable
            role={isSelecting ? 'checkbox' : 'button'}
            aria-checked={isSelected}
            accessibilityActions={
              isSelecting
                ? undefined
                : ACCESSIBILITY_ACTIONS.map((name) => ({ name, label: t(`actionLabels.${name}`) }))
            }
            onAccessibilityAction={({ nativeEvent }) => {
              const action = ACCESSIBILITY_ACTIONS.find((name) => name === nativeEvent.actionName);
              if (action) onAction(itemId, action);
            }}
            feedback="dim"
            onPress={() => onAction(itemId, pressAction)}
            onLongPress={() => onAction(itemId, 'select')}
            style={styles.cardContent}
          >
            {isSelecting && <CheckboxIndicator isChecked={isSelected} size={CHECKBOX_SIZE} />}
            <InboxItemSummary item={item} />
          </Touchable>
          {goalId && (
            <View style={[styles.proposal, isSelecting && styles.indentedProposal]}>
              <Button
                size="small"
                variant="outline"
                icon="sprout"
                label={t('addToGoal', { goal: goalTitle })}
                numberOfLines={1}
                isDisabled={isSelecting}
                onPress={() => onAcceptProposal(itemId, goalId)}
                style={styles.proposalButton}
              />
            </View>
          )}
        </Card>
      </SwipeRow>
    </View>
  );
});
