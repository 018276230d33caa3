import { Screen } from '../../components/Screen/Screen';
import { useRecord } from '../../hooks/useRecord';
import type { RootScreenProps } from '../../navigation/routes';
import { Conversation } from './Conversation';
import { MissingTask } from './MissingTask';

export function TaskDetailScreen({ route, navigation }: RootScreenProps<'TaskDetail'>) {
  const { taskId, commentId } = route.params;
  const task = useRecord('task', taskId);
  return (
    <Screen edges={['top', 'bottom']} avoidsKeyboard>
      {task ? (
        <Conversation
          key={task.id}
          task={task}
          highlightedCommentId={commentId}
          onHighlightComment={(id) => navigation.setParams({ commentId: id })}
          onBack={navigation.goBack}
        />
      ) : (
        <MissingTask taskId={taskId} onBack={navigation.goBack} />
      )}
    </Screen>
  );
}
