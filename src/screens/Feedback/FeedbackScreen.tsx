import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Plant } from '../../components/Plant/Plant';
import { SettingsLayout } from '../../components/SettingsLayout/SettingsLayout';
import { Text } from '../../components/Text/Text';
import { TextField } from '../../components/TextField/TextField';
import { showToast } from '../../components/Toast/showToast';
import { TEXT_LIMITS } from '../../domain/limits';
import { isValidText } from '../../domain/text/isValidText';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useLocalValue } from '../../hooks/useLocalValue';
import type { RootScreenProps } from '../../navigation/routes';
import { feedbackDraft } from '../../redux/localValues/account';
import { buildCreateFeedbackMutation } from '../../redux/mutations/feedback';
import { selectIsOnline } from '../../redux/selectors/sync';
import { submitDraft } from '../../redux/thunks/outbox';
import { styles } from './Feedback.styles';

export function FeedbackScreen({ navigation }: RootScreenProps<'Feedback'>) {
  const { t } = useTranslation(['settings', 'common']);
  const store = useAppStore();
  const isNarrow = useIsNarrowWindow();
  const [draft, saveDraft] = useLocalValue(feedbackDraft);

  async function sendFeedback() {
    // The store has the last keystroke, and is already empty on a second tap.
    const { text } = feedbackDraft.selectValue(store.getState());
    if (
      isValidText(text, TEXT_LIMITS.feedbackText) &&
      (await store.dispatch(submitDraft(feedbackDraft, [buildCreateFeedbackMutation(text.trim())])))
    ) {
      showToast({
        message: t(selectIsOnline(store.getState()) ? 'feedback.sent' : 'feedback.queued'),
      });
      navigation.goBack();
    }
  }

  return (
    <SettingsLayout title={t('feedback.title')}>
      <View style={styles.introduction}>
        <View style={styles.titles}>
          <Text variant="section">{t('feedback.heading')}</Text>
          <Text color="textMuted">{t('feedback.message')}</Text>
        </View>
        {!isNarrow && <Plant species="tulip" stage={4} size={104} />}
      </View>
      <TextField
        multiline
        label={t('feedback.label')}
        value={draft.text}
        limit={TEXT_LIMITS.feedbackText}
        inputStyle={styles.input}
        onChangeText={(text) => saveDraft({ text })}
      />
      <Text variant="caption" color="textMuted">
        {t('feedback.footer')}
      </Text>
      <Button
        label={t('common:actions.send')}
        isDisabled={!isValidText(draft.text, TEXT_LIMITS.feedbackText)}
        onPress={sendFeedback}
      />
    </SettingsLayout>
  );
}
