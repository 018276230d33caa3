import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow/ListRow';
import { usePermissionStatus } from '../../hooks/usePermissionStatus';

export function PermissionsRow() {
  const { t } = useTranslation(['settings', 'permissions']);
  const { navigate } = useNavigation();
  const statuses = [
    usePermissionStatus('location'),
    usePermissionStatus('calendar'),
    usePermissionStatus('contacts'),
    usePermissionStatus('notifications'),
  ];
  const grantedCount = statuses.filter((status) => status === 'granted').length;
  return (
    <ListRow
      icon="shield-check"
      title={t('permissions:title')}
      value={
        statuses.includes(null)
          ? undefined
          : t('permissionCount', { grantedCount, totalCount: statuses.length })
      }
      onPress={() => navigate('Permissions')}
    />
  );
}
