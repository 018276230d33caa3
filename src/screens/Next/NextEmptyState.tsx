import { useTranslation } from 'react-i18next';
import { SyncedEmptyState } from '../../components/Sync/SyncedEmptyState';
import { DEFAULT_NEXT_FILTER, hasCriteria, type NextFilter } from '../../domain/next/nextFilter';
import { useAppDispatch } from '../../hooks/useAppStore';
import { sheetOpened } from '../../redux/slices/shellSlice';
import { VIEW_ICONS } from './viewIcons';

interface NextEmptyStateProps {
  filter: NextFilter;
  onChange: (changes: Partial<NextFilter>) => void;
}

export function NextEmptyState({ filter, onChange }: NextEmptyStateProps) {
  const { t } = useTranslation('next');
  const dispatch = useAppDispatch();
  const { view } = filter;

  if (hasCriteria(filter)) {
    return (
      <SyncedEmptyState
        icon="list-filter"
        title={t('empty.filtered.title')}
        message={t('empty.filtered.message')}
        action={{
          label: t('empty.clearFilters'),
          onPress: () => onChange({ ...DEFAULT_NEXT_FILTER, view }),
        }}
      />
    );
  }
  return (
    <SyncedEmptyState
      icon={view === 'mine' ? undefined : VIEW_ICONS[view]}
      title={t(`empty.${view}.title`)}
      message={t(`empty.${view}.message`)}
      action={
        view === 'mine'
          ? { label: t('empty.capture'), onPress: () => dispatch(sheetOpened('capture')) }
          : { label: t('empty.showMine'), onPress: () => onChange({ view: 'mine' }) }
      }
    />
  );
}
