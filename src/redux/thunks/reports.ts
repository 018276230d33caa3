import { RequestError } from '../../api/RequestError';
import { toCalendarDate } from '../../domain/dates/calendarDate';
import type { Language } from '../../domain/languages';
import type { Report } from '../../domain/records';
import { savedReports } from '../localValues/savedReports';
import { selectExistingSourceIds } from '../selectors/reports';
import { selectIsOnline, selectPendingItems } from '../selectors/sync';
import type { AppThunk } from '../store';
import { callApi, syncNow } from './sync';

/** Longer than the greatest `LANGUAGE_MODEL_TIMEOUT_MS` that the server accepts. */
const REPORT_TIMEOUT_MS = 120_000;

/** Sends pending changes first, so that the report describes what the user sees. Stores nothing. */
export function generateReport(
  selectedIds: readonly string[],
  locale: Language,
  signal: AbortSignal,
): AppThunk<Promise<Report>> {
  return async (dispatch, getState, { services }) => {
    if (selectIsOnline(getState()) && selectPendingItems(getState()).length > 0) {
      await dispatch(syncNow());
    }
    if (!selectIsOnline(getState()) || selectPendingItems(getState()).length > 0) {
      throw new RequestError('network');
    }
    const sourceIds = selectExistingSourceIds(getState(), selectedIds);
    const regionCode = services.localization.getRegionCode();
    const body = { sourceIds, locale, regionCode, today: toCalendarDate(new Date()) };
    return dispatch(callApi('createReport', { body }, { timeoutMs: REPORT_TIMEOUT_MS, signal }));
  };
}

/** Resolves with false if storage failed. The report is then not listed as saved. */
export function saveReport(report: Report): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const isStored = await dispatch(savedReports.getEntry(report.id).saveValue(report));
    if (!isStored) {
      await dispatch(deleteReport(report.id));
    }
    return isStored;
  };
}

export function deleteReport(reportId: string): AppThunk<Promise<boolean>> {
  return savedReports.getEntry(reportId).saveValue(null);
}
