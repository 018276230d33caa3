import type { ComponentType } from 'react';
import type { SectionProps } from '../PanelSection';
import { DeepLinkSection } from './DeepLinkSection';
import { DeviceSection } from './DeviceSection';
import { NotificationSection } from './NotificationSection';
import { PermissionSection } from './PermissionSection';
import { PushSection } from './PushSection';
import { ShareSheetSection } from './ShareSheetSection';
import { TestLoginSection } from './TestLoginSection';

export const PANEL_SECTIONS: ComponentType<SectionProps>[] = [
  // In display order.
  TestLoginSection,
  DeviceSection,
  PermissionSection,
  PushSection,
  NotificationSection,
  DeepLinkSection,
  ShareSheetSection,
];
