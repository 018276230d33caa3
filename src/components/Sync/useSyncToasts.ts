import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectNotices } from '../../redux/selectors/sync';
import { sheetOpened } from '../../redux/slices/shellSlice';
import { showToast } from '../Toast/showToast';

/** Tells the user, on whichever screen, of a new notice or a write that storage refused. */
export function useSyncToasts(): void {
  const { t } = useTranslation(['sync', 'errors']);
  const dispatch = useAppDispatch();

  const notices = useAppSelector(selectNotices);
  const isSheetOpen = useAppSelector((state) => state.shell.openSheet === 'sync');
  const previousNotices = useRef(notices);
  useEffect(() => {
    const newNotice = notices.find((notice) => !previousNotices.current.includes(notice));
    previousNotices.current = notices;
    if (newNotice && newNotice.kind !== 'discarded' && !isSheetOpen) {
      showToast({
        message: t(`notices.${newNotice.kind}.title`),
        action: { label: t('view'), onPress: () => dispatch(sheetOpened('sync')) },
      });
    }
  }, [dispatch, isSheetOpen, notices, t]);

  const failedWriteCount = useAppSelector((state) => state.sync.failedWriteCount);
  const previousFailedWriteCount = useRef(failedWriteCount);
  useEffect(() => {
    if (failedWriteCount > previousFailedWriteCount.current) {
      showToast({ message: t('errors:storageFull'), position: 'top' });
    }
    previousFailedWriteCount.current = failedWriteCount;
  }, [failedWriteCount, t]);
}
