import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Chip } from '../../components/Chip/Chip';
import { CONTEXT_ICONS } from '../../components/ContextSheet/contextIcons';
import type { IconName } from '../../components/Icon/Icon';
import { OptionSheet } from '../../components/OptionSheet/OptionSheet';
import { NO_GOAL_ID, type NextFilter } from '../../domain/next/nextFilter';
import { useRecord } from '../../hooks/useRecord';
import { styles } from './NextScreen.styles';
import { useFilterOptions, type FilterField } from './useFilterOptions';

const CRITERIA = ['contextId', 'goalId', 'urgency', 'window'] as const;

type Criterion = (typeof CRITERIA)[number];

interface FilterBarProps {
  filter: NextFilter;
  onChange: (changes: Partial<NextFilter>) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps) {
  const { t } = useTranslation(['next', 'common', 'contexts']);
  const navigation = useNavigation();
  const [sheet, setSheet] = useState({ field: 'view' as FilterField, isOpen: false });
  const options = useFilterOptions(filter, sheet.field, sheet.isOpen);
  const context = useRecord('context', filter.contextId);
  const goal = useRecord('goal', filter.goalId);
  const valueLabels: Record<Criterion, string | null | undefined> = {
    contextId: context?.name,
    goalId: filter.goalId === NO_GOAL_ID ? t('filters.noGoal') : goal?.title,
    urgency: filter.urgency && t(`common:urgency.${filter.urgency}`),
    window: filter.window && t(`windows.${filter.window}`),
  };
  const icons: Record<Criterion, IconName> = {
    contextId: CONTEXT_ICONS[context?.type ?? 'manual'],
    goalId: 'sprout',
    urgency: 'flag',
    window: 'calendar',
  };
  const viewLabel = t(`views.${filter.view}`);
  // Applied criteria come first, so that none is scrolled out of sight.
  const appliedCriteria = CRITERIA.filter((field) => filter[field] !== null);
  const otherCriteria = CRITERIA.filter((field) => filter[field] === null);
  const openSheet = (field: FilterField) => setSheet({ field, isOpen: true });

  return (
    <>
      <ScrollView
        // A new key resets the scroll offset.
        key={appliedCriteria.join()}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.filters}
      >
        <Chip
          tone="primary"
          isDropdown
          label={viewLabel}
          accessibilityLabel={t('filters.applied', { name: t('filters.view'), value: viewLabel })}
          onPress={() => openSheet('view')}
        />
        {appliedCriteria.map((field) => (
          <Chip
            key={field}
            isSelected
            icon={icons[field]}
            label={valueLabels[field] ?? ''}
            accessibilityLabel={t('filters.applied', {
              name: t(`filters.${field}`),
              value: valueLabels[field],
            })}
            onPress={() => openSheet(field)}
            onDismiss={() => onChange({ [field]: null })}
            style={styles.filterChip}
          />
        ))}
        {otherCriteria.map((field) => (
          <Chip
            key={field}
            isDropdown
            label={t(`filters.${field}`)}
            onPress={() => openSheet(field)}
          />
        ))}
      </ScrollView>
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
        title={t(`filters.${sheet.field}`)}
        options={options}
        value={filter[sheet.field]}
        onSelect={(value) => onChange({ [sheet.field]: value })}
      >
        {sheet.field === 'contextId' && (
          <Button
            variant="secondary"
            icon="sliders-horizontal"
            label={t('contexts:manage')}
            onPress={() => {
              setSheet({ ...sheet, isOpen: false });
              navigation.navigate('Contexts');
            }}
          />
        )}
      </OptionSheet>
    </>
  );
}
