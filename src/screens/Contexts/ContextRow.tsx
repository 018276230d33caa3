import { useTranslation } from 'react-i18next';
import { CONTEXT_ICONS } from '../../components/ContextSheet/contextIcons';
import { ListRow } from '../../components/ListRow/ListRow';
import type { Context } from '../../domain/records';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatDistance } from '../../hooks/useFormatDistance';
import { useRecord } from '../../hooks/useRecord';
import { contextContactIds } from '../../redux/localValues/contexts';
import { selectContextTaskCounts } from '../../redux/selectors/contexts';

export function ContextRow({ context, onPress }: { context: Context; onPress: () => void }) {
  const { t } = useTranslation('contexts');
  const formatDistance = useFormatDistance();
  const place = useRecord('place', context.placeId);
  const contactIds = useAppSelector(contextContactIds.getEntry(context.id).selectValue);
  const taskCount = useAppSelector((state) => selectContextTaskCounts(state).get(context.id));

  // Falsy for a context that lacks its place, keyword or contacts.
  const trigger = {
    place:
      place &&
      t(place.label === context.name ? 'row.radius' : 'row.place', {
        radius: formatDistance(place.radiusM),
        label: place.label,
      }),
    calendar: context.calendarKeyword && t('row.keyword', { keyword: context.calendarKeyword }),
    person: contactIds.length > 0 && t('row.people', { count: contactIds.length }),
  };
  const isIncomplete = context.type !== 'manual' && !trigger[context.type];

  return (
    <ListRow
      icon={CONTEXT_ICONS[context.type]}
      tone={isIncomplete ? 'warning' : 'tint'}
      title={context.name}
      subtitle={
        context.type === 'manual'
          ? undefined
          : trigger[context.type] || t(`row.incomplete.${context.type}`)
      }
      value={taskCount === undefined ? undefined : t('taskCount', { count: taskCount })}
      onPress={onPress}
    />
  );
}
