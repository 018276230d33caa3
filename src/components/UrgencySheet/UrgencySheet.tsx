import { useTranslation } from 'react-i18next';
import type { Urgency } from '../../domain/capture/types';
import { URGENCIES } from '../../domain/capture/urgencyWords';
import { OptionSheet, type Option } from '../OptionSheet/OptionSheet';
import type { SheetStateProps } from '../Sheet/Sheet';
import { URGENCY_TONES } from '../UrgencyTag/urgencyTones';

export interface UrgencySheetProps extends SheetStateProps {
  value: Urgency;
  /** Called after `onClose`. */
  onSelect: (urgency: Urgency) => void;
}

export function UrgencySheet(props: UrgencySheetProps) {
  const { t } = useTranslation();
  const options = URGENCIES.map((urgency): Option<Urgency> => ({
    value: urgency,
    label: t(`urgency.${urgency}`),
    icon: 'flag',
    tone: URGENCY_TONES[urgency],
  }));
  return <OptionSheet {...props} title={t('urgency.title')} options={options} />;
}
