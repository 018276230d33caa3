import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { SettingsLayout } from '../../components/SettingsLayout/SettingsLayout';
import { Text } from '../../components/Text/Text';
import { TASK_WINDOWS } from '../../domain/next/nextFilter';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useLanguage } from '../../i18n';
import { widgetWindowPreference } from '../../redux/localValues/preferences';
import { selectWidgetSnapshot } from '../../redux/selectors/widgets';
import { WidgetPreview } from './WidgetPreview';

export function WidgetSettingsScreen() {
  const { t } = useTranslation('widgets');
  const regionCode = useServices().localization.getRegionCode();
  const today = useToday();
  const language = useLanguage();
  const [taskWindow, setTaskWindow] = useLocalValue(widgetWindowPreference);
  const {
    header,
    entries: [entry],
  } = useAppSelector((state) => selectWidgetSnapshot(state, { today, language, regionCode }));
  return (
    <SettingsLayout title={t('title')}>
      <SegmentedControl
        label={t('title')}
        options={TASK_WINDOWS.map((value) => ({ value, label: t(`windows.${value}`) }))}
        value={taskWindow}
        onChange={setTaskWindow}
      />
      <Text variant="caption" color="textMuted">
        {t('explanation')}
      </Text>
      {entry && <WidgetPreview header={header} entry={entry} />}
      <Text variant="caption" color="textMuted">
        {t('howToAdd')}
      </Text>
    </SettingsLayout>
  );
}
