import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { showToast } from '../../components/Toast/showToast';
import { addSourceIds, MAX_REPORT_SOURCE_COUNT } from '../../domain/reports/sourceSelection';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectExistingSourceIds } from '../../redux/selectors/reports';

/** The selected tasks and comments. One that is deleted or no longer shared leaves the selection. */
export function useSourceSelection() {
  const { t } = useTranslation('reports');
  const [storedIds, setStoredIds] = useState<string[]>([]);
  const selectedIds = useAppSelector(
    (state) => selectExistingSourceIds(state, storedIds),
    shallowEqual,
  );

  function setSelected(ids: readonly string[], isSelected: boolean) {
    if (!isSelected) {
      setStoredIds(selectedIds.filter((id) => !ids.includes(id)));
      return;
    }
    const result = addSourceIds(selectedIds, ids);
    setStoredIds(result.selectedIds);
    if (result.isTruncated) {
      showToast({ message: t('picker.limit', { max: MAX_REPORT_SOURCE_COUNT }), position: 'top' });
    }
  }

  return { selectedIds, setSelected };
}

export type SourceSelection = ReturnType<typeof useSourceSelection>;
