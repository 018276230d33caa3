import { useTranslation } from 'react-i18next';
import type { Urgency } from '../../domain/records';
import { Tag } from '../Tag/Tag';
import { URGENCY_TONES } from './urgencyTones';

export interface UrgencyTagProps {
  urgency: Urgency;
  /** Also shows normal and low urgency, which carry no tag in lists. */
  isAlwaysVisible?: boolean;
}

export function UrgencyTag({ urgency, isAlwaysVisible = false }: UrgencyTagProps) {
  const { t } = useTranslation();
  if (!isAlwaysVisible && (urgency === 'normal' || urgency === 'low')) {
    return null;
  }
  const label = t(`urgency.${urgency}`);
  return (
    <Tag
      icon="flag"
      tone={URGENCY_TONES[urgency]}
      label={label}
      accessibilityLabel={t('urgency.label', { urgency: label })}
    />
  );
}
