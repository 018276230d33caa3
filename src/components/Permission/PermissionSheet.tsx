import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { PermissionName } from '../../services/permissions';
import { useStyles } from '../../theme';
import { Button } from '../Button/Button';
import { Icon } from '../Icon/Icon';
import { Sheet, type SheetStateProps } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import { PERMISSION_ICONS } from './permissionIcons';
import { createStyles } from './PermissionSheet.styles';

export interface PermissionSheetProps extends SheetStateProps {
  name: PermissionName;
  /** The system no longer prompts, so the button leads to Settings. */
  isDenied: boolean;
  onConfirm: () => void;
}

/** Explains a permission before the system asks for it. `usePermissionPrompt` supplies the props. */
export function PermissionSheet({ name, isDenied, onConfirm, ...props }: PermissionSheetProps) {
  const { t } = useTranslation(['permissions', 'common']);
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <Sheet {...props}>
      <View style={styles.hero}>
        {!isLargeText && (
          <View style={styles.outerCircle}>
            <View style={styles.innerCircle}>
              <Icon name={PERMISSION_ICONS[name]} size={36} color="onTint" strokeWidth={1.8} />
            </View>
          </View>
        )}
        <Text role="heading" variant="heading" align="center">
          {t(`${name}.headline`)}
        </Text>
        <Text color="textMuted" align="center">
          {t(`${name}.benefit`)}
        </Text>
      </View>
      <View style={styles.privacy}>
        <Icon name="shield-check" color="primary" />
        <Text variant="bodySmall" style={styles.privacyText}>
          {t(`${name}.privacy`)}
        </Text>
      </View>
      <Button
        label={t(isDenied ? 'enableInSettings' : 'common:actions.continue')}
        endIcon={isDenied ? 'external-link' : undefined}
        onPress={onConfirm}
      />
      <Button label={t('notNow')} variant="secondary" onPress={props.onClose} />
    </Sheet>
  );
}
