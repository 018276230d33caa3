import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { isTaskOpen } from '../../domain/tasks/taskStatus';
import { useFirstLineOffset } from '../../hooks/useFirstLineOffset';
import { useRecord } from '../../hooks/useRecord';
import { Card } from '../Card/Card';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { UserText } from '../UserText/UserText';
import { styles } from './TaskRow.styles';
import { TaskStatusControl } from './TaskStatusControl';
import { TaskTags } from './TaskTags';

export interface TaskRowProps extends Pick<
  TouchableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  taskId: string;
  /** Omits the goal's tag, for a list of one goal's tasks. */
  isGoalHidden?: boolean;
  /** A control at the end of the title, outside the row's touch target. */
  endAccessory?: ReactNode;
  /** Content under the tags, aligned with the title. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A task's card in any list. It subscribes to its own record, and a tap opens the conversation. */
export const TaskRow = memo(function TaskRow({
  taskId,
  isGoalHidden = false,
  endAccessory,
  children,
  style,
  ...touchableProps
}: TaskRowProps) {
  const navigation = useNavigation();
  const marginTop = useFirstLineOffset('row');
  const task = useRecord('task', taskId);
  if (!task) {
    return null;
  }

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.row}>
        <View style={[styles.control, { marginTop }]}>
          {/* The key keeps a recycled row from animating to the next task's state. */}
          <TaskStatusControl key={task.id} task={task} />
        </View>
        <Touchable
          {...touchableProps}
          feedback="dim"
          onPress={() => navigation.navigate('TaskDetail', { taskId })}
          style={[styles.body, !endAccessory && styles.endPadding]}
        >
          <UserText
            variant="row"
            color={isTaskOpen(task) ? 'text' : 'textMuted'}
            numberOfLines={3}
            style={task.status === 'done' && styles.doneTitle}
          >
            {task.title}
          </UserText>
          <TaskTags task={task} isGoalHidden={isGoalHidden} />
        </Touchable>
        {endAccessory ? <View style={{ marginTop }}>{endAccessory}</View> : null}
      </View>
      {children ? <View style={styles.children}>{children}</View> : null}
    </Card>
  );
});
