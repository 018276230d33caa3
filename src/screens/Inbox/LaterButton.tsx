import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { useStyles } from '../../theme';
import { createStyles } from './InboxScreen.styles';

export function LaterButton({ count }: { count: number }) {
  const { t } = useTranslation('inbox');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  return (
    <Button
      variant="text"
      size="medium"
      icon="clock"
      label={t('later.count', { count })}
      onPress={() => navigation.navigate('Later')}
      style={styles.laterButton}
    />
  );
}
