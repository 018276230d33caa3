import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { Screen } from '../../components/Screen/Screen';
import { SyncedEmptyState } from '../../components/Sync/SyncedEmptyState';
import { useRecord } from '../../hooks/useRecord';
import type { RootScreenProps } from '../../navigation/routes';
import { useStyles } from '../../theme';
import { ShareForm } from './ShareForm';
import { createStyles } from './ShareReview.styles';

export function ShareReviewScreen({ route, navigation }: RootScreenProps<'ShareReview'>) {
  const { t } = useTranslation(['sharing', 'common']);
  const styles = useStyles(createStyles);
  const { taskId, noticeId } = route.params;
  const task = useRecord('task', taskId);
  return (
    <Screen edges={['top', 'bottom']} avoidsKeyboard>
      <NavigationHeader title={t('title')} onClose={navigation.goBack} />
      {task ? (
        <ShareForm key={`${taskId}/${noticeId}`} task={task} noticeId={noticeId} />
      ) : (
        <ScrollView>
          <SyncedEmptyState
            icon="eye-off"
            message={t('missingTask')}
            action={{ label: t('common:actions.back'), onPress: navigation.goBack }}
            style={styles.emptyState}
          />
        </ScrollView>
      )}
    </Screen>
  );
}
