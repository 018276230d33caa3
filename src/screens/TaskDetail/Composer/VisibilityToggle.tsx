import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Chip } from '../../../components/Chip/Chip';
import type { Comment, Task } from '../../../domain/records';
import { useParticipants } from '../useParticipants';

interface VisibilityToggleProps {
  task: Task;
  value: Comment['visibility'];
  onChange: (visibility: Comment['visibility']) => void;
  style?: StyleProp<ViewStyle>;
}

/** Switches a new comment between private and shared, and names who will read it. */
export function VisibilityToggle({ task, value, onChange, style }: VisibilityToggleProps) {
  const { t } = useTranslation('conversation');
  const { participants, describeAudience } = useParticipants(task);
  const isPrivate = value === 'private';

  function getSharedLabel(): string {
    const [first, second, ...others] = participants.map(({ name }) => name);
    if (first === undefined || second === undefined) {
      return first ?? t('composer.shared');
    }
    return others.length === 0
      ? t('composer.twoNames', { first, second })
      : t('composer.moreNames', { first, otherCount: others.length + 1 });
  }

  return (
    <Chip
      icon={isPrivate ? 'lock' : 'users'}
      tone={isPrivate ? 'warning' : 'tint'}
      label={isPrivate ? t('comment.onlyYou') : getSharedLabel()}
      accessibilityLabel={t(isPrivate ? 'composer.makeShared' : 'composer.makePrivate', {
        audience: describeAudience(value),
      })}
      onPress={() => onChange(isPrivate ? 'shared' : 'private')}
      style={style}
    />
  );
}
