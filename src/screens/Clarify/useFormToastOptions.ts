import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { SPACING } from '../../theme';

/** The header offers Undo for the whole run, so the toast can be brief. */
const TOAST_DURATION_MS = 3000;
/** The height, divided by the font scale, from which there is a gap between chips and picker. */
const MIN_HEIGHT_FOR_GAP = 800;

/** Keeps a toast off the form's controls: above the bottom panel, or on a short screen at the top. */
export function useFormToastOptions() {
  const { height, fontScale } = useWindowDimensions();
  const [panelHeight, setPanelHeight] = useState(0);
  const hasGap = height / fontScale >= MIN_HEIGHT_FOR_GAP;
  const position = hasGap ? { bottom: panelHeight + SPACING.xs } : ('top' as const);
  return { toastOptions: { position, durationMs: TOAST_DURATION_MS }, setPanelHeight };
}
