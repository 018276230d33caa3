import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MarkerKind } from '../../domain/capture/markers';
import { joinDraft } from '../../domain/captureDraft/captureDraft';
import { TEXT_LIMITS } from '../../domain/limits';
import { useStyles } from '../../theme';
import { Icon, type IconName } from '../Icon/Icon';
import { IconButton } from '../IconButton/IconButton';
import { LengthCounter } from '../LengthCounter/LengthCounter';
import { Text } from '../Text/Text';
import { TextInput } from '../TextInput/TextInput';
import { Touchable } from '../Touchable/Touchable';
import { createStyles } from './Capture.styles';
import { Completions } from './Completions';
import { ListQuestion } from './ListQuestion';
import { TokenChips } from './TokenChips';
import type { CaptureEditor } from './useCaptureEditor';

const MARKERS: { kind: MarkerKind; icon: IconName }[] = [
  { kind: 'goal', icon: 'hash' },
  { kind: 'context', icon: 'at-sign' },
  { kind: 'urgency', icon: 'flag' },
];

/** Everything under a capture's title: details, completion, chips and the save button. */
export function CapturePanel({ editor }: { editor: CaptureEditor }) {
  const { t } = useTranslation(['capture', 'common']);
  const styles = useStyles(createStyles);
  const { draft, completion, hasDetails } = editor;
  if (editor.isList) {
    return <ListQuestion editor={editor} />;
  }
  return (
    <View style={styles.panel}>
      {completion && <Completions completion={completion} onSelect={editor.completeName} />}
      {hasDetails && (
        <TextInput
          aria-label={t('details')}
          placeholder={t('details')}
          variant="body"
          multiline
          autoFocus={editor.isDetailsOpen}
          value={draft.details}
          onFocus={editor.openDetails}
          onChangeText={editor.changeDetails}
          style={styles.detailsInput}
        />
      )}
      {!completion && !hasDetails && (
        <Touchable feedback="dim" onPress={editor.openDetails} style={styles.detailsButton}>
          <Icon name="text-align-start" size={20} color="textMuted" />
          <Text color="textMuted" style={styles.fill}>
            {t('addDetails')}
          </Text>
        </Touchable>
      )}
      <LengthCounter text={joinDraft(draft)} limit={TEXT_LIMITS.inboxItemText} />
      <View style={styles.footer}>
        {editor.tokens.length > 0 ? (
          <TokenChips editor={editor} />
        ) : (
          <MarkerButtons editor={editor} />
        )}
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('common:actions.save')}
          isDisabled={editor.status !== 'ready'}
          onPress={() => editor.submitItem()}
        />
      </View>
    </View>
  );
}

/** Types `#`, `@` or `!`, which a phone's keyboard keeps on its further pages. */
function MarkerButtons({ editor }: { editor: CaptureEditor }) {
  const { t } = useTranslation('capture');
  const styles = useStyles(createStyles);
  return (
    <View style={styles.markers}>
      {MARKERS.filter(({ kind }) => kind !== 'goal' || editor.goalId === null).map(
        ({ kind, icon }) => (
          <IconButton
            key={kind}
            icon={icon}
            variant="plain"
            label={t(`markers.${kind}`)}
            onPress={() => editor.insertMarker(kind)}
            style={styles.markerButton}
          />
        ),
      )}
    </View>
  );
}
