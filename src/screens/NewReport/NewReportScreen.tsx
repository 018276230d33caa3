import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { Screen } from '../../components/Screen/Screen';
import { ScreenFooter } from '../../components/ScreenFooter/ScreenFooter';
import { SearchField } from '../../components/SearchField/SearchField';
import { Text } from '../../components/Text/Text';
import { MAX_REPORT_SOURCE_COUNT } from '../../domain/reports/sourceSelection';
import { useAppSelector } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { selectIsOnline } from '../../redux/selectors/sync';
import { styles } from './NewReport.styles';
import { SourceList } from './SourceList';
import { useReportGeneration } from './useReportGeneration';
import { useSourceSelection } from './useSourceSelection';

export function NewReportScreen({ navigation }: RootScreenProps<'NewReport'>) {
  const { t } = useTranslation(['reports', 'common']);
  const [query, setQuery] = useState('');
  const selection = useSourceSelection();
  const { selectedIds, setSelected } = selection;
  const { isPending, errorMessage, startGeneration, cancelGeneration } = useReportGeneration();
  const isOnline = useAppSelector(selectIsOnline);
  const hasSelection = selectedIds.length > 0;
  const statusKey = hasSelection ? 'picker.selectedCount' : 'picker.hint';

  function submitSelection() {
    Keyboard.dismiss();
    void startGeneration(selectedIds);
  }

  return (
    <Screen avoidsKeyboard>
      <NavigationHeader
        title={t('picker.title')}
        onBack={navigation.goBack}
        actions={
          hasSelection &&
          !isPending && (
            <Button
              variant="text"
              size="small"
              label={t('common:actions.clear')}
              onPress={() => setSelected(selectedIds, false)}
            />
          )
        }
      />
      {isPending ? (
        <ScrollView aria-live="polite" contentContainerStyle={styles.progress}>
          <EmptyState
            title={t('picker.generatingTitle')}
            message={t('picker.generatingMessage')}
            action={{
              variant: 'secondary',
              label: t('common:actions.cancel'),
              onPress: cancelGeneration,
            }}
          />
        </ScrollView>
      ) : (
        <>
          <View style={styles.search}>
            <SearchField label={t('picker.search')} value={query} onChangeText={setQuery} />
          </View>
          <SourceList query={query} selection={selection} />
        </>
      )}
      <ScreenFooter>
        {errorMessage !== null && (
          <Banner tone="danger" icon="circle-alert" message={errorMessage} />
        )}
        <Text
          aria-live="polite"
          variant="caption"
          color={isOnline ? 'textMuted' : 'warning'}
          align="center"
        >
          {t(isOnline ? statusKey : 'picker.offline', {
            total: selectedIds.length,
            max: MAX_REPORT_SOURCE_COUNT,
          })}
        </Text>
        <Button
          icon="sparkles"
          label={t('picker.generate')}
          isDisabled={!hasSelection}
          isLoading={isPending}
          onPress={submitSelection}
        />
      </ScreenFooter>
    </Screen>
  );
}
