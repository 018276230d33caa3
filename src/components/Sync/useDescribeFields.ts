import { useTranslation } from 'react-i18next';
import type { Comment, Goal, InboxItem, Task } from '../../domain/records';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../i18n/useFormatters';
import { selectRecords } from '../../redux/selectors/records';

/** The fields of an `Edit` that the user chooses. The others derive from these. */
export type EditableFields = Partial<
  Pick<Task, 'title' | 'goalId' | 'status' | 'urgency' | 'dueAt' | 'nextUpdateAt' | 'sortIndex'> &
    Pick<Goal, 'note' | 'species' | 'archived'> &
    Pick<Comment, 'body' | 'actionable' | 'checked'> &
    Pick<InboxItem, 'text'>
>;

/** Returns a function that formats each field of `fields`. An absent field stays undefined. */
export function useDescribeFields() {
  const { t } = useTranslation(['sync', 'common', 'conversation', 'garden']);
  const { formatDate } = useFormatters();
  const goals = useAppSelector((state) => selectRecords(state, 'goal'));

  function describeValue<Value>(value: Value | null | undefined, format: (value: Value) => string) {
    if (value === undefined) {
      return undefined;
    }
    return value === null ? t('comparison.none') : format(value);
  }

  const formatBoolean = (value: boolean) => t(value ? 'comparison.yes' : 'comparison.no');
  const getGoalTitle = (goalId: string) =>
    goals.find(({ id }) => id === goalId)?.title ?? t('comparison.none');

  return (fields: EditableFields) => ({
    title: fields.title,
    note: describeValue(fields.note, String),
    text: fields.text,
    body: fields.body,
    goalId: describeValue(fields.goalId, getGoalTitle),
    status: fields.status && t(`conversation:status.${fields.status}`),
    urgency: fields.urgency && t(`common:urgency.${fields.urgency}`),
    dueAt: describeValue(fields.dueAt, formatDate),
    nextUpdateAt: describeValue(fields.nextUpdateAt, formatDate),
    species: fields.species && t(`garden:species.${fields.species}`),
    archived: describeValue(fields.archived, formatBoolean),
    actionable: describeValue(fields.actionable, formatBoolean),
    checked: describeValue(fields.checked, formatBoolean),
  });
}
