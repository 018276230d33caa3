import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addDays, type CalendarDate } from '../../domain/dates/calendarDate';
import { getNextWeekStart } from '../../domain/dates/workingWeek';
import { getReturnDate, isItemDue } from '../../domain/inbox/inboxItem';
import type { InboxItem } from '../../domain/records';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useFormatters } from '../../i18n';
import { Banner } from '../Banner/Banner';
import { Calendar } from '../Calendar/Calendar';
import { ListRow } from '../ListRow/ListRow';
import { Sheet, type SheetStateProps } from '../Sheet/Sheet';

export interface SnoozeSheetProps extends SheetStateProps {
  items: readonly Pick<InboxItem, 'id' | 'text' | 'tokens'>[];
  /** Called after `onClose`. `itemIds` omits the items that are already due. Null is "Someday". */
  onSelect: (itemIds: string[], snoozedUntil: CalendarDate | null) => void;
  /** Offers "Skip for now". Called after `onClose`. */
  onSkip?: () => void;
}

/** Asks until when to hide inbox items. */
export function SnoozeSheet({ isOpen, ...props }: SnoozeSheetProps) {
  const { t } = useTranslation('inbox');
  return (
    <Sheet isOpen={isOpen} onClose={props.onClose} title={t('later.title')}>
      <SnoozeChoices {...props} />
    </Sheet>
  );
}

function SnoozeChoices({ items, onSelect, onSkip, onClose }: Omit<SnoozeSheetProps, 'isOpen'>) {
  const { t } = useTranslation(['inbox', 'common']);
  const { formatDate, formatDateAs } = useFormatters();
  const { localization } = useServices();
  const today = useToday();
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const tomorrow = addDays(today, 1);
  const nextWeek = getNextWeekStart(today, localization.getRegionCode());
  const itemIds = items.filter((item) => !isItemDue(item, today)).map(({ id }) => id);
  const dueCount = items.length - itemIds.length;
  const dueAt = items.length === 1 && items[0] ? getReturnDate(items[0], null) : null;

  function selectDate(date: CalendarDate | null) {
    onClose();
    onSelect(itemIds, date);
  }

  const rowProps = { hasChevron: false, isDisabled: itemIds.length === 0 };
  return (
    <>
      {dueCount > 0 && (
        <Banner icon="calendar" message={t('later.alreadyDue', { count: dueCount })} />
      )}
      {dueCount === 0 && dueAt !== null && (
        <Banner
          tone="info"
          icon="calendar"
          message={t('later.returnsByDueDate', { date: formatDate(dueAt) })}
        />
      )}
      {isCalendarVisible ? (
        <Calendar value={null} minDate={tomorrow} onSelect={selectDate} />
      ) : (
        <View>
          {onSkip && (
            <ListRow
              icon="skip-forward"
              title={t('later.skip')}
              hasChevron={false}
              onPress={() => {
                onClose();
                onSkip();
              }}
            />
          )}
          <ListRow
            {...rowProps}
            icon="sunrise"
            title={t('common:dates.tomorrow')}
            value={formatDateAs(tomorrow, 'shortWithWeekday')}
            onPress={() => selectDate(tomorrow)}
          />
          <ListRow
            {...rowProps}
            icon="calendar-days"
            title={t('common:dates.nextWeek')}
            value={formatDateAs(nextWeek, 'shortWithWeekday')}
            onPress={() => selectDate(nextWeek)}
          />
          <ListRow
            {...rowProps}
            hasChevron
            icon="calendar"
            title={t('later.pickDate')}
            onPress={() => setIsCalendarVisible(true)}
          />
          <ListRow
            {...rowProps}
            icon="moon"
            title={t('later.someday')}
            onPress={() => selectDate(null)}
          />
        </View>
      )}
    </>
  );
}
