import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import type { PermissionName } from '../../services/permissions';
import { Banner, type BannerProps } from '../Banner/Banner';
import { PERMISSION_ICONS } from './permissionIcons';
import { PermissionSheet } from './PermissionSheet';
import { usePermissionPrompt } from './usePermissionPrompt';

export interface PermissionBannerProps extends Pick<BannerProps, 'onDismiss' | 'style'> {
  name: PermissionName;
}

/** Says what is off without the permission, and leads to granting it. Absent once it is granted. */
export function PermissionBanner({ name, ...bannerProps }: PermissionBannerProps) {
  const { t } = useTranslation('permissions');
  const { permissions } = useServices();
  const { status, askPermission, sheetProps } = usePermissionPrompt(name);
  if (status === null || status === 'granted') {
    return null;
  }
  const action =
    status === 'denied'
      ? { label: t('enableInSettings'), onPress: () => void permissions.openSettings(name) }
      : { label: t('status.undetermined'), onPress: () => askPermission() };
  return (
    <>
      <Banner
        {...bannerProps}
        tone={status === 'denied' ? 'warning' : 'info'}
        icon={PERMISSION_ICONS[name]}
        message={t(`${name}.off`)}
        action={action}
      />
      <PermissionSheet {...sheetProps} />
    </>
  );
}
