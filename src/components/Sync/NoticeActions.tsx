import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useCopyText } from '../../hooks/useCopyText';
import { applyOwnChange, sendNoticeToInbox } from '../../redux/thunks/notices';
import { getNoticeTexts, type Notice } from '../../sync/notice';
import { useStyles } from '../../theme';
import { Button } from '../Button/Button';
import { ReviewAgainButton } from '../Sharing/ReviewAgainButton';
import { showToast } from '../Toast/showToast';
import { WrapRow } from '../WrapRow/WrapRow';
import { createStyles } from './Sync.styles';

/** The buttons that send a dropped change again, or keep its text. */
export function NoticeActions({ notice }: { notice: Notice }) {
  const { t } = useTranslation(['sync', 'common']);
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const copyText = useCopyText();
  const texts = getNoticeTexts(notice);
  const textButtonProps = { size: 'small', variant: 'tint', style: styles.noticeAction } as const;

  async function sendTextsToInbox() {
    if (await dispatch(sendNoticeToInbox(notice))) {
      showToast({ message: t('sentToInbox') });
    }
  }

  return (
    <>
      {notice.kind === 'review' && <ReviewAgainButton notice={notice} />}
      {notice.kind === 'conflict' && (
        <Button
          size="medium"
          label={t('useMine')}
          onPress={() => dispatch(applyOwnChange(notice))}
        />
      )}
      {texts.length > 0 && (
        <WrapRow gap={8}>
          <Button
            {...textButtonProps}
            icon="inbox"
            label={t('sendToInbox')}
            onPress={sendTextsToInbox}
          />
          <Button
            {...textButtonProps}
            icon="copy"
            label={t('common:actions.copy')}
            onPress={() => copyText(texts.join('\n\n'))}
          />
        </WrapRow>
      )}
    </>
  );
}
