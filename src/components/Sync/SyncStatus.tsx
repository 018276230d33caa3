import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useRequest } from '../../hooks/useRequest';
import { selectPendingItems, selectSyncBlocker } from '../../redux/selectors/sync';
import { sheetClosed } from '../../redux/slices/shellSlice';
import { syncNow } from '../../redux/thunks/sync';
import { useStyles } from '../../theme';
import { Button } from '../Button/Button';
import { Text } from '../Text/Text';
import { createStyles } from './Sync.styles';
import { SyncProgress } from './SyncProgress';
import { useSyncHeadline } from './useSyncHeadline';

export function SyncStatus() {
  const { t } = useTranslation('sync');
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { isPending, runRequest } = useRequest();
  const blocker = useAppSelector(selectSyncBlocker);
  const pendingCount = useAppSelector((state) => selectPendingItems(state).length);

  function getExplanation() {
    if (pendingCount === 0) {
      return t('syncedMessage');
    }
    if (!blocker) {
      return t('sending');
    }
    const reason = t(`blockers.${blocker}`);
    return blocker === 'unauthorized'
      ? reason
      : t('twoSentences', { first: reason, second: t('willRetry') });
  }

  function openSignIn() {
    dispatch(sheetClosed());
    navigation.navigate('SignInAgain');
  }

  return (
    <>
      <View style={styles.status}>
        <SyncProgress size={56} />
        <View style={styles.statusTexts}>
          <Text variant="subtitle">{useSyncHeadline()}</Text>
          <Text variant="bodySmall" color="textMuted">
            {getExplanation()}
          </Text>
        </View>
      </View>
      {blocker === 'unauthorized' && <Button label={t('signIn')} onPress={openSignIn} />}
      {blocker !== 'unauthorized' && blocker !== 'offline' && (
        <Button
          variant="secondary"
          icon="refresh-cw"
          label={t('syncNow')}
          isLoading={isPending}
          onPress={() => runRequest(() => dispatch(syncNow()))}
        />
      )}
    </>
  );
}
