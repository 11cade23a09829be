import { createRoot } from 'react-dom/client';

import { DevPanel } from './DevPanel';
import { PANEL_SLOT_ID } from './Workbench';
import type { Preview } from '../browser/preview';

const TOGGLE_KEY = 'F2';

/** Mounts the panel in the workbench, or without one as a drawer that TOGGLE_KEY opens. */
export function mountDevPanel(preview: Preview): void {
  const container = Object.assign(document.createElement('div'), { className: 'dev-panel' });
  createRoot(container).render(<DevPanel preview={preview} />);

  const slot = window.frameElement?.ownerDocument.getElementById(PANEL_SLOT_ID);
  if (slot) return slot.replaceChildren(container);

  console.info(`Press ${TOGGLE_KEY} to open the dev panel.`);
  window.addEventListener('keyup', (event) => {
    if (event.key !== TOGGLE_KEY) return;
    if (container.isConnected) container.remove();
    else document.body.append(container);
  });
}
