import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton/IconButton';

export function ReportsButton() {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="sparkles"
      label={t('list.title')}
      onPress={() => navigation.navigate('Reports')}
    />
  );
}
