import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip/Chip';
import { CONTEXT_ICONS } from '../../components/ContextSheet/contextIcons';
import { ContextSheet } from '../../components/ContextSheet/ContextSheet';
import { DatePickerSheet } from '../../components/DatePickerSheet/DatePickerSheet';
import { UrgencySheet } from '../../components/UrgencySheet/UrgencySheet';
import { URGENCY_TONES } from '../../components/UrgencyTag/urgencyTones';
import { WrapRow } from '../../components/WrapRow/WrapRow';
import type { ItemFields } from '../../domain/clarify/itemFields';
import { useAppSelector } from '../../hooks/useAppStore';
import { useSheets } from '../../hooks/useSheets';
import { useFormatters } from '../../i18n';
import { selectContexts } from '../../redux/selectors/contexts';

interface AttributeChipsProps {
  fields: ItemFields;
  onChange: (changes: Partial<ItemFields>) => void;
  shouldShare: boolean;
  /** Undefined hides the Share chip. */
  onShareChange: ((shouldShare: boolean) => void) | undefined;
}

export function AttributeChips({
  fields,
  onChange,
  shouldShare,
  onShareChange,
}: AttributeChipsProps) {
  const { t } = useTranslation(['common', 'inbox']);
  const { formatDate, formatList } = useFormatters();
  const { dueAt, urgency, contextIds } = fields;
  const contexts = useAppSelector(selectContexts).filter(({ id }) => contextIds.includes(id));
  const { openSheet, getSheetProps } = useSheets<'date' | 'urgency' | 'context'>();
  return (
    <WrapRow gap={8}>
      <Chip
        icon="calendar"
        label={dueAt ? formatDate(dueAt) : t('dates.dueDate')}
        accessibilityLabel={dueAt ? t('dates.dueLabel', { date: formatDate(dueAt) }) : undefined}
        tone={dueAt ? 'tint' : undefined}
        onPress={() => openSheet('date')}
      />
      <Chip
        icon="flag"
        label={t(`urgency.${urgency}`)}
        accessibilityLabel={t('urgency.label', { urgency: t(`urgency.${urgency}`) })}
        tone={urgency === 'normal' ? undefined : URGENCY_TONES[urgency]}
        onPress={() => openSheet('urgency')}
      />
      <Chip
        icon={contexts[0] ? CONTEXT_ICONS[contexts[0].type] : 'map-pin'}
        label={formatList(contexts.map(({ name }) => name)) || t('inbox:clarify.context')}
        tone={contexts.length > 0 ? 'tint' : undefined}
        onPress={() => openSheet('context')}
      />
      {onShareChange && (
        <Chip
          icon={shouldShare ? 'user-check' : 'user-plus'}
          label={t('actions.share')}
          isSelected={shouldShare}
          onPress={() => onShareChange(!shouldShare)}
        />
      )}
      <DatePickerSheet
        {...getSheetProps('date')}
        value={dueAt}
        onSelect={(date) => onChange({ dueAt: date })}
        onClear={() => onChange({ dueAt: null })}
      />
      <UrgencySheet
        {...getSheetProps('urgency')}
        value={urgency}
        onSelect={(newUrgency) => onChange({ urgency: newUrgency })}
      />
      <ContextSheet
        {...getSheetProps('context')}
        contextIds={contextIds}
        onChange={(newContextIds) => onChange({ contextIds: newContextIds })}
      />
    </WrapRow>
  );
}
