import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeroCard } from '../../components/HeroCard/HeroCard';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { Screen } from '../../components/Screen/Screen';
import { Text } from '../../components/Text/Text';
import type { RootScreenProps } from '../../navigation/routes';
import { PERMISSION_NAMES } from '../../services/permissions';
import { SPACING } from '../../theme';
import { PermissionRow } from './PermissionRow';
import { styles } from './PermissionsScreen.styles';

const EXPLANATIONS = [
  { name: 'onDevice', icon: 'smartphone' },
  { name: 'saved', icon: 'cloud-check' },
  { name: 'remote', icon: 'messages-square' },
] as const;

export function PermissionsScreen({ navigation }: RootScreenProps<'Permissions'>) {
  const { t } = useTranslation('permissions');
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <NavigationHeader title={t('title')} onBack={navigation.goBack} />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
      >
        <HeroCard icon="shield-check" title={t('hero.title')} subtitle={t('hero.subtitle')} />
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
      </ScrollView>
    </Screen>
  );
}
