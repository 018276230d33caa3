import { useTranslation } from 'react-i18next';
import { listOtherParticipants, type Participant } from '../../domain/conversation/participants';
import type { Comment, Task } from '../../domain/records';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../i18n/useFormatters';
import { selectUserId } from '../../redux/selectors/session';

const MAX_NAME_COUNT = 3;

/** Returns the other people on `task`, and the phrases that name them. */
export function useParticipants(task: Task) {
  const { t } = useTranslation('conversation');
  const { formatList } = useFormatters();
  const participants = listOtherParticipants(task, useAppSelector(selectUserId));

  /** "Noa and Kenji", or "Noa, Kenji and 4 others". */
  function formatNames(people: Participant[]): string {
    const names = people.map(({ name }) => name);
    if (names.length <= MAX_NAME_COUNT) {
      return formatList(names);
    }
    const listedNames = names.slice(0, MAX_NAME_COUNT - 1);
    const otherCount = names.length - listedNames.length;
    return formatList([...listedNames, t('people.others', { count: otherCount })]);
  }

  /** A sentence that says who will read a comment with `visibility`. */
  function describeAudience(visibility: Comment['visibility']): string {
    if (visibility === 'private') {
      return t('audience.private');
    }
    return participants.length > 0
      ? t('audience.shared', { names: formatNames(participants) })
      : t('audience.futureMembers');
  }

  return { participants, formatNames, describeAudience };
}
