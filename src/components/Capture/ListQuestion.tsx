import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_PASTED_LINES } from '../../domain/capture/splitPastedList';
import { getDraftStatus, joinDraft, splitList } from '../../domain/captureDraft/captureDraft';
import { TEXT_LIMITS } from '../../domain/limits';
import { useStyles } from '../../theme';
import { Banner } from '../Banner/Banner';
import { Button } from '../Button/Button';
import { LengthCounter } from '../LengthCounter/LengthCounter';
import { Text } from '../Text/Text';
import { createStyles } from './Capture.styles';
import { useAnnouncement } from './useAnnouncement';
import type { CaptureEditor } from './useCaptureEditor';

/** Asks what a pasted list becomes, or says that it has too many lines. */
export function ListQuestion({ editor }: { editor: CaptureEditor }) {
  const { t } = useTranslation('capture');
  const styles = useStyles(createStyles);
  const items = splitList(editor.draft);
  const tooLongItem = items.find((item) => getDraftStatus(item) === 'tooLong');
  const isRefused = editor.status === 'tooManyLines';
  const message = isRefused
    ? t('list.tooManyLines', { total: items.length, limit: MAX_PASTED_LINES })
    : t('list.question');
  useAnnouncement(message, editor.isVisible);

  if (isRefused) {
    return <Banner tone="danger" icon="circle-alert" message={message} style={styles.refusal} />;
  }
  return (
    <View style={styles.question}>
      <Text color="textMuted">{message}</Text>
      {tooLongItem && (
        <LengthCounter text={joinDraft(tooLongItem)} limit={TEXT_LIMITS.inboxItemText} />
      )}
      <View style={styles.answers}>
        <Button
          variant="secondary"
          size="medium"
          icon="text-align-start"
          label={t('list.keepTogether')}
          onPress={editor.mergeList}
          style={styles.answer}
        />
        <Button
          size="medium"
          icon="list"
          label={t('list.split', { total: items.length })}
          isDisabled={tooLongItem !== undefined}
          onPress={editor.submitList}
          style={styles.answer}
        />
      </View>
    </View>
  );
}
