import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useRecord } from '../../hooks/useRecord';
import { getShareRequest } from '../../redux/mutations/members';
import { sheetClosed } from '../../redux/slices/shellSlice';
import type { Notice } from '../../sync/notice';
import { Button } from '../Button/Button';
import { WrapRow } from '../WrapRow/WrapRow';

/** Reopens Share review with the choices that `notice` holds. */
export function ReviewAgainButton({ notice }: { notice: Notice }) {
  const { t } = useTranslation('sharing');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const task = useRecord('task', getShareRequest(notice.mutation)?.taskId);
  if (!task) {
    return null;
  }

  function openShareReview(taskId: string) {
    dispatch(sheetClosed());
    navigation.navigate('ShareReview', { taskId, noticeId: notice.id });
  }

  return (
    <WrapRow>
      <Button size="small" label={t('reviewAgain')} onPress={() => openShareReview(task.id)} />
    </WrapRow>
  );
}
