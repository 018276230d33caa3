import type { TaskGroups } from '../../domain/tasks/groupTasks';

export type ClosedSection = 'done' | 'archived';

export type GoalRow =
  | { kind: 'openTask' | 'closedTask'; key: string }
  | { kind: 'section'; key: ClosedSection; taskCount: number; isExpanded: boolean };

const CLOSED_SECTIONS: ClosedSection[] = ['done', 'archived'];

/** Flattens `groups` into one virtualized list. An open task's row index is its index in `open`. */
export function buildGoalRows(
  groups: TaskGroups,
  expandedSections: Record<ClosedSection, boolean>,
): GoalRow[] {
  const openRows = groups.open.map(({ id }): GoalRow => ({ kind: 'openTask', key: id }));
  const closedRows = CLOSED_SECTIONS.filter((key) => groups[key].length > 0).flatMap(
    (key): GoalRow[] => {
      const isExpanded = expandedSections[key];
      const tasks = isExpanded ? groups[key] : [];
      return [
        { kind: 'section', key, taskCount: groups[key].length, isExpanded },
        ...tasks.map(({ id }): GoalRow => ({ kind: 'closedTask', key: id })),
      ];
    },
  );
  return [...openRows, ...closedRows];
}
