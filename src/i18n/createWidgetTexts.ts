import type { Language } from '../domain/languages';
import type { WidgetTexts } from '../domain/widgets/buildWidgetSnapshot';
import { i18n } from './i18n';

export function createWidgetTexts(language: Language): WidgetTexts {
  const t = i18n.getFixedT(language, ['widgets', 'common', 'contexts']);
  return {
    language,
    gardenTitle: t('garden'),
    captureLabel: t('common:tabs.capture'),
    totalLabel: t('totalLabel'),
    emptyMessage: t('widgets:empty'),
    signedOutMessage: t('signedOut'),
    seedlingLabel: t('seedling'),
    formatUrgency: (urgency) => t(`common:urgency.${urgency}`),
    formatContext: ({ type, name }) =>
      type === 'place' ? t('contexts:suggestion.atPlace', { name }) : name,
    formatWiltedGoal: (title) => t('wiltedPlant', { title }),
  };
}
