import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet/ActionSheet';
import { useAppDispatch } from '../../hooks/useAppStore';
import { reorderTask } from '../../redux/thunks/goals';

type ReorderAction = SheetAction & { name: string };

/** Returns the moves available to the open task at `index`, as alternatives to dragging. */
export function useReorderActions(taskId: string, index: number, isLast: boolean): ReorderAction[] {
  const { t } = useTranslation('garden');
  const dispatch = useAppDispatch();
  const moves = [
    { name: 'moveToTop', icon: 'arrow-up-to-line', toIndex: 0, isAvailable: index > 1 },
    { name: 'moveUp', icon: 'arrow-up', toIndex: index - 1, isAvailable: index > 0 },
    { name: 'moveDown', icon: 'arrow-down', toIndex: index + 1, isAvailable: !isLast },
  ] as const;
  return moves
    .filter(({ isAvailable }) => isAvailable)
    .map(({ name, icon, toIndex }) => ({
      name,
      icon,
      label: t(`detail.${name}`),
      onPress: () => void dispatch(reorderTask(taskId, toIndex)),
    }));
}
