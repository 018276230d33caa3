import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { showToast } from '../Toast/showToast';

/** Announces a change of members, a nudge or a departure when the server accepts it. */
export function useSharingToasts(): void {
  const { t } = useTranslation('sharing');
  const store = useAppStore();

  // An accepted item can leave the outbox before the next render, so a selector could miss it.
  useEffect(() => {
    let previousItems = store.getState().outbox.items;
    return store.subscribe(() => {
      const { items } = store.getState().outbox;
      // The outbox is sent in order, so only its first pending item can have been accepted.
      const firstPendingItem = previousItems.find(({ isSent }) => !isSent);
      previousItems = items;
      const item = firstPendingItem && items.find(({ id }) => id === firstPendingItem.id);
      if (!item?.isSent) {
        return;
      }
      const { request, subject: title } = item.mutation;
      const { operation } = request;
      if (
        operation === 'setTaskMembers' ||
        operation === 'createNudge' ||
        operation === 'leaveTask'
      ) {
        showToast({ message: t(`accepted.${operation}`, { title }) });
      }
    });
  }, [store, t]);
}
