import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { Icon } from '../../components/Icon/Icon';
import { IconTile } from '../../components/IconTile/IconTile';
import { Tag } from '../../components/Tag/Tag';
import { Text } from '../../components/Text/Text';
import { WrapRow } from '../../components/WrapRow/WrapRow';
import type { Report } from '../../domain/records';
import { isolateText } from '../../domain/text/isolateText';
import { useFormatters } from '../../i18n/useFormatters';
import { useTheme } from '../../theme';
import { styles } from './Reports.styles';

export function ReportCard({ report, onPress }: { report: Report; onPress: () => void }) {
  const { t } = useTranslation('reports');
  const { formatDateTime } = useFormatters();
  const { direction } = useTheme();
  const { nextActions, delegated, groups } = report;
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile icon="sparkles" />
      <View style={styles.cardContent}>
        <Text variant="row" weight="semiBold" numberOfLines={2}>
          {groups.map(({ label }) => isolateText(label, direction)).join(' · ')}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatDateTime(report.createdAt)}
        </Text>
        <WrapRow style={styles.tags}>
          <Tag tone="tint" label={t('list.actionCount', { total: nextActions.length })} />
          {delegated.length > 0 && (
            <Tag tone="info" label={t('list.delegatedCount', { total: delegated.length })} />
          )}
        </WrapRow>
      </View>
      <Icon name="chevron-right" size={18} color="textMuted" />
    </Card>
  );
}
