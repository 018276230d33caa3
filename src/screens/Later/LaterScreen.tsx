import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { InboxItemSummary } from '../../components/InboxItemSummary/InboxItemSummary';
import { SectionedListScreen } from '../../components/SectionedListScreen/SectionedListScreen';
import { SnoozeSheet } from '../../components/SnoozeSheet/SnoozeSheet';
import { Touchable } from '../../components/Touchable/Touchable';
import { WrapRow } from '../../components/WrapRow/WrapRow';
import { buildLaterEntries, SOMEDAY_SECTION } from '../../domain/inbox/inboxSections';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFiling } from '../../hooks/useFiling';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useRecord } from '../../hooks/useRecord';
import { useToday } from '../../hooks/useToday';
import { useFormatters } from '../../i18n';
import { selectLaterItems } from '../../redux/selectors/inbox';
import { styles } from './LaterScreen.styles';

export function LaterScreen() {
  const { t } = useTranslation('inbox');
  const { formatDate } = useFormatters();
  const { fileItems } = useFiling();
  const today = useToday();
  const items = useAppSelector((state) => selectLaterItems(state, today));
  const entries = useMemo(() => buildLaterEntries(items), [items]);
  const [rescheduledId, setRescheduledId] = useState<string | null>(null);
  const rescheduledItems = items.filter(({ id }) => id === rescheduledId);
  return (
    <>
      <SectionedListScreen
        title={t('later.title')}
        entries={entries}
        formatSection={(date) => (date === SOMEDAY_SECTION ? t('later.someday') : formatDate(date))}
        renderRow={(itemId) => <LaterRow itemId={itemId} onReschedule={setRescheduledId} />}
        emptyState={{ icon: 'clock', title: t('later.emptyTitle'), message: t('later.empty') }}
      />
      <SnoozeSheet
        isOpen={rescheduledItems.length > 0}
        onClose={() => setRescheduledId(null)}
        items={rescheduledItems}
        onSelect={(ids, snoozedUntil) => fileItems(ids, { outcome: 'snoozed', snoozedUntil })}
      />
    </>
  );
}

interface LaterRowProps {
  itemId: string;
  onReschedule: (itemId: string) => void;
}

const LaterRow = memo(function LaterRow({ itemId, onReschedule }: LaterRowProps) {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const { fileItems } = useFiling();
  const today = useToday();
  const isNarrow = useIsNarrowWindow();
  const item = useRecord('inboxItem', itemId);
  if (!item) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Touchable
        feedback="dim"
        onPress={() => navigation.navigate('Clarify', { itemId })}
        style={styles.cardContent}
      >
        <InboxItemSummary item={item} />
      </Touchable>
      <WrapRow gap={8} style={styles.buttons}>
        <Button
          size="small"
          variant="tint"
          icon={isNarrow ? undefined : 'inbox'}
          label={t('later.bringBack')}
          onPress={() => fileItems([itemId], { outcome: 'snoozed', snoozedUntil: today })}
        />
        <Button
          size="small"
          variant="secondary"
          icon={isNarrow ? undefined : 'calendar-clock'}
          label={t('later.reschedule')}
          onPress={() => onReschedule(itemId)}
        />
      </WrapRow>
    </Card>
  );
});
