import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Plant } from '../../components/Plant/Plant';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectRecords } from '../../redux/selectors/records';
import { sheetOpened } from '../../redux/slices/shellSlice';
import { useStyles, useTheme } from '../../theme';
import { createStyles } from './InboxScreen.styles';
import { InboxZero } from './InboxZero';

interface InboxEmptyStateProps {
  isLoading: boolean;
  isSearching: boolean;
  isCelebrating: boolean;
}

export function InboxEmptyState({ isLoading, isSearching, isCelebrating }: InboxEmptyStateProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const hasCaptured = useAppSelector((state) => selectRecords(state, 'inboxItem').length > 0);
  if (isLoading) {
    return (
      <ActivityIndicator
        aria-label={t('common:loading')}
        size="large"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  if (isSearching) {
    return <EmptyState icon="search" title={t('search.emptyTitle')} message={t('search.empty')} />;
  }
  if (hasCaptured) {
    return <InboxZero isCelebrating={isCelebrating} />;
  }
  return (
    <EmptyState
      artwork={
        <Plant species="tulip" stage={2} size={132} style={styles.welcomePlant} isAnimated />
      }
      title={t('zero.title')}
      message={t('zero.welcome')}
      action={{
        icon: 'plus',
        label: t('zero.capture'),
        onPress: () => dispatch(sheetOpened('capture')),
      }}
    />
  );
}
