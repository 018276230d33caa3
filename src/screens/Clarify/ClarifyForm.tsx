import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button/Button';
import { GoalPicker } from '../../components/GoalPicker/GoalPicker';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { TextField } from '../../components/TextField/TextField';
import { showToast } from '../../components/Toast/showToast';
import { readItemFields, type ItemFields } from '../../domain/clarify/itemFields';
import { getItemCapture } from '../../domain/inbox/inboxItem';
import { TEXT_LIMITS } from '../../domain/limits';
import type { InboxItem } from '../../domain/records';
import { countCodePoints } from '../../domain/text/countCodePoints';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLocalValue } from '../../hooks/useLocalValue';
import { firstActionDrafts, itemFieldDrafts } from '../../redux/localValues/itemDrafts';
import type { Decision } from '../../redux/mutations/clarifications';
import { selectProposedGoalId } from '../../redux/selectors/inbox';
import { saveItemDraft, selectDraftedText } from '../../redux/thunks/itemDrafts';
import { SPACING, useStyles } from '../../theme';
import { AttributeChips } from './AttributeChips';
import { ClarifyFooter } from './ClarifyFooter';
import { createStyles } from './ClarifyScreen.styles';
import { ItemCard } from './ItemCard';
import { NoteTargetList } from './NoteTargetList';
import { useFormOverflow } from './useFormOverflow';
import { useTapGuard } from './useTapGuard';

const MODES = ['task', 'goal', 'comment'] as const;

interface ClarifyFormProps {
  item: InboxItem;
  hasNextItem: boolean;
  isFinished: boolean;
  onDecide: (decision: Decision, shouldShare: boolean) => void;
  onSkip: (() => void) | undefined;
  onPanelLayout: (height: number) => void;
}

/** Stays mounted from item to item, so that the goal picker keeps its goals and its position. */
export function ClarifyForm({ item, hasNextItem, isFinished, ...callbacks }: ClarifyFormProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isInert = useTapGuard(item.id) || isFinished;
  const { isOverflowing, scrollViewProps } = useFormOverflow();
  const proposedGoalId = useAppSelector((state) => selectProposedGoalId(state, item));

  const [draft, setDraft] = useLocalValue(itemFieldDrafts.getEntry(item.id));
  const [firstAction, setFirstAction] = useLocalValue(firstActionDrafts.getEntry(item.id));
  const fields = draft ?? readItemFields(item);
  const updateFields = (changes: Partial<ItemFields>) => setDraft({ ...fields, ...changes });
  const drafted = useAppSelector(
    (state) => selectDraftedText(state, item),
    (first, second) => first.text === second.text,
  );
  useEffect(() => () => void dispatch(saveItemDraft(item.id)), [dispatch, item.id]);

  const [previousItemId, setPreviousItemId] = useState(item.id);
  const [mode, setMode] = useState<(typeof MODES)[number]>('task');
  const [shouldShare, setShouldShare] = useState(false);
  if (previousItemId !== item.id) {
    setPreviousItemId(item.id);
    setMode('task');
    setShouldShare(false);
  }

  // A screen reader's focus stays on the picker, so the next item is read out.
  const { title } = getItemCapture(item);
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibilityWithOptions(title, { queue: true });
  }, [item.id, title]);

  function submitDecision(decision: Decision) {
    const excessCount = countCodePoints(drafted.text) - TEXT_LIMITS.inboxItemText;
    if (excessCount > 0) {
      showToast({ message: t('common:field.tooLong', { count: excessCount }), position: 'top' });
    } else if (!isInert) {
      callbacks.onDecide(decision, shouldShare && decision.outcome === 'task');
    }
  }

  return (
    <View style={[styles.body, isInert && styles.inert]}>
      <ScrollView
        ref={scrollRef}
        {...scrollViewProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.form}
      >
        <ItemCard
          key={item.id}
          item={item}
          fields={fields}
          drafted={drafted}
          hasNextItem={hasNextItem}
          onChange={updateFields}
        />
        <SegmentedControl
          label={t('clarify.modeLabel')}
          options={MODES.map((value) => ({ value, label: t(`clarify.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        {mode === 'goal' && (
          <TextField
            label={t('clarify.firstAction')}
            placeholder={t('clarify.firstActionPlaceholder')}
            limit={TEXT_LIMITS.taskTitle}
            returnKeyType="done"
            value={firstAction}
            onChangeText={setFirstAction}
          />
        )}
        {mode === 'comment' ? (
          <NoteTargetList onSelect={(task) => submitDecision({ outcome: 'comment', task })} />
        ) : (
          <AttributeChips
            fields={fields}
            onChange={updateFields}
            shouldShare={shouldShare}
            onShareChange={mode === 'task' ? setShouldShare : undefined}
          />
        )}
      </ScrollView>
      <View
        onLayout={({ nativeEvent: { layout } }) => {
          if (mode === 'task' && layout.height > 0) callbacks.onPanelLayout(layout.height);
        }}
        style={[
          styles.panel,
          { paddingBottom },
          isOverflowing && styles.raisedPanel,
          isKeyboardVisible && styles.hidden,
        ]}
      >
        <View aria-hidden={mode !== 'task'} style={mode !== 'task' && styles.hidden}>
          <GoalPicker
            label={t('clarify.pickerLabel')}
            proposedGoalId={proposedGoalId}
            accessory={
              <Button
                size="small"
                variant="secondary"
                icon="circle-check-big"
                label={t('clarify.noGoal')}
                onPress={() => submitDecision({ outcome: 'task', goalId: null })}
              />
            }
            onSelect={(choice) => submitDecision({ outcome: 'task', ...choice })}
          />
        </View>
        {mode === 'goal' && (
          <Button
            icon="sprout"
            label={t('makeGoal')}
            isDisabled={countCodePoints(firstAction) > TEXT_LIMITS.taskTitle}
            onPress={() => submitDecision({ outcome: 'goal', firstAction })}
          />
        )}
        <ClarifyFooter
          item={{ ...item, ...drafted }}
          onDecide={submitDecision}
          onSkip={callbacks.onSkip}
        />
      </View>
    </View>
  );
}
