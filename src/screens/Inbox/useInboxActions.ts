import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useFiling } from '../../hooks/useFiling';
import { useServices } from '../../hooks/useServices';
import type { Decision } from '../../redux/mutations/clarifications';
import type { FilingAction, RowAction } from './rowActions';
import { SLIDE_DURATION_MS, type RowPosition } from './useRowSwipe';

export interface OpenSheet {
  name: 'goal' | 'later' | 'edit';
  itemIds: readonly string[];
}

/**
 * The Inbox's interaction state. `actions` keeps its identity, so that rows stay memoised.
 * `onRowsRemoved` is called just before filed rows leave the list.
 */
export function useInboxActions(onRowsRemoved: () => void) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { fileItems } = useFiling();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const [openRowId, setOpenRowId] = useState<string | null>(null);
  const [exitSides, setExitSides] = useState<Record<string, 'start' | 'end' | undefined>>({});

  const actions = useMemo(() => {
    function setExitSide(itemIds: readonly string[], side: 'start' | 'end' | undefined) {
      const changedSides = Object.fromEntries(itemIds.map((id) => [id, side]));
      setExitSides((sides) => ({ ...sides, ...changedSides }));
    }

    /** Slides the rows out toward the side whose swipe offers `decision`, then files the items. */
    async function applyDecision(itemIds: readonly string[], decision: Decision) {
      const hasGoal = decision.outcome === 'goal' || ('goalId' in decision && decision.goalId);
      setSelectedIds([]);
      setOpenRowId(null);
      setExitSide(itemIds, hasGoal ? 'end' : 'start');
      await new Promise<void>((resolve) => setTimeout(resolve, SLIDE_DURATION_MS));
      onRowsRemoved();
      await fileItems(itemIds, decision);
      setExitSide(itemIds, undefined);
    }

    function runFilingAction(itemIds: readonly string[], action: FilingAction) {
      if (action === 'task') void applyDecision(itemIds, { outcome: 'task', goalId: null });
      else if (action === 'delete') void applyDecision(itemIds, { outcome: 'deleted' });
      else setOpenSheet({ name: action, itemIds });
    }

    function runRowAction(itemId: string, action: RowAction) {
      setOpenRowId(action === 'revealActions' ? itemId : null);
      switch (action) {
        case 'revealActions':
        case 'hideActions':
          return;
        case 'open':
          return navigation.navigate('Clarify', { itemId });
        case 'edit':
          return setOpenSheet({ name: 'edit', itemIds: [itemId] });
        case 'select':
          haptics.playEffect('selection');
          return setSelectedIds((ids) =>
            ids.includes(itemId) ? ids.filter((id) => id !== itemId) : [...ids, itemId],
          );
        default:
          return runFilingAction([itemId], action);
      }
    }

    return {
      applyDecision,
      runFilingAction,
      runRowAction,
      setSelectedIds,
      acceptProposal: (itemId: string, goalId: string) =>
        void applyDecision([itemId], { outcome: 'task', goalId }),
      clearSelection: () => setSelectedIds([]),
      closeRow: () => setOpenRowId(null),
      closeSheet: () => setOpenSheet(null),
    };
  }, [fileItems, haptics, navigation, onRowsRemoved]);

  function getRowPosition(itemId: string): RowPosition {
    return exitSides[itemId] ?? (itemId === openRowId ? 'open' : 'closed');
  }

  return { actions, openSheet, selectedIds, getRowPosition };
}

export type InboxActions = ReturnType<typeof useInboxActions>['actions'];
