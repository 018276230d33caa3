import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow/ListRow';
import { OptionSheet } from '../../components/OptionSheet/OptionSheet';
import { LANGUAGES, type Language } from '../../domain/languages';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLanguage } from '../../i18n';
import { languagePreference } from '../../redux/localValues/preferences';
import { chooseLanguage } from '../../redux/thunks/language';

/** Endonyms, so that a user can find their language in any interface language. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  he: 'עברית',
  es: 'Español',
  ja: '日本語',
};

export function LanguageRow() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const preference = useAppSelector(languagePreference.selectValue);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="languages"
        title={t('language.title')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet<typeof preference>
        isOpen={isSheetOpen}
        title={t('language.title')}
        options={[
          { value: 'system', label: t('language.system') },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={preference}
        onSelect={(value) => dispatch(chooseLanguage(value))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
