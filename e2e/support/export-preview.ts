import { execSync } from 'node:child_process';
import path from 'node:path';

const DEV_DIRECTORY = path.resolve(__dirname, '../../dev');
export const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/** Exports the browser preview, unless SKIP_EXPORT asks for the previous export. */
export default function exportPreview(): void {
  if (process.env.SKIP_EXPORT) return;
  execSync('npx expo export --platform web --no-minify', {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
