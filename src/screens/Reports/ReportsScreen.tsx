import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { Screen } from '../../components/Screen/Screen';
import { ScreenFooter } from '../../components/ScreenFooter/ScreenFooter';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { RootScreenProps } from '../../navigation/routes';
import { selectSavedReports } from '../../redux/localValues/savedReports';
import { selectIsSubscribed } from '../../redux/selectors/entitlement';
import { ReportCard } from './ReportCard';
import { styles } from './Reports.styles';

export function ReportsScreen({ navigation }: RootScreenProps<'Reports'>) {
  const { t } = useTranslation('reports');
  const reports = useAppSelector(selectSavedReports);
  const isSubscribed = useAppSelector(selectIsSubscribed);
  const isLargeText = useIsLargeText();

  function startReport() {
    if (isSubscribed) {
      navigation.navigate('NewReport');
    } else {
      navigation.navigate('Paywall', { opensNewReport: true });
    }
  }

  return (
    <Screen>
      <NavigationHeader title={t('list.title')} onBack={navigation.goBack} />
      <FlashList
        data={reports}
        keyExtractor={({ id }) => id}
        renderItem={({ item: report }) => (
          <ReportCard report={report} onPress={() => navigation.navigate('Report', { report })} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            style={styles.empty}
          />
        }
        contentContainerStyle={styles.list}
      />
      <ScreenFooter>
        <Button
          icon={isLargeText ? undefined : 'sparkles'}
          label={t('list.generate')}
          onPress={startReport}
        />
      </ScreenFooter>
    </Screen>
  );
}
