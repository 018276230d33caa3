import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectNotices, selectPendingItems, selectSyncBlocker } from '../../redux/selectors/sync';
import { sheetOpened } from '../../redux/slices/shellSlice';
import { useStyles } from '../../theme';
import { Banner } from '../Banner/Banner';
import { createStyles } from './Sync.styles';
import { getSyncIcon } from './getSyncIcon';

/** The offline bar and the count of notices, under a screen's header. It includes the gutter. */
export function SyncBanner() {
  const { t } = useTranslation('sync');
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const blocker = useAppSelector(selectSyncBlocker);
  const savedCount = useAppSelector((state) => (blocker ? selectPendingItems(state).length : 0));
  const noticeCount = useAppSelector((state) => selectNotices(state).length);
  if (!blocker && noticeCount === 0) {
    return null;
  }

  function addSavedCount(reason: string) {
    const second = t('savedHere', { count: savedCount });
    return savedCount > 0 ? t('twoSentences', { first: reason, second }) : reason;
  }

  const signInAction = { label: t('signIn'), onPress: () => navigation.navigate('SignInAgain') };
  return (
    <View style={styles.banners}>
      {blocker && (
        <Banner
          icon={getSyncIcon(blocker, savedCount)}
          message={addSavedCount(t(`blockers.${blocker}`))}
          action={blocker === 'unauthorized' ? signInAction : undefined}
        />
      )}
      {noticeCount > 0 && (
        <Banner
          tone="info"
          icon="circle-alert"
          message={t('noticeCount', { count: noticeCount })}
          action={{ label: t('view'), onPress: () => dispatch(sheetOpened('sync')) }}
        />
      )}
    </View>
  );
}
