import { useTranslation } from 'react-i18next';
import { countCodePoints } from '../../domain/text/countCodePoints';
import { Text } from '../Text/Text';

const VISIBLE_RATIO = 0.9;

export interface LengthCounterProps {
  text: string;
  /** Maximum length in code points. */
  limit: number;
}

/** Shows the remaining or excess length once `text` reaches 90% of `limit`. */
export function LengthCounter({ text, limit }: LengthCounterProps) {
  const { t } = useTranslation();
  const length = countCodePoints(text);
  if (length < limit * VISIBLE_RATIO) {
    return null;
  }
  const isTooLong = length > limit;
  return (
    <Text
      variant="caption"
      align="end"
      color={isTooLong ? 'danger' : 'textMuted'}
      aria-live={isTooLong ? 'polite' : 'off'}
    >
      {isTooLong
        ? t('field.tooLong', { count: length - limit })
        : t('field.remaining', { count: limit - length })}
    </Text>
  );
}
