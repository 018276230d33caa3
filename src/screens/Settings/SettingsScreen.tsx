import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { ListRow } from '../../components/ListRow/ListRow';
import { SettingsLayout } from '../../components/SettingsLayout/SettingsLayout';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { widgetWindowPreference } from '../../redux/localValues/preferences';
import { selectActiveEntitlement } from '../../redux/selectors/entitlement';
import { selectUser } from '../../redux/selectors/session';
import { AppearanceRow } from './AppearanceRow';
import { ExportRow } from './ExportRow';
import { LanguageRow } from './LanguageRow';
import { MorningReminderRow } from './MorningReminderRow';
import { OrganiseGroup } from './OrganiseGroup';
import { PermissionsRow } from './PermissionsRow';
import { ProfileRow } from './ProfileRow';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen({ navigation: { navigate } }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation(['settings', 'widgets', 'passkeys', 'sharing', 'paywall']);
  const { widgets } = useServices();
  const user = useAppSelector(selectUser);
  const plan = useAppSelector((state) => selectActiveEntitlement(state)?.plan ?? 'none');
  const planName = plan === 'none' ? undefined : t(`paywall:plans.${plan}`);
  const widgetWindow = useAppSelector(widgetWindowPreference.selectValue);
  return (
    <SettingsLayout title={t('title')}>
      {user && (
        <ListGroup>
          <ProfileRow user={user} planName={planName} />
        </ListGroup>
      )}
      <OrganiseGroup />
      <ListGroup title={t('groups.preferences')}>
        <LanguageRow />
        <AppearanceRow />
        <MorningReminderRow />
        {widgets && (
          <ListRow
            icon="layout-grid"
            title={t('widgets:title')}
            value={t(`widgets:windows.${widgetWindow}`)}
            onPress={() => navigate('WidgetSettings')}
          />
        )}
        <PermissionsRow />
      </ListGroup>
      <ListGroup title={t('groups.account')}>
        <ListRow
          icon="sparkles"
          title={t('subscription')}
          value={planName}
          onPress={() => navigate('Paywall')}
        />
        <ListRow
          icon="key-round"
          title={t('passkeys:title')}
          onPress={() => navigate('Passkeys')}
        />
        <ListRow
          icon="ban"
          title={t('sharing:blocked.title')}
          onPress={() => navigate('BlockedPeople')}
        />
        <ExportRow />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="message-square-heart"
          title={t('feedback.title')}
          onPress={() => navigate('Feedback')}
        />
        <ListRow icon="info" title={t('licences.title')} onPress={() => navigate('Licences')} />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
        <ListRow
          icon="trash-2"
          title={t('deletion.title')}
          isDestructive
          onPress={() => navigate('DeleteAccount')}
        />
      </ListGroup>
    </SettingsLayout>
  );
}
