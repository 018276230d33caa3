import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { Keyboard, type ViewToken } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { TaskRow } from '../../components/TaskRow/TaskRow';
import type { Goal } from '../../domain/records';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectGoalTaskGroups } from '../../redux/selectors/goals';
import { styles } from './GoalDetail.styles';
import { GoalListHeader } from './GoalListHeader';
import { buildGoalRows, type GoalRow } from './goalRows';
import { OpenTaskRow } from './OpenTaskRow';
import { SectionToggle } from './SectionToggle';
import { TaskRowMenu } from './TaskRowMenu';
import { useDragReorder } from './useDragReorder';
import { useScrollToAddedTask } from './useScrollToAddedTask';

/** The mounted height, in viewports. */
const WINDOW_SIZE = 3;
const DRAGGED_CELL_STYLE = { opacity: 1 };

interface GoalTaskListProps {
  goal: Goal;
  onArchiveFinished: () => void;
}

export function GoalTaskList({ goal, onArchiveFinished }: GoalTaskListProps) {
  const isFocused = useIsFocused();
  const groups = useAppSelector((state) => selectGoalTaskGroups(state, goal.id));
  const [expandedSections, setExpandedSections] = useState({
    done: false,
    archived: goal.archived,
  });
  const [menuTaskId, setMenuTaskId] = useState<string | null>(null);
  const [isHeaderVisible, setIsHeaderVisible] = useState(true);
  const rows = useMemo(() => buildGoalRows(groups, expandedSections), [groups, expandedSections]);
  const { dragProps, isScrolling } = useDragReorder(groups.open);
  const scrollProps = useScrollToAddedTask(groups);

  // The header has no viewability token, so it counts as visible while the first row is.
  const updateHeaderVisibility = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setIsHeaderVisible(!viewableItems[0]?.index),
    [],
  );

  function renderRow({ item, index }: { item: GoalRow; index: number }) {
    switch (item.kind) {
      case 'openTask':
        return (
          <OpenTaskRow
            taskId={item.key}
            index={index}
            isLast={index === groups.open.length - 1}
            isScrolling={isScrolling}
            onOpenMenu={setMenuTaskId}
          />
        );
      case 'closedTask':
        return <TaskRow taskId={item.key} isGoalHidden style={styles.row} />;
      case 'section':
        return (
          <SectionToggle
            section={item.key}
            taskCount={item.taskCount}
            isExpanded={item.isExpanded}
            onToggle={() =>
              setExpandedSections({ ...expandedSections, [item.key]: !item.isExpanded })
            }
          />
        );
    }
  }

  return (
    <>
      <ReorderableList
        {...dragProps}
        {...scrollProps}
        testID="goal-task-list"
        data={rows}
        keyExtractor={({ key }) => key}
        renderItem={renderRow}
        windowSize={WINDOW_SIZE}
        cellAnimations={DRAGGED_CELL_STYLE}
        onViewableItemsChanged={updateHeaderVisibility}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        ListHeaderComponent={
          <GoalListHeader
            goal={goal}
            groups={groups}
            isAnimated={isFocused && isHeaderVisible}
            onArchiveFinished={onArchiveFinished}
          />
        }
        contentContainerStyle={styles.list}
      />
      <TaskRowMenu
        taskId={menuTaskId}
        openTasks={groups.open}
        onClose={() => setMenuTaskId(null)}
      />
    </>
  );
}
