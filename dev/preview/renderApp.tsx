import type { Root } from 'react-dom/client';
import { App } from '../../src/App';
import './app.css';
import { LanguageProvider } from './LanguageProvider';
import { APP_STARTED_EVENT, PHONE_FRAME_NAME } from './phoneFrame';
import { installPolyfills } from './polyfills/installPolyfills';
import { createPreviewServices } from './services';
import { SystemBars } from './SystemBars';

export function renderApp(root: Root): void {
  installPolyfills();
  const services = createPreviewServices();
  window.tendrilPreview = services;
  window.parent.dispatchEvent(new Event(APP_STARTED_EVENT));

  root.render(
    <>
      <LanguageProvider>
        <App services={services} />
      </LanguageProvider>
      {window.name === PHONE_FRAME_NAME && <SystemBars />}
    </>,
  );
}
