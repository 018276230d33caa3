import type { ComponentType } from 'react';
import type { SectionProps } from '../PanelSection';
import { CalendarSection } from './CalendarSection';
import { BillingSection } from './BillingSection';
import { DeepLinkSection } from './DeepLinkSection';
import { DeviceSection } from './DeviceSection';
import { NotificationSection } from './NotificationSection';
import { PermissionSection } from './PermissionSection';
import { PositionSection } from './PositionSection';
import { PushSection } from './PushSection';
import { ShareSheetSection } from './ShareSheetSection';
import { TestLoginSection } from './TestLoginSection';
import { WidgetSection } from './WidgetSection';

export const PANEL_SECTIONS: ComponentType<SectionProps>[] = [
  // In display order.
  TestLoginSection,
  DeviceSection,
  PermissionSection,
  PositionSection,
  CalendarSection,
  BillingSection,
  PushSection,
  NotificationSection,
  WidgetSection,
  DeepLinkSection,
  ShareSheetSection,
];
