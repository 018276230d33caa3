import { createRoot } from 'react-dom/client';
import { PHONE_FRAME_NAME } from './phoneFrame';

const PANEL_MIN_WINDOW_WIDTH = 800;

const root = createRoot(document.getElementById('root')!);

if (window.innerWidth >= PANEL_MIN_WINDOW_WIDTH && window.name !== PHONE_FRAME_NAME) {
  void import('./panel/renderPanelPage').then(({ renderPanelPage }) => renderPanelPage(root));
} else {
  void import('./renderApp').then(({ renderApp }) => renderApp(root));
}
