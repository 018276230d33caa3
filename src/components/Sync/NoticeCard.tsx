import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RequestError } from '../../api/RequestError';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useCopyText } from '../../hooks/useCopyText';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { applyOwnChange, resolveNotice, sendNoticeToInbox } from '../../redux/thunks/notices';
import { getNoticeTexts, type Notice } from '../../sync/notice';
import { useStyles } from '../../theme';
import { Button } from '../Button/Button';
import { IconButton } from '../IconButton/IconButton';
import { ReviewAgainButton } from '../Sharing/ReviewAgainButton';
import { Text } from '../Text/Text';
import { showToast } from '../Toast/showToast';
import { UserText } from '../UserText/UserText';
import { WrapRow } from '../WrapRow/WrapRow';
import { ConflictingFields } from './ConflictingFields';
import { createStyles } from './Sync.styles';

export function NoticeCard({ notice }: { notice: Notice }) {
  const { t } = useTranslation(['sync', 'common']);
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const copyText = useCopyText();
  const getErrorMessage = useErrorMessage();
  const { kind, code, mutation } = notice;
  const texts = getNoticeTexts(notice);
  const conflictingEdit = kind === 'conflict' ? mutation.edit : undefined;
  const comparedValues: unknown[] = Object.values(conflictingEdit?.fields ?? {});
  const otherTexts = texts.filter((text) => !comparedValues.includes(text));

  async function sendTextsToInbox() {
    if (await dispatch(sendNoticeToInbox(notice))) {
      showToast({ message: t('sentToInbox') });
    }
  }

  return (
    <View style={styles.notice}>
      <View style={styles.noticeHeader}>
        <View style={styles.statusTexts}>
          <Text variant="label" color={kind === 'refused' ? 'danger' : 'info'}>
            {t(`notices.${kind}.title`)}
          </Text>
          {!texts.includes(mutation.subject) && (
            <UserText variant="row" numberOfLines={2}>
              {mutation.subject}
            </UserText>
          )}
          <Text variant="bodySmall" color="textMuted">
            {kind === 'refused'
              ? getErrorMessage(new RequestError('refusal', code))
              : t(`notices.${kind}.message`)}
          </Text>
        </View>
        <IconButton
          variant="plain"
          icon="x"
          label={t('common:actions.dismiss')}
          onPress={() => dispatch(resolveNotice(notice))}
          style={styles.noticeDismiss}
        />
      </View>
      {conflictingEdit && <ConflictingFields edit={conflictingEdit} />}
      {otherTexts.map((text) => (
        <View key={text} style={styles.noticeText}>
          <UserText selectable align="natural" numberOfLines={6}>
            {text}
          </UserText>
        </View>
      ))}
      {kind === 'review' && <ReviewAgainButton notice={notice} />}
      {(kind === 'conflict' || texts.length > 0) && (
        <WrapRow gap={8}>
          {kind === 'conflict' && (
            <Button
              size="small"
              label={t('useMine')}
              onPress={() => dispatch(applyOwnChange(notice))}
            />
          )}
          {texts.length > 0 && (
            <>
              <Button
                size="small"
                variant="tint"
                icon="inbox"
                label={t('sendToInbox')}
                onPress={sendTextsToInbox}
              />
              <Button
                size="small"
                variant="tint"
                icon="copy"
                label={t('common:actions.copy')}
                onPress={() => copyText(texts.join('\n\n'))}
              />
            </>
          )}
        </WrapRow>
      )}
    </View>
  );
}
