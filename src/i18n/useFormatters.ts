import { useMemo } from 'react';
import { useServices } from '../hooks/useServices';
import { useToday } from '../hooks/useToday';
import { createFormatters, type Formatters } from './createFormatters';
import { useLanguage } from './useLanguage';

/** Returns formatters for the interface language, the device's region and the current date. */
export function useFormatters(): Formatters {
  const { localization } = useServices();
  const language = useLanguage();
  const today = useToday();
  return useMemo(
    () => createFormatters(language, localization.getRegionCode(), today),
    [language, localization, today],
  );
}
