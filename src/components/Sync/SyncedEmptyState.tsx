import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsFirstSync } from '../../redux/selectors/sync';
import { useStyles, useTheme } from '../../theme';
import { EmptyState, type EmptyStateProps } from '../EmptyState/EmptyState';
import { createStyles } from './Sync.styles';

/** An `EmptyState` that shows a spinner instead while the first pull may still fill the list. */
export function SyncedEmptyState(props: EmptyStateProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return useAppSelector(selectIsFirstSync) ? (
    <ActivityIndicator
      aria-label={t('loading')}
      size="large"
      color={colors.accent}
      style={[props.style, styles.spinner]}
    />
  ) : (
    <EmptyState {...props} />
  );
}
