import type { BrowserServices } from './browser-services';
import type { PreviewSettings } from './preview-settings';
import { DEFAULT_FREE_BYTES } from '../stand-ins/memory-volume';
import { SIMULATED_INPUTS } from '../stand-ins/simulated-inputs';

const FREE_BYTES_BY_DISK = { normal: DEFAULT_FREE_BYTES, low: 150e6, full: 0 };

/** Applies the settings that changes contains to the stand-ins. */
export function applySettings(services: BrowserServices, changes: Partial<PreviewSettings>): void {
  const { appLifecycle, audioInput, camera, locationSource, writeFaults } = services;
  const { input, disk } = changes;

  if (input === 'builtIn') audioInput.unplug();
  else if (input) audioInput.connect(input === 'none' ? undefined : SIMULATED_INPUTS[input]);

  if (changes.microphonePermission) audioInput.permission.status = changes.microphonePermission;
  if (changes.cameraPermission) camera.permission.status = changes.cameraPermission;
  if (changes.locationPermission) locationSource.permission.status = changes.locationPermission;
  if (changes.microphonePermission || changes.cameraPermission || changes.locationPermission) {
    // The app rereads permissions when it returns from the system settings.
    appLifecycle.setInBackground(appLifecycle.isInBackground());
  }

  if (changes.billingMode) services.billing.mode = changes.billingMode;
  if (changes.network) services.networkStatus.setOnline(changes.network === 'online');
  if (changes.appState) appLifecycle.setInBackground(changes.appState === 'background');

  if (disk) {
    services.volume.freeBytes = FREE_BYTES_BY_DISK[disk];
    writeFaults.failWhen(({ operation }) => disk === 'full' && !operation.startsWith('remove'));
  }
}
