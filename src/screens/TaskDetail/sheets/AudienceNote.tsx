import { View } from 'react-native';
import { Icon } from '../../../components/Icon/Icon';
import { Text } from '../../../components/Text/Text';
import type { Comment, Task } from '../../../domain/records';
import { useParticipants } from '../useParticipants';
import { styles } from './AudienceNote.styles';

/** Says who will read the comment that a sheet is about to save. */
export function AudienceNote({ task, visibility }: { task: Task } & Pick<Comment, 'visibility'>) {
  const { describeAudience } = useParticipants(task);
  return (
    <View style={styles.note}>
      <Icon name={visibility === 'private' ? 'lock' : 'users'} size={14} color="textMuted" />
      <Text variant="caption" color="textMuted" style={styles.text}>
        {describeAudience(visibility)}
      </Text>
    </View>
  );
}
