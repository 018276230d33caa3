import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsFirstSync } from '../../redux/selectors/sync';
import { useStyles, useTheme } from '../../theme';
import { EmptyState, type EmptyStateProps } from '../EmptyState/EmptyState';
import { createStyles } from './Sync.styles';

/** A list before the first pull: a spinner while the pull runs, and a message if it cannot. */
export function NotLoadedState({ action, style }: Pick<EmptyStateProps, 'action' | 'style'>) {
  const { t } = useTranslation(['sync', 'common']);
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return useAppSelector(selectIsFirstSync) ? (
    <ActivityIndicator
      aria-label={t('common:loading')}
      size="large"
      color={colors.accent}
      style={[style, styles.spinner]}
    />
  ) : (
    <EmptyState
      icon="cloud-off"
      title={t('notLoaded.title')}
      message={t('notLoaded.message')}
      action={action}
      style={style}
    />
  );
}
