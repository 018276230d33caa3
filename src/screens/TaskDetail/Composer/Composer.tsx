import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton/IconButton';
import { LengthCounter } from '../../../components/LengthCounter/LengthCounter';
import { TextInput } from '../../../components/TextInput/TextInput';
import { TEXT_LIMITS } from '../../../domain/limits';
import type { Task } from '../../../domain/records';
import { countCodePoints } from '../../../domain/text/countCodePoints';
import { isValidText } from '../../../domain/text/isValidText';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useStyles } from '../../../theme';
import { createStyles } from './Composer.styles';
import { useCommentDraft } from './useCommentDraft';
import { VisibilityToggle } from './VisibilityToggle';

interface ComposerProps {
  task: Task;
  onFocusChange: (isFocused: boolean) => void;
  onSent: (commentId: string) => void;
}

const LIMIT = TEXT_LIMITS.commentBody;

export function Composer({ task, onFocusChange, onSent }: ComposerProps) {
  const { t } = useTranslation(['conversation', 'common']);
  const styles = useStyles(createStyles);
  const { draft, changeDraft, postDraft } = useCommentDraft(task);
  // With text, the input takes the full width and the tools move under it.
  const isExpanded = draft.text !== '';
  const hasSendButton = !useIsNarrowWindow() || isExpanded;
  const isTooLong = countCodePoints(draft.text) > LIMIT;

  async function sendComment() {
    const commentId = await postDraft();
    if (commentId !== null) {
      onSent(commentId);
    }
  }

  return (
    <View style={styles.composer}>
      <LengthCounter text={draft.text} limit={LIMIT} />
      <View style={styles.row}>
        <View
          style={[
            styles.field,
            isExpanded && styles.expandedField,
            isTooLong && styles.invalidField,
          ]}
        >
          <View style={[styles.tools, !isExpanded && styles.collapsedTools]}>
            <VisibilityToggle
              task={task}
              value={draft.visibility}
              isCompact={!isExpanded}
              onChange={(visibility) => changeDraft({ visibility })}
              style={styles.visibility}
            />
            {isExpanded && (
              <IconButton
                role="switch"
                aria-checked={draft.actionable}
                icon="square-check"
                variant={draft.actionable ? 'tint' : 'plain'}
                label={t('comment.addCheckbox')}
                onPress={() => changeDraft({ actionable: !draft.actionable })}
              />
            )}
          </View>
          <TextInput
            multiline
            aria-label={t('composer.label')}
            placeholder={t('composer.placeholder')}
            value={draft.text}
            onChangeText={(text) => changeDraft({ text })}
            onFocus={() => onFocusChange(true)}
            onBlur={() => onFocusChange(false)}
            style={[styles.input, !isExpanded && styles.collapsedInput]}
          />
        </View>
        {hasSendButton && (
          <IconButton
            icon="arrow-up"
            variant="primary"
            size="large"
            label={t('common:actions.send')}
            isDisabled={!isValidText(draft.text, LIMIT)}
            onPress={sendComment}
          />
        )}
      </View>
    </View>
  );
}
