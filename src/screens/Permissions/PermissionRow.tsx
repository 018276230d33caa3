import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow/ListRow';
import { PERMISSION_ICONS } from '../../components/Permission/permissionIcons';
import { PermissionSheet } from '../../components/Permission/PermissionSheet';
import { usePermissionPrompt } from '../../components/Permission/usePermissionPrompt';
import { Text } from '../../components/Text/Text';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useServices } from '../../hooks/useServices';
import type { PermissionName } from '../../services/permissions';
import { styles } from './PermissionsScreen.styles';

const STATUS_LABELS = {
  granted: { key: 'status.granted', color: 'textMuted' },
  undetermined: { key: 'status.undetermined', color: 'primary' },
  denied: { key: 'enableInSettings', color: 'warning' },
} as const;

/** Only the system's settings can change a permission that was already granted or denied. */
export function PermissionRow({ name }: { name: PermissionName }) {
  const { t } = useTranslation('permissions');
  const { permissions } = useServices();
  const { status, askPermission, sheetProps } = usePermissionPrompt(name);
  const label = status && STATUS_LABELS[status];
  const isNarrow = useIsNarrowWindow();
  const statusText = label && (
    <Text
      variant="chip"
      color={label.color}
      align={isNarrow ? undefined : 'end'}
      style={!isNarrow && styles.status}
    >
      {t(label.key)}
    </Text>
  );
  return (
    <>
      <ListRow
        icon={PERMISSION_ICONS[name]}
        tone={status === 'denied' ? 'warning' : 'tint'}
        title={t(`${name}.name`)}
        subtitle={t(`${name}.purpose`)}
        footer={isNarrow && statusText}
        endAccessory={!isNarrow && statusText}
        onPress={() =>
          status === 'undetermined' ? askPermission() : void permissions.openSettings(name)
        }
      />
      <PermissionSheet {...sheetProps} />
    </>
  );
}
