import { useState } from 'react';
import { compareCreation } from '../../domain/compareCreation';
import type { Task } from '../../domain/records';
import {
  areChoicesEqual,
  getCurrentChoices,
  type ShareChoices,
} from '../../domain/sharing/shareChoices';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { buildSetMembersMutation, getShareRequest } from '../../redux/mutations/members';
import { selectTaskComments } from '../../redux/selectors/comments';
import { selectPendingShare } from '../../redux/selectors/sharing';
import { selectNotices } from '../../redux/selectors/sync';
import { resolveNotice } from '../../redux/thunks/notices';
import { enqueueMutations } from '../../redux/thunks/outbox';

/**
 * The state of Share review. It starts from the notice with `noticeId`, or else from the members
 * that the task will have once the outbox is sent.
 */
export function useShareChoices(task: Task, noticeId: string | undefined) {
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => selectNotices(state).find(({ id }) => id === noticeId));
  const pendingShare = useAppSelector((state) => selectPendingShare(state, task.id));
  const taskComments = useAppSelector((state) => selectTaskComments(state, task.id));
  const [editedChoices, setEditedChoices] = useState(
    () => notice && getShareRequest(notice.mutation)?.choices,
  );

  const queuedChoices = pendingShare && getShareRequest(pendingShare)?.choices;
  const savedChoices = queuedChoices ?? getCurrentChoices(task);
  const { members, sharedCommentIds } = editedChoices ?? savedChoices;
  const choices: ShareChoices = {
    members,
    // A checked comment may have been deleted since. With no members, there is nobody to share with.
    sharedCommentIds: sharedCommentIds.filter(
      (commentId) => members.length > 0 && taskComments.some(({ id }) => id === commentId),
    ),
  };

  function submitChoices(): Promise<boolean> {
    const mutations = [buildSetMembersMutation(task, choices)];
    return dispatch(notice ? resolveNotice(notice, mutations) : enqueueMutations(mutations));
  }

  return {
    choices,
    savedChoices,
    /** Newest first. */
    comments: [...taskComments].sort(compareCreation).reverse(),
    hasChanges: !areChoicesEqual(choices, savedChoices),
    changeChoices: (changes: Partial<ShareChoices>) => setEditedChoices({ ...choices, ...changes }),
    submitChoices,
  };
}
