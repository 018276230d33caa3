import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroCard } from '../../components/HeroCard/HeroCard';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { SettingsLayout } from '../../components/SettingsLayout/SettingsLayout';
import { Text } from '../../components/Text/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { PERMISSION_NAMES } from '../../services/permissions';
import { PermissionRow } from './PermissionRow';
import { styles } from './PermissionsScreen.styles';

const EXPLANATIONS = [
  { name: 'onDevice', icon: 'smartphone' },
  { name: 'saved', icon: 'cloud-check' },
  { name: 'remote', icon: 'messages-square' },
] as const;

export function PermissionsScreen() {
  const { t } = useTranslation('permissions');
  const isLargeText = useIsLargeText();
  return (
    <SettingsLayout title={t('title')}>
      <HeroCard
        icon={isLargeText ? undefined : 'shield-check'}
        title={t('hero.title')}
        subtitle={t('hero.subtitle')}
      />
      <ListGroup title={t('access')}>
        {PERMISSION_NAMES.map((name) => (
          <PermissionRow key={name} name={name} />
        ))}
      </ListGroup>
      <ListGroup title={t('explanations.title')}>
        {EXPLANATIONS.map(({ name, icon }) => (
          <View key={name} style={styles.explanation}>
            <IconTile icon={icon} tone="neutral" />
            <View style={styles.explanationText}>
              <Text role="heading" variant="row">
                {t(`explanations.${name}.title`)}
              </Text>
              <Text variant="bodySmall" color="textMuted">
                {t(`explanations.${name}.text`)}
              </Text>
            </View>
          </View>
        ))}
      </ListGroup>
    </SettingsLayout>
  );
}
