import type { ComponentType } from 'react';
import type { SectionProps } from '../PanelSection';
import { BillingSection } from './BillingSection';
import { CalendarSection } from './CalendarSection';
import { DeepLinkSection } from './DeepLinkSection';
import { DeviceSection } from './DeviceSection';
import { NotificationSection } from './NotificationSection';
import { PermissionSection } from './PermissionSection';
import { PositionSection } from './PositionSection';
import { PushSection } from './PushSection';
import { ShareSheetSection } from './ShareSheetSection';
import { TestLoginSection } from './TestLoginSection';
import { WidgetSection } from './WidgetSection';

/** In display order. */
export const PANEL_SECTIONS: ComponentType<SectionProps>[] = [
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
