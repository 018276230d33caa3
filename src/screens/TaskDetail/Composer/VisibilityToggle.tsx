import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';
import { Chip } from '../../../components/Chip/Chip';
import { IconButton } from '../../../components/IconButton/IconButton';
import type { Comment, Task } from '../../../domain/records';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useParticipants } from '../useParticipants';

/** The characters of names that fit in the chip at font scale 1, without separators. */
const MAX_NAME_LENGTHS = { compact: 9, regular: 18 };

interface VisibilityToggleProps {
  task: Task;
  value: Comment['visibility'];
  /** True while the toggle shares a line with the input. With large text it is then only an icon. */
  isCompact: boolean;
  onChange: (visibility: Comment['visibility']) => void;
  style?: StyleProp<ViewStyle>;
}

/** Switches a new comment between private and shared, and names who will read it. */
export function VisibilityToggle({
  task,
  value,
  isCompact,
  onChange,
  style,
}: VisibilityToggleProps) {
  const { t } = useTranslation('conversation');
  const { participants, describeAudience } = useParticipants(task);
  const isLargeText = useIsLargeText();
  const { fontScale } = useWindowDimensions();
  const maxNameLength = MAX_NAME_LENGTHS[isCompact ? 'compact' : 'regular'] / fontScale;
  const isPrivate = value === 'private';

  function getSharedLabel(): string {
    const [first, second] = participants.map(({ name }) => name.split(' ')[0]);
    if (first === undefined || second === undefined) {
      return first ?? t('composer.shared');
    }
    const count = participants.length;
    const nameLength = first.length + (count === 2 ? second.length : 0);
    // A truncated label would hide that more than one person reads the comment.
    if (nameLength > maxNameLength) {
      return t('composer.peopleCount', { count });
    }
    return count === 2
      ? t('composer.twoNames', { first, second })
      : t('composer.moreNames', { first, otherCount: count - 1 });
  }

  const icon = isPrivate ? 'lock' : 'users';
  const accessibilityLabel = t(isPrivate ? 'composer.makeShared' : 'composer.makePrivate', {
    audience: describeAudience(value),
  });
  const toggleVisibility = () => onChange(isPrivate ? 'shared' : 'private');
  if (isCompact && isLargeText) {
    const variant = isPrivate ? 'plain' : 'tint';
    return (
      <IconButton
        icon={icon}
        variant={variant}
        label={accessibilityLabel}
        onPress={toggleVisibility}
      />
    );
  }
  return (
    <Chip
      icon={icon}
      tone={isPrivate ? 'warning' : 'tint'}
      label={isPrivate ? t('comment.onlyYou') : getSharedLabel()}
      accessibilityLabel={accessibilityLabel}
      onPress={toggleVisibility}
      style={style}
    />
  );
}
