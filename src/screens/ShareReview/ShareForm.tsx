import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '../../components/Button/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet/ConfirmSheet';
import { useDiscardGuard } from '../../components/DiscardSheet/useDiscardGuard';
import { SearchField } from '../../components/SearchField/SearchField';
import { SyncBanner } from '../../components/Sync/SyncBanner';
import { showToast } from '../../components/Toast/showToast';
import type { Task } from '../../domain/records';
import { summarizeShare } from '../../domain/sharing/summarizeShare';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRequest } from '../../hooks/useRequest';
import { selectIsOnline } from '../../redux/selectors/sync';
import { useStyles } from '../../theme';
import { CommentChoices } from './CommentChoices';
import { MemberChoices } from './MemberChoices';
import { PeopleSuggestions } from './PeopleSuggestions';
import { createStyles } from './ShareReview.styles';
import { SummaryText } from './SummaryText';
import { usePeopleInput } from './usePeopleInput';
import { useShareChoices } from './useShareChoices';

export function ShareForm({ task, noticeId }: { task: Task; noticeId: string | undefined }) {
  const { t } = useTranslation(['sharing', 'common']);
  const styles = useStyles(createStyles);
  const isOnline = useAppSelector(selectIsOnline);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const { choices, savedChoices, comments, hasChanges, changeChoices, submitChoices } =
    useShareChoices(task, noticeId);
  const { members } = choices;
  const input = usePeopleInput(members, (newMembers) => changeChoices({ members: newMembers }));
  const isSearching = input.text.trim() !== '';
  // A list with an invalid entry adds its valid addresses, which must be visible beside the error.
  const showsMembers = members.length > 0 && (!isSearching || input.errorMessage !== null);
  const showsConfirmation = !isSearching && !isKeyboardVisible;
  // A pinned summary in large text would leave no room for the choices, so it scrolls with them.
  const isLargeText = useIsLargeText();
  const discardGuard = useDiscardGuard(hasChanges || isSearching);
  const { runRequest } = useRequest();

  async function confirmChoices() {
    if (await submitChoices()) {
      discardGuard.closeWithoutAsking();
      if (!isOnline) {
        showToast({ message: t('pending.offline') });
      }
    }
  }

  const summary = (
    <SummaryText
      title={task.title}
      summary={summarizeShare(savedChoices.members, choices, comments)}
      getName={input.getName}
    />
  );
  const confirmButton = (
    <Button
      label={t('common:actions.confirm')}
      isDisabled={!hasChanges}
      onPress={() => runRequest(confirmChoices)}
    />
  );

  return (
    <>
      <SyncBanner />
      <SearchField
        label={t('people.field')}
        placeholder={t('people.field')}
        value={input.text}
        error={input.errorMessage}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={input.changeText}
        onSubmitEditing={({ nativeEvent }) => input.submitText(nativeEvent.text)}
        style={styles.field}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        {showsMembers && (
          <MemberChoices
            members={members}
            getName={input.getName}
            onChange={(newMembers) => changeChoices({ members: newMembers })}
          />
        )}
        <PeopleSuggestions input={input} isCompact={showsMembers} />
        {showsMembers && (
          <CommentChoices
            comments={comments}
            checkedIds={choices.sharedCommentIds}
            pendingIds={savedChoices.sharedCommentIds}
            onChange={(sharedCommentIds) => changeChoices({ sharedCommentIds })}
          />
        )}
        {showsConfirmation && isLargeText && (
          <>
            <View style={[styles.summary, styles.summaryContent]}>{summary}</View>
            {confirmButton}
          </>
        )}
      </ScrollView>
      {showsConfirmation && !isLargeText && (
        <View style={styles.footer}>
          <ScrollView style={styles.summary} contentContainerStyle={styles.summaryContent}>
            {summary}
          </ScrollView>
          {confirmButton}
        </View>
      )}
      <ConfirmSheet
        {...discardGuard.sheetProps}
        isDestructive
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('common:actions.discard')}
        cancelLabel={t('discard.cancel')}
      />
    </>
  );
}
