import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n';

const METERS_PER_KILOMETER = 1000;

/** Returns a function that formats meters as "150 m" or "1.5 km". */
export function useFormatDistance(): (meters: number) => string {
  const { t } = useTranslation('places');
  const { formatNumber } = useFormatters();
  return (meters) =>
    meters < METERS_PER_KILOMETER
      ? t('meters', { value: formatNumber(meters) })
      : t('kilometers', { value: formatNumber(meters / METERS_PER_KILOMETER) });
}
