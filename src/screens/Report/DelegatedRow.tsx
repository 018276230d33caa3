import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { Icon } from '../../components/Icon/Icon';
import { Tag } from '../../components/Tag/Tag';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { UserText } from '../../components/UserText/UserText';
import { WrapRow } from '../../components/WrapRow/WrapRow';
import type { ReportDelegatedTask, ReportSource } from '../../domain/records';
import { useFormatters } from '../../i18n/useFormatters';
import { useStyles } from '../../theme';
import { AVATAR_SIZE, createStyles } from './Report.styles';

interface DelegatedRowProps {
  task: ReportDelegatedTask;
  latestComment: ReportSource['comment'] | undefined;
  onPress: () => void;
}

export function DelegatedRow({ task, latestComment, onPress }: DelegatedRowProps) {
  const { t } = useTranslation('reports');
  const { formatDate } = useFormatters();
  const styles = useStyles(createStyles);
  return (
    <Touchable feedback="dim" onPress={onPress} style={styles.delegatedRow}>
      <View style={styles.row}>
        <Avatar name={task.delegateName} tone="info" size={AVATAR_SIZE} />
        <View style={styles.titles}>
          <UserText variant="row">{task.title}</UserText>
          <UserText variant="caption" color="textMuted">
            {task.text}
          </UserText>
        </View>
        <Icon name="chevron-right" size={18} color="textMuted" />
      </View>
      {latestComment && (
        <View style={styles.quote}>
          <UserText variant="label" color="textMuted">
            {latestComment.authorName || t('report.formerTeammate')}
          </UserText>
          <UserText variant="bodySmall" numberOfLines={3}>
            {latestComment.excerpt}
          </UserText>
        </View>
      )}
      <WrapRow style={styles.tags}>
        <Tag icon="user-check" tone="info" label={task.delegateName} />
        {task.nextUpdateAt !== null && (
          <Text variant="caption" color="textMuted" style={styles.nextUpdate}>
            {t('report.nextUpdate', { date: formatDate(task.nextUpdateAt) })}
          </Text>
        )}
      </WrapRow>
    </Touchable>
  );
}
