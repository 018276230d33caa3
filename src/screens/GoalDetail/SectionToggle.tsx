import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { styles } from './GoalDetail.styles';
import type { ClosedSection } from './goalRows';

interface SectionToggleProps {
  section: ClosedSection;
  taskCount: number;
  isExpanded: boolean;
  onToggle: () => void;
}

export function SectionToggle({ section, taskCount, isExpanded, onToggle }: SectionToggleProps) {
  const { t } = useTranslation('garden');
  return (
    <Touchable aria-expanded={isExpanded} feedback="dim" onPress={onToggle} style={styles.toggle}>
      <Text variant="row" color="textMuted">
        {t(`detail.${section}`, { number: taskCount })}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textMuted" />
    </Touchable>
  );
}
