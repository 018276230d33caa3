import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { ListRow } from '../../components/ListRow/ListRow';
import { MorningReminderRow } from '../../components/MorningReminderRow/MorningReminderRow';
import { useAppSelector } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { selectUser } from '../../redux/selectors/session';
import { AppearanceRow } from './AppearanceRow';
import { LanguageRow } from './LanguageRow';
import { ProfileRow } from './ProfileRow';
import { SettingsLayout } from './SettingsLayout';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation(['settings', 'sharing']);
  const user = useAppSelector(selectUser);
  return (
    <SettingsLayout title={t('title')}>
      {user && (
        <ListGroup>
          <ProfileRow user={user} />
        </ListGroup>
      )}
      <ListGroup title={t('groups.preferences')}>
        <LanguageRow />
        <AppearanceRow />
        <MorningReminderRow />
      </ListGroup>
      <ListGroup title={t('groups.account')}>
        <ListRow
          icon="ban"
          title={t('sharing:blocked.title')}
          onPress={() => navigation.navigate('BlockedPeople')}
        />
        <SignOutRow />
      </ListGroup>
    </SettingsLayout>
  );
}
