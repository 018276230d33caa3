import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Checkbox } from '../../../components/Checkbox/Checkbox';
import { NotificationPrompt } from '../../../components/Sharing/NotificationPrompt';
import { PendingSharingBanner } from '../../../components/Sharing/PendingSharingBanner';
import { Tag } from '../../../components/Tag/Tag';
import { Touchable } from '../../../components/Touchable/Touchable';
import { UserText } from '../../../components/UserText/UserText';
import type { Task } from '../../../domain/records';
import { useTaskActions } from '../../../hooks/useTaskActions';
import { useTheme, type Tone } from '../../../theme';
import type { TaskSheetName } from '../sheets/TaskSheets';
import { useTaskPermissions } from '../../../hooks/useTaskPermissions';
import { StatusPanel } from './StatusPanel';
import { TaskFields } from './TaskFields';
import { TaskSubtitle } from './TaskSubtitle';
import { styles } from './TaskSummary.styles';

export interface TaskSummaryProps {
  task: Task;
  onOpenSheet: (name: TaskSheetName) => void;
}

/** A longer title takes a smaller font, to leave room for the conversation. */
const LONG_TITLE_LENGTH = 50;

const STATUS_TONES: Record<Task['status'], Tone> = {
  open: 'neutral',
  suggested: 'info',
  done: 'tint',
  archived: 'neutral',
};

/** Everything above the timeline: goal and people, title, fields, status and banners. */
export function TaskSummary({ task, onOpenSheet }: TaskSummaryProps) {
  const { t } = useTranslation('conversation');
  const { colors } = useTheme();
  const { toggleCompletion } = useTaskActions();
  const canEdit = useTaskPermissions(task)('editDetails');
  const status = t(`status.${task.status}`);
  return (
    <ScrollView style={[styles.scrollView, { borderColor: colors.border }]}>
      <PendingSharingBanner task={task} />
      <View style={styles.summary}>
        <View style={styles.heading}>
          <View style={styles.headingRow}>
            <TaskSubtitle task={task} />
            <Tag
              label={status}
              tone={STATUS_TONES[task.status]}
              accessibilityLabel={t('status.label', { status })}
            />
          </View>
          <View style={styles.headingRow}>
            {canEdit && task.status !== 'archived' && (
              <Checkbox
                label={t('menu.complete')}
                isChecked={task.status === 'done'}
                onChange={() => toggleCompletion(task)}
              />
            )}
            <Touchable
              role={canEdit ? 'button' : 'none'}
              accessibilityHint={canEdit ? t('rename.title') : undefined}
              disabled={!canEdit}
              feedback="dim"
              hitSlop={8}
              onPress={() => onOpenSheet('rename')}
              style={styles.title}
            >
              <UserText
                role="heading"
                weight="extraBold"
                maxFontSizeMultiplier={1.4}
                variant={task.title.length > LONG_TITLE_LENGTH ? 'subtitle' : 'heading'}
              >
                {task.title}
              </UserText>
            </Touchable>
          </View>
        </View>
        <TaskFields task={task} onOpenSheet={onOpenSheet} />
        <StatusPanel task={task} onReject={() => onOpenSheet('rejection')} />
      </View>
      {task.members.length > 0 && task.status === 'open' && <NotificationPrompt isDismissible />}
    </ScrollView>
  );
}
