import type { CaptureOptions } from '@/services';

import type { AudioLibrary } from './audio-library';

export interface RecordingNotification {
  showPaused(isPaused: boolean): void;
  hide(): Promise<void>;
}

/** Starts Android's foreground service, which is only possible while the app is visible. */
export async function showRecordingNotification(
  { manager, notifications }: AudioLibrary,
  { title, text }: NonNullable<CaptureOptions['backgroundNotification']>,
  onPauseRequest: (isPaused: boolean) => void,
): Promise<RecordingNotification> {
  // The service runs without this permission, but its notification is hidden.
  if ((await manager.checkNotificationPermissions()) === 'Undetermined') {
    await manager.requestNotificationPermissions();
  }
  const show = (paused: boolean) => notifications.show({ title, contentText: text, paused });
  await show(false);
  const subscriptions = [
    notifications.addEventListener('recordingNotificationPause', () => onPauseRequest(true)),
    notifications.addEventListener('recordingNotificationResume', () => onPauseRequest(false)),
  ];
  return {
    showPaused: (isPaused) => void show(isPaused).catch(console.warn),
    hide() {
      subscriptions.forEach((subscription) => subscription.remove());
      return notifications.hide();
    },
  };
}
