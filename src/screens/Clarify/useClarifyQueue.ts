import { useState } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useToday';
import type { Filing } from '../../redux/mutations/clarifications';
import { selectInboxItems, selectUnclarifiedItems } from '../../redux/selectors/inbox';

/** What the user did with one item. A step without `filing` is a skip. */
interface Step {
  itemId: string;
  filing?: Filing;
}

/**
 * The items of one run of Clarify: `singleItemId` alone, or the Inbox, oldest first. An item that
 * arrives meanwhile is appended, and an item whose outcome is undone returns to its index.
 */
export function useClarifyQueue(singleItemId: string | undefined) {
  const today = useToday();
  const items = useAppSelector((state) =>
    singleItemId ? selectUnclarifiedItems(state) : selectInboxItems(state, today),
  );
  const pendingIds = new Set(
    items.map(({ id }) => id).filter((id) => !singleItemId || id === singleItemId),
  );
  const [queuedIds, setQueuedIds] = useState(() => Array.from(pendingIds));
  const allIds = Array.from(new Set([...queuedIds, ...pendingIds]));
  if (allIds.length > queuedIds.length) {
    setQueuedIds(allIds);
  }

  const [steps, setSteps] = useState<Step[]>([]);
  const skippedIds = new Set(steps.filter(({ filing }) => !filing).map(({ itemId }) => itemId));
  const isRemaining = (id: string) => pendingIds.has(id) && !skippedIds.has(id);
  const remainingIds = allIds.filter(isRemaining);

  return {
    currentItemId: remainingIds[0],
    remainingCount: remainingIds.length,
    totalCount: allIds.length,
    /** The latest step that has not been undone. */
    lastStep: steps.filter(({ itemId }) => !isRemaining(itemId)).at(-1),
    addStep: (step: Step) =>
      setSteps((previous) => [...previous.filter(({ itemId }) => itemId !== step.itemId), step]),
    removeStep: (step: Step) => setSteps((previous) => previous.filter((entry) => entry !== step)),
  };
}
