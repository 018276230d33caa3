import { TEXT_LIMITS } from '../../domain/limits';
import { splitByCodePoints } from '../../domain/text/splitByCodePoints';
import type { Mutation } from '../../sync/mutation';
import { getNoticeTexts, type Notice } from '../../sync/notice';
import { buildEnqueueChange } from '../../sync/outboxChanges';
import { buildCreateInboxItemMutation, buildInboxItem } from '../mutations/inboxItems';
import type { AppThunk } from '../store';
import { commitChange } from './outbox';

/** Removes `notice`, after storing the `mutations` that the user chose in answer to it. */
export function resolveNotice(
  notice: Notice,
  mutations: Mutation[] = [],
): AppThunk<Promise<boolean>> {
  return commitChange((state) =>
    // A second tap finds the notice gone, and must not enqueue the mutations again.
    state.notices.some(({ id }) => id === notice.id)
      ? { ...buildEnqueueChange(state, mutations), removedNoticeIds: [notice.id] }
      : {},
  );
}

/** "Use mine": sends the mutations of a conflict again, based on the server's current version. */
export function applyOwnChange(notice: Notice): AppThunk<Promise<boolean>> {
  return resolveNotice(notice, [notice.mutation, ...notice.dependents]);
}

/** Captures each text of `notice`. One that is too long for an item becomes several. */
export function sendNoticeToInbox(notice: Notice): AppThunk<Promise<boolean>> {
  const mutations = getNoticeTexts(notice)
    .flatMap((text) => splitByCodePoints(text, TEXT_LIMITS.inboxItemText))
    .filter((text) => text.trim() !== '')
    .map((text) => buildCreateInboxItemMutation(buildInboxItem({ text })));
  return resolveNotice(notice, mutations);
}
