import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/useFormatters';

const MAX_NAME_COUNT = 3;

/** Returns a function that gives "Noa and Kenji", or "Noa, Kenji and 4 others". */
export function useFormatNames(): (names: readonly string[]) => string {
  const { t } = useTranslation('conversation');
  const { formatList } = useFormatters();
  return (names) => {
    if (names.length <= MAX_NAME_COUNT) {
      return formatList(names);
    }
    const listedNames = names.slice(0, MAX_NAME_COUNT - 1);
    const otherCount = names.length - listedNames.length;
    return formatList([...listedNames, t('people.others', { count: otherCount })]);
  };
}
