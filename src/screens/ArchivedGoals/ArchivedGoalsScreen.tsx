import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { Screen } from '../../components/Screen/Screen';
import { useAppSelector } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { selectArchivedGoals } from '../../redux/selectors/goals';
import { ArchivedGoalRow } from './ArchivedGoalRow';
import { styles } from './ArchivedGoals.styles';

export function ArchivedGoalsScreen({ navigation }: RootScreenProps<'ArchivedGoals'>) {
  const { t } = useTranslation('garden');
  const insets = useSafeAreaInsets();
  const goals = useAppSelector(selectArchivedGoals);
  return (
    <Screen>
      <NavigationHeader title={t('archived.title')} onBack={navigation.goBack} />
      <FlashList
        data={goals}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ArchivedGoalRow goal={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="archive"
            message={t('archived.empty')}
            action={{ label: t('backToGarden'), onPress: () => navigation.goBack() }}
            style={styles.empty}
          />
        }
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom }]}
      />
    </Screen>
  );
}
