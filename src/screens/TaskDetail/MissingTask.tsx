import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { SyncBanner } from '../../components/Sync/SyncBanner';
import { SyncedEmptyState } from '../../components/Sync/SyncedEmptyState';
import { Text } from '../../components/Text/Text';
import { UserText } from '../../components/UserText/UserText';
import { useCopyText } from '../../hooks/useCopyText';
import { useLocalValue } from '../../hooks/useLocalValue';
import { commentDrafts } from '../../redux/localValues/commentDrafts';
import { styles } from './TaskDetailScreen.styles';

interface MissingTaskProps {
  taskId: string;
  onBack: () => void;
}

/** The screen of a task that is not on the device. It offers the task's draft for copying. */
export function MissingTask({ taskId, onBack }: MissingTaskProps) {
  const { t } = useTranslation(['conversation', 'common']);
  const copyText = useCopyText();
  const [draft] = useLocalValue(commentDrafts.getEntry(taskId));
  return (
    <>
      <NavigationHeader onBack={onBack} />
      <SyncBanner />
      <ScrollView contentContainerStyle={styles.centered}>
        <SyncedEmptyState
          icon="eye-off"
          title={t('missing.title')}
          message={t('missing.message')}
          action={{ label: t('missing.action'), onPress: onBack }}
        />
        {draft.text !== '' && (
          <Card style={styles.draft}>
            <Text variant="label" color="textMuted">
              {t('missing.draft')}
            </Text>
            <UserText selectable align="natural">
              {draft.text}
            </UserText>
            <Button
              size="small"
              variant="tint"
              icon="copy"
              label={t('common:actions.copy')}
              onPress={() => copyText(draft.text)}
            />
          </Card>
        )}
      </ScrollView>
    </>
  );
}
