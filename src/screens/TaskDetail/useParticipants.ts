import { useTranslation } from 'react-i18next';
import { listOtherParticipants, type Participant } from '../../domain/conversation/participants';
import type { Comment, Task } from '../../domain/records';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatNames } from '../../hooks/useFormatNames';
import { selectUserId } from '../../redux/selectors/session';

/** Returns the other people on `task`, and the phrases that name them. */
export function useParticipants(task: Task) {
  const { t } = useTranslation('conversation');
  const formatNameList = useFormatNames();
  const participants = listOtherParticipants(task, useAppSelector(selectUserId));

  const formatNames = (people: Participant[]) => formatNameList(people.map(({ name }) => name));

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
