import { useTranslation } from 'react-i18next';
import { ContextSheet } from '../../../components/ContextSheet/ContextSheet';
import { DateTimePickerSheet } from '../../../components/DateTimePickerSheet/DateTimePickerSheet';
import { MoveTaskSheet } from '../../../components/MoveTaskSheet/MoveTaskSheet';
import { omitUnchangedFields, type Schedule } from '../../../domain/conversation/guidedUpdate';
import { TEXT_LIMITS } from '../../../domain/limits';
import type { Task } from '../../../domain/records';
import { toSingleLine } from '../../../domain/text/toSingleLine';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useFollowUpActions } from '../../../hooks/useFollowUpActions';
import { buildSetTaskContextsMutation } from '../../../redux/mutations/tasks';
import { enqueueMutations } from '../../../redux/thunks/outbox';
import { updateTask } from '../../../redux/thunks/tasks';
import type { Sheets } from '../../../hooks/useSheets';
import { GuidedUpdateSheet } from './GuidedUpdateSheet';
import { RejectionSheet } from './RejectionSheet';
import { SchedulePickers, type SchedulePickerName } from './SchedulePickers';
import { TaskMenu } from './TaskMenu';
import { TaskTextSheet } from './TaskTextSheet';

export type TaskSheetName =
  | SchedulePickerName
  | 'menu'
  | 'rename'
  | 'contexts'
  | 'goal'
  | 'followUp'
  | 'guidedUpdate'
  | 'rejection';

/** Every sheet that acts on the task itself. */
export function TaskSheets({ task, sheets }: { task: Task; sheets: Sheets<TaskSheetName> }) {
  const { t } = useTranslation(['conversation', 'common']);
  const dispatch = useAppDispatch();
  const { addFollowUp } = useFollowUpActions();
  const { openSheet, getSheetProps } = sheets;

  function changeSchedule(changes: Partial<Schedule>) {
    if (Object.keys(omitUnchangedFields(task, changes)).length > 0) {
      void dispatch(updateTask(task.id, changes));
    }
  }

  async function renameTask(text: string) {
    const title = toSingleLine(text);
    return title === task.title || dispatch(updateTask(task.id, { title }));
  }

  return (
    <>
      <TaskMenu {...getSheetProps('menu')} task={task} onOpenSheet={openSheet} />
      <TaskTextSheet
        {...getSheetProps('rename')}
        taskId={task.id}
        title={t('rename.title')}
        label={t('rename.label')}
        initialText={task.title}
        limit={TEXT_LIMITS.taskTitle}
        submitLabel={t('common:actions.save')}
        onSubmit={renameTask}
      />
      <SchedulePickers schedule={task} getSheetProps={getSheetProps} onChange={changeSchedule} />
      <DateTimePickerSheet
        {...getSheetProps('followUp')}
        title={t('followUp.pickerTitle')}
        value={null}
        onSelect={(remindAt) => addFollowUp(task, remindAt)}
      />
      <ContextSheet
        {...getSheetProps('contexts')}
        contextIds={task.contextIds}
        onChange={(contextIds) =>
          dispatch(enqueueMutations([buildSetTaskContextsMutation(task, contextIds)]))
        }
      />
      <MoveTaskSheet {...getSheetProps('goal')} task={task} />
      <GuidedUpdateSheet {...getSheetProps('guidedUpdate')} task={task} />
      <RejectionSheet {...getSheetProps('rejection')} task={task} />
    </>
  );
}
