import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { Screen } from '../../components/Screen/Screen';
import { SyncBanner } from '../../components/Sync/SyncBanner';
import { SyncedEmptyState } from '../../components/Sync/SyncedEmptyState';
import { showToast } from '../../components/Toast/showToast';
import { getMemberName } from '../../domain/conversation/participants';
import type { Block } from '../../domain/records';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useRequest } from '../../hooks/useRequest';
import type { RootScreenProps } from '../../navigation/routes';
import { buildDeleteBlockMutation } from '../../redux/mutations/members';
import { selectRecords } from '../../redux/selectors/records';
import { enqueueMutations } from '../../redux/thunks/outbox';
import { styles } from './BlockedPeople.styles';
import { BlockedPersonRow } from './BlockedPersonRow';

export function BlockedPeopleScreen({ navigation }: RootScreenProps<'BlockedPeople'>) {
  const { t } = useTranslation(['sharing', 'common']);
  const dispatch = useAppDispatch();
  const { runRequest } = useRequest();
  const blocks = [...useAppSelector((state) => selectRecords(state, 'block'))].sort(
    (first, second) => getMemberName(first).localeCompare(getMemberName(second)),
  );

  async function unblockPerson(block: Block) {
    if (await dispatch(enqueueMutations([buildDeleteBlockMutation(block)]))) {
      showToast({ message: t('blocked.unblocked', { name: getMemberName(block) }) });
    }
  }

  return (
    <Screen edges={['top', 'bottom']}>
      <NavigationHeader title={t('blocked.title')} onBack={navigation.goBack} />
      <SyncBanner />
      <ScrollView contentContainerStyle={styles.content}>
        {blocks.length === 0 ? (
          <SyncedEmptyState
            icon="shield-check"
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
            action={{
              label: t('common:actions.done'),
              variant: 'tint',
              onPress: navigation.goBack,
            }}
            style={styles.placeholder}
          />
        ) : (
          <ListGroup footer={t('blocked.footer')}>
            {blocks.map((block) => (
              <BlockedPersonRow
                key={block.id}
                block={block}
                onUnblock={() => runRequest(() => unblockPerson(block))}
              />
            ))}
          </ListGroup>
        )}
      </ScrollView>
    </Screen>
  );
}
