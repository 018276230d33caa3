import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast/showToast';
import type { Report } from '../../domain/records';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { savedReports } from '../../redux/localValues/savedReports';
import { deleteReport, saveReport } from '../../redux/thunks/reports';

/** Saves or deletes `report`, and returns to the list. Undo saves it, even if it never was saved. */
export function useReportActions(report: Report) {
  const { t } = useTranslation(['reports', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isSaved = useAppSelector(savedReports.getEntry(report.id).selectValue) !== null;
  // With large text, the list's footer reaches above a toast's default position.
  const position = useIsLargeText() ? 'top' : 'bottom';
  const returnToList = () => navigation.dispatch(StackActions.popTo('Reports'));

  async function saveAndClose() {
    if (await dispatch(saveReport(report))) {
      returnToList();
      showToast({ message: t('report.saved'), position });
    }
  }

  async function deleteAndClose() {
    returnToList();
    if (await dispatch(deleteReport(report.id))) {
      const undoDeletion = () => void dispatch(saveReport(report));
      showToast({
        message: t('report.deleted'),
        action: { label: t('common:actions.undo'), onPress: undoDeletion },
        position,
      });
    }
  }

  return { isSaved, saveAndClose, deleteAndClose };
}
