import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { DEFAULT_NEXT_FILTER, hasCriteria, type NextFilter } from '../../domain/next/nextFilter';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectIsFirstSync } from '../../redux/selectors/sync';
import { sheetOpened } from '../../redux/slices/shellSlice';
import { useTheme } from '../../theme';
import { styles } from './NextScreen.styles';
import { VIEW_ICONS } from './viewIcons';

interface NextEmptyStateProps {
  filter: NextFilter;
  onChange: (changes: Partial<NextFilter>) => void;
}

export function NextEmptyState({ filter, onChange }: NextEmptyStateProps) {
  const { t } = useTranslation(['next', 'common']);
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const isFirstSync = useAppSelector(selectIsFirstSync);
  const { view } = filter;

  if (isFirstSync) {
    return (
      <ActivityIndicator
        aria-label={t('common:loading')}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  if (hasCriteria(filter)) {
    return (
      <EmptyState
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
    <EmptyState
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
