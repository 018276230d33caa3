import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton/IconButton';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { ListRow } from '../../components/ListRow/ListRow';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { PermissionBanner } from '../../components/Permission/PermissionBanner';
import { Screen } from '../../components/Screen/Screen';
import { SyncedEmptyState } from '../../components/Sync/SyncedEmptyState';
import { CONTEXT_TYPES } from '../../domain/contexts/contextForm';
import { getRequiredPermissions } from '../../domain/contexts/suggestContexts';
import { useAppSelector } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { selectContexts } from '../../redux/selectors/contexts';
import { SPACING } from '../../theme';
import { ContextRow } from './ContextRow';
import { styles } from './ContextsScreen.styles';

export function ContextsScreen({ navigation }: RootScreenProps<'Contexts'>) {
  const { t } = useTranslation(['contexts', 'permissions']);
  const insets = useSafeAreaInsets();
  const contexts = useAppSelector(selectContexts);
  const openEditor = (contextId?: string) => navigation.navigate('ContextEditor', { contextId });
  const groups = CONTEXT_TYPES.map((type) => ({
    type,
    groupContexts: contexts.filter((context) => context.type === type),
  })).filter(({ groupContexts }) => groupContexts.length > 0);

  return (
    <Screen>
      <NavigationHeader
        title={t('title')}
        onBack={navigation.goBack}
        actions={
          <IconButton icon="plus" variant="primary" label={t('new')} onPress={() => openEditor()} />
        }
      />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
      >
        {contexts.length === 0 && (
          <SyncedEmptyState
            icon="at-sign"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), icon: 'plus', onPress: () => openEditor() }}
            style={styles.empty}
          />
        )}
        {getRequiredPermissions(contexts).map((name) => (
          <PermissionBanner key={name} name={name} />
        ))}
        {groups.map(({ type, groupContexts }) => (
          <ListGroup key={type} title={t(`types.${type}.group`)}>
            {groupContexts.map((context) => (
              <ContextRow
                key={context.id}
                context={context}
                onPress={() => openEditor(context.id)}
              />
            ))}
          </ListGroup>
        ))}
        <ListGroup style={styles.links}>
          <ListRow
            icon="map"
            tone="neutral"
            title={t('placesMap')}
            onPress={() => navigation.navigate('Places')}
          />
          <ListRow
            icon="shield-check"
            tone="neutral"
            title={t('permissions:title')}
            onPress={() => navigation.navigate('Permissions')}
          />
        </ListGroup>
      </ScrollView>
    </Screen>
  );
}
