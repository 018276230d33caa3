import { useTranslation } from 'react-i18next';
import type { GoalSummary } from '../domain/garden/summarizeGoal';

/** Returns `summary` as text. `wiltLabel` is null for a healthy plant. */
export function useGoalLabels(summary: GoalSummary) {
  const { t } = useTranslation('garden');
  const { doneCount, taskCount, overdueCount, idleDayCount, wiltReason } = summary;
  const wiltDetail = { count: wiltReason === 'overdue' ? overdueCount : idleDayCount };
  return {
    progressLabel:
      taskCount === 0 ? t('status.noTasks') : t('status.progress', { doneCount, taskCount }),
    wiltLabel: wiltReason && t(`status.${wiltReason}`, wiltDetail),
  };
}
