import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectUser } from '../../redux/selectors/session';
import { SIZES } from '../../theme';
import { Avatar } from '../Avatar/Avatar';
import { Touchable } from '../Touchable/Touchable';

/** The header button that shows the user's avatar and opens Settings. */
export function SettingsButton() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const displayName = useAppSelector((state) => selectUser(state)?.displayName);
  return (
    <Touchable aria-label={t('title')} onPress={() => navigation.navigate('Settings')}>
      <Avatar name={displayName ?? ''} size={SIZES.touchTarget} tone="tint" />
    </Touchable>
  );
}
