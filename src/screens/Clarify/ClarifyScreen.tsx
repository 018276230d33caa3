import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconButton } from '../../components/IconButton/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { ProgressBar } from '../../components/ProgressBar/ProgressBar';
import { Screen } from '../../components/Screen/Screen';
import { showToast } from '../../components/Toast/showToast';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useFiling } from '../../hooks/useFiling';
import { useRecord } from '../../hooks/useRecord';
import type { RootScreenProps } from '../../navigation/routes';
import { firstActionDrafts } from '../../redux/localValues/itemDrafts';
import type { Decision } from '../../redux/mutations/clarifications';
import { useStyles } from '../../theme';
import { ClarifyForm } from './ClarifyForm';
import { createStyles } from './ClarifyScreen.styles';
import { useClarifyQueue } from './useClarifyQueue';
import { useFormToastOptions } from './useFormToastOptions';

export function ClarifyScreen({ navigation, route }: RootScreenProps<'Clarify'>) {
  const { t } = useTranslation(['inbox', 'common']);
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isSingleItem = route.params !== undefined;
  const queue = useClarifyQueue(route.params?.itemId);
  const { currentItemId, remainingCount, totalCount, lastStep } = queue;

  /** The item of the latest decision. It stays on screen while the finished screen slides away. */
  const [decidedItemId, setDecidedItemId] = useState<string>();
  const item = useRecord('inboxItem', currentItemId ?? decidedItemId);
  const isFinished = currentItemId === undefined && decidedItemId !== undefined;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFinished && isFocused) navigation.goBack();
  }, [isFinished, isFocused, navigation]);

  const { toastOptions, setPanelHeight } = useFormToastOptions();
  const { fileItems } = useFiling(remainingCount > 1 ? toastOptions : undefined);
  const { restoreItems } = useFiling(toastOptions);
  const isSaving = useRef(false);

  async function applyDecision(itemId: string, decision: Decision, shouldShare: boolean) {
    if (isSaving.current) {
      return;
    }
    isSaving.current = true;
    setDecidedItemId(itemId);
    const filing = await fileItems([itemId], decision);
    isSaving.current = false;
    if (!filing) {
      return;
    }
    Keyboard.dismiss();
    queue.addStep({ itemId, filing });
    if (decision.outcome === 'goal')
      void dispatch(firstActionDrafts.getEntry(itemId).saveValue(null));
    const taskId = filing.clarifications[0]?.taskId;
    if (shouldShare && taskId) navigation.navigate('ShareReview', { taskId });
    else if (isSingleItem && decision.outcome === 'snoozed') navigation.goBack();
  }

  function skipItem(itemId: string) {
    setDecidedItemId(itemId);
    queue.addStep({ itemId });
    if (remainingCount > 1) {
      showToast({ message: t('clarify.skipped'), ...toastOptions });
    }
  }

  function undoLastStep() {
    if (lastStep?.filing) void restoreItems(lastStep.filing);
    else if (lastStep) queue.removeStep(lastStep);
  }

  const position = Math.min(totalCount - remainingCount + 1, totalCount);
  const hasProgress = !isSingleItem && item !== undefined;
  return (
    <Screen avoidsKeyboard>
      <NavigationHeader
        title={hasProgress ? t('clarify.progress', { position, totalCount }) : t('clarify.title')}
        onClose={navigation.goBack}
        actions={
          isKeyboardVisible ? (
            <IconButton
              icon="check"
              variant="primary"
              label={t('common:actions.done')}
              onPress={Keyboard.dismiss}
            />
          ) : (
            hasProgress && (
              <IconButton
                icon="undo-2"
                label={t('clarify.undoLast')}
                isDisabled={!lastStep}
                onPress={undoLastStep}
              />
            )
          )
        }
      />
      {hasProgress && <ProgressBar progress={position / totalCount} style={styles.progress} />}
      {item ? (
        <ClarifyForm
          item={item}
          hasNextItem={remainingCount > 1}
          isFinished={isFinished}
          onDecide={(decision, shouldShare) => applyDecision(item.id, decision, shouldShare)}
          onSkip={isSingleItem ? undefined : () => skipItem(item.id)}
          onPanelLayout={setPanelHeight}
        />
      ) : (
        <EmptyState
          icon="circle-check-big"
          title={t('clarify.goneTitle')}
          message={t('clarify.gone')}
          action={{ label: t('common:actions.back'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
