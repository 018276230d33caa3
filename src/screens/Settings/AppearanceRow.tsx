import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow/ListRow';
import { OptionSheet } from '../../components/OptionSheet/OptionSheet';
import { useLocalValue } from '../../hooks/useLocalValue';
import { appearancePreference } from '../../redux/localValues/preferences';
import type { Appearance } from '../../theme';

const APPEARANCE_OPTIONS = [
  { value: 'system', icon: 'smartphone' },
  { value: 'light', icon: 'sun' },
  { value: 'dark', icon: 'moon' },
] as const;

export function AppearanceRow() {
  const { t } = useTranslation('settings');
  const [appearance, setAppearance] = useLocalValue(appearancePreference);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="sun-moon"
        title={t('appearance.title')}
        value={t(`appearance.${appearance}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet<Appearance>
        isOpen={isSheetOpen}
        title={t('appearance.title')}
        options={APPEARANCE_OPTIONS.map((option) => ({
          ...option,
          label: t(`appearance.${option.value}`),
        }))}
        value={appearance}
        onSelect={setAppearance}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
