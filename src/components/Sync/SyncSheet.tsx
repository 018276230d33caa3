import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectNotices } from '../../redux/selectors/sync';
import { sheetClosed } from '../../redux/slices/shellSlice';
import { Sheet } from '../Sheet/Sheet';
import { NoticeCard } from './NoticeCard';
import { PendingChanges } from './PendingChanges';
import { SyncStatus } from './SyncStatus';

/** The sheet does not virtualise. Dismissing a notice reveals the next. */
const MAX_NOTICE_COUNT = 20;

/** What is waiting to be sent and why, and what became of changes that were not accepted. */
export function SyncSheet() {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector((state) => state.shell.openSheet === 'sync');
  const notices = useAppSelector(selectNotices);
  return (
    <Sheet isOpen={isOpen} title={t('title')} onClose={() => dispatch(sheetClosed())}>
      {notices.slice(0, MAX_NOTICE_COUNT).map((notice) => (
        <NoticeCard key={notice.id} notice={notice} />
      ))}
      <SyncStatus />
      <PendingChanges />
    </Sheet>
  );
}
