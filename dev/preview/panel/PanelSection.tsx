import type { PropsWithChildren } from 'react';
import type { PreviewServices } from '../services';

/** The props of each component in `PANEL_SECTIONS`. */
export interface SectionProps {
  /** The running app's stand-ins. They are replaced when the app restarts. */
  services: PreviewServices;
  restartApp(): void;
}

export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}
