import { useTranslation } from 'react-i18next';
import { NotificationBell } from '../../components/NotificationBell/NotificationBell';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SettingsButton } from '../../components/SettingsButton/SettingsButton';
import { SyncBanner } from '../../components/Sync/SyncBanner';
import { SyncRing } from '../../components/Sync/SyncRing';
import { useToday } from '../../hooks/useToday';
import { useFormatters } from '../../i18n';
import { GoalGrid } from './GoalGrid';

export function GardenScreen() {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const today = useToday();
  return (
    <Screen>
      <ScreenHeader
        title={t('tabs.garden')}
        greeting={formatLongDate(today)}
        actions={
          <>
            <SyncRing />
            <NotificationBell />
            <SettingsButton />
          </>
        }
      />
      <SyncBanner />
      <GoalGrid />
    </Screen>
  );
}
