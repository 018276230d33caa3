import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip/Chip';
import { UserText } from '../../components/UserText/UserText';
import { MAX_REPORT_SOURCE_COUNT, type SourceGroup } from '../../domain/reports/sourceSelection';
import { styles } from './NewReport.styles';
import type { SourceSelection } from './useSourceSelection';

export function GroupHeader({
  group,
  selection,
}: {
  group: SourceGroup;
  selection: SourceSelection;
}) {
  const { t } = useTranslation('reports');
  const { selectedIds, setSelected } = selection;
  const name = group.goal?.title ?? t(group.id === 'shared' ? 'picker.shared' : 'picker.noGoal');
  const selectedCount = selectedIds.filter((id) => group.taskIds.includes(id)).length;
  const isAtLimit = selectedIds.length === MAX_REPORT_SOURCE_COUNT;
  const isSelected = selectedCount === group.taskIds.length || (isAtLimit && selectedCount > 0);
  return (
    <View style={styles.groupHeader}>
      <UserText role="heading" variant="section" numberOfLines={2} style={styles.fill}>
        {name}
      </UserText>
      <Chip
        label={t('picker.selectAll')}
        accessibilityLabel={t('picker.selectAllIn', { name })}
        icon={isSelected ? 'check' : 'plus'}
        isSelected={isSelected}
        onPress={() => setSelected(group.taskIds, !isSelected)}
      />
    </View>
  );
}
