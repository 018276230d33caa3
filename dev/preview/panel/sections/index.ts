import type { ComponentType } from 'react';
import type { SectionProps } from '../PanelSection';
import { DeepLinkSection } from './DeepLinkSection';
import { DeviceSection } from './DeviceSection';
import { TestLoginSection } from './TestLoginSection';

export const PANEL_SECTIONS: ComponentType<SectionProps>[] = [
  // In display order.
  TestLoginSection,
  DeviceSection,
  DeepLinkSection,
];
