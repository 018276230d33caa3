import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';

interface SelectionHeaderProps {
  selectedCount: number;
  onSelectAll: () => void;
  onClear: () => void;
}

/** Replaces the Inbox's header while items are selected. */
export function SelectionHeader({ selectedCount, onSelectAll, onClear }: SelectionHeaderProps) {
  const { t } = useTranslation(['inbox', 'common']);
  return (
    <ScreenHeader
      greeting={t('common:tabs.inbox')}
      title={t('selection.count', { count: selectedCount })}
      actions={
        <>
          <IconButton icon="list-checks" label={t('selection.selectAll')} onPress={onSelectAll} />
          <IconButton icon="x" label={t('selection.clear')} onPress={onClear} />
        </>
      }
    />
  );
}
