import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionedListScreen } from '../../components/SectionedListScreen/SectionedListScreen';
import { toCalendarDate } from '../../domain/dates/calendarDate';
import { buildListEntries } from '../../domain/inbox/listEntries';
import { useAppSelector } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useToday';
import { useFormatters } from '../../i18n';
import { selectRecentClarifications } from '../../redux/selectors/clarifications';
import { ClarificationRow } from './ClarificationRow';

export function RecentlyClarifiedScreen() {
  const { t } = useTranslation('inbox');
  const { formatDate } = useFormatters();
  const today = useToday();
  const clarifications = useAppSelector((state) => selectRecentClarifications(state, today));
  const entries = useMemo(
    () => buildListEntries(clarifications, ({ clarifiedAt }) => toCalendarDate(clarifiedAt)),
    [clarifications],
  );
  return (
    <SectionedListScreen
      title={t('recent.title')}
      entries={entries}
      formatSection={formatDate}
      renderRow={(id) => <ClarificationRow clarificationId={id} />}
      emptyState={{ icon: 'history', title: t('recent.emptyTitle'), message: t('recent.empty') }}
    />
  );
}
