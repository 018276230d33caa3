import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { Tag } from '../../components/Tag/Tag';
import { Touchable } from '../../components/Touchable/Touchable';
import { UserText } from '../../components/UserText/UserText';
import type { ReportSource } from '../../domain/records';
import { useFormatters } from '../../i18n/useFormatters';
import { useStyles } from '../../theme';
import { createStyles } from './Report.styles';
import { SourceRow } from './SourceRow';

interface SourceGroupRowProps {
  label: string;
  sources: ReportSource[];
  onOpenSource: (source: ReportSource) => void;
}

export function SourceGroupRow({ label, sources, onOpenSource }: SourceGroupRowProps) {
  const { formatNumber } = useFormatters();
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        feedback="dim"
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.row, styles.groupHeader]}
      >
        <UserText variant="row" style={styles.titles}>
          {label}
        </UserText>
        <Tag label={formatNumber(sources.length)} style={styles.count} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
      </Touchable>
      {isExpanded &&
        sources.map((source) => (
          <SourceRow key={source.id} source={source} onOpen={onOpenSource} />
        ))}
    </View>
  );
}
