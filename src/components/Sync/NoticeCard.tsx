import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RequestError } from '../../api/RequestError';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { resolveNotice } from '../../redux/thunks/notices';
import { getNoticeTexts, type Notice } from '../../sync/notice';
import { useStyles } from '../../theme';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { UserText } from '../UserText/UserText';
import { ConflictingFields } from './ConflictingFields';
import { NoticeActions } from './NoticeActions';
import { NoticeValue } from './NoticeValue';
import { createStyles } from './Sync.styles';

export function NoticeCard({ notice }: { notice: Notice }) {
  const { t } = useTranslation(['sync', 'common']);
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const { kind, code, mutation } = notice;
  const texts = getNoticeTexts(notice);
  const conflictingEdit = kind === 'conflict' ? mutation.edit : undefined;
  const comparedValues: unknown[] = Object.values(conflictingEdit?.fields ?? {});
  const otherTexts = texts.filter((text) => !comparedValues.includes(text));

  return (
    <View style={styles.notice}>
      <View style={styles.noticeHeader}>
        <View style={styles.statusTexts}>
          <Text
            variant="label"
            color={kind === 'refused' || kind === 'damaged' ? 'danger' : 'info'}
          >
            {t(`notices.${kind}.title`)}
          </Text>
          {mutation.subject !== '' && !texts.includes(mutation.subject) && (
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
        <NoticeValue key={text} label={t('typedText')} text={text} />
      ))}
      <NoticeActions notice={notice} />
    </View>
  );
}
