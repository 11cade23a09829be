import { useState } from 'react';
import { createRoot } from 'react-dom/client';

import { SCREEN_SIZES, type ScreenSizeName } from './screen-sizes';

export const PANEL_SLOT_ID = 'dev-panel-slot';

/** Returns true for a desktop window, which has room for the app and the panel side by side. */
export function isWorkbenchWindow(): boolean {
  return window === window.top && matchMedia('(min-width: 900px) and (pointer: fine)').matches;
}

/** Copies the app's route to the address bar, so that a reload returns to the same screen. */
function mirrorRoute(frame: HTMLIFrameElement): void {
  const appWindow = frame.contentWindow;
  appWindow?.navigation?.addEventListener('currententrychange', () =>
    history.replaceState(null, '', appWindow.location.href),
  );
}

/** Runs the app in a frame, so that it sees the window size of a phone or a tablet. */
function Workbench() {
  const [sizeName, setSizeName] = useState<ScreenSizeName>('phone');
  const [initialUrl] = useState(location.href);
  const { width, height } = SCREEN_SIZES[sizeName];

  return (
    <div className="workbench">
      <main>
        <select
          aria-label="Screen size"
          value={sizeName}
          onChange={(event) => setSizeName(event.target.value as ScreenSizeName)}
        >
          {Object.entries(SCREEN_SIZES).map(([name, size]) => (
            <option key={name} value={name}>
              {name}, {size.width} × {size.height}
            </option>
          ))}
        </select>
        <iframe
          title="Levelbook"
          src={initialUrl}
          width={width}
          height={height}
          onLoad={(event) => mirrorRoute(event.currentTarget)}
        />
      </main>
      <aside id={PANEL_SLOT_ID} />
    </div>
  );
}

export function mountWorkbench(): void {
  createRoot(document.getElementById('root')!).render(<Workbench />);
}
