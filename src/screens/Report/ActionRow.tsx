import { View } from 'react-native';
import { ListRow } from '../../components/ListRow/ListRow';
import { Text } from '../../components/Text/Text';
import type { ReportAction } from '../../domain/records';
import { useStyles } from '../../theme';
import { createStyles } from './Report.styles';

interface ActionRowProps {
  action: ReportAction;
  rank: number;
  onPress: () => void;
}

export function ActionRow({ action, rank, onPress }: ActionRowProps) {
  const styles = useStyles(createStyles);
  return (
    <ListRow
      title={action.text}
      subtitle={action.reason}
      onPress={onPress}
      startAccessory={
        <View style={styles.rank}>
          <Text variant="label" color="onTint" maxFontSizeMultiplier={1.4}>
            {rank}
          </Text>
        </View>
      }
    />
  );
}
