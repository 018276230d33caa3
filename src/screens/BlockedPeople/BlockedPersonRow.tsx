import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { PersonRow } from '../../components/Sharing/PersonRow';
import { getMemberName } from '../../domain/conversation/participants';
import type { Block } from '../../domain/records';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { styles } from './BlockedPeople.styles';

export function BlockedPersonRow({ block, onUnblock }: { block: Block; onUnblock: () => void }) {
  const { t } = useTranslation('sharing');
  const isLargeText = useIsLargeText();
  const name = getMemberName(block);
  const button = (
    <Button
      size="small"
      variant="tint"
      label={t('blocked.unblock')}
      aria-label={t('blocked.unblockNamed', { name })}
      onPress={onUnblock}
      style={isLargeText && styles.stackedButton}
    />
  );
  return (
    <PersonRow
      name={name}
      subtitle={block.email}
      control={!isLargeText && button}
      footer={isLargeText && button}
    />
  );
}
