import { useEffect, useRef, useState } from 'react';
import type { Root } from 'react-dom/client';
import { APP_STARTED_EVENT, PHONE_FRAME_NAME, PHONE_VIEWPORT } from '../phoneFrame';
import type { PreviewServices } from '../services';
import './panel.css';
import { PANEL_SECTIONS } from './sections';

function PanelPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [services, setServices] = useState<PreviewServices>();

  useEffect(() => {
    function handleAppStart() {
      const appWindow = frameRef.current?.contentWindow;
      setServices(appWindow?.tendrilPreview);
      // Alt-N and Escape reach only the focused window.
      appWindow?.focus();
    }
    window.addEventListener(APP_STARTED_EVENT, handleAppStart);
    return () => window.removeEventListener(APP_STARTED_EVENT, handleAppStart);
  }, []);

  const restartApp = () => frameRef.current?.contentWindow?.location.reload();

  return (
    <main className="page">
      <div className="phone">
        <iframe
          ref={frameRef}
          title="Tendril"
          name={PHONE_FRAME_NAME}
          src={location.pathname + location.search}
          {...PHONE_VIEWPORT}
        />
      </div>
      <aside className="panel">
        <header>
          <h1>Tendril preview</h1>
          <p>The phone app in a browser, on your development server. Alt-N captures an item.</p>
        </header>
        {services &&
          PANEL_SECTIONS.map((Section, index) => (
            <Section key={index} services={services} restartApp={restartApp} />
          ))}
      </aside>
    </main>
  );
}

export function renderPanelPage(root: Root): void {
  root.render(<PanelPage />);
}
