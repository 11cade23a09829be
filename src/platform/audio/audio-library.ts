import type {
  AudioManager,
  AudioRecorder,
  RecordingNotificationManager,
} from 'react-native-audio-api';

export type LibraryRecorder = Pick<
  AudioRecorder,
  'start' | 'stop' | 'resume' | 'onAudioReady' | 'onError'
>;

/** The parts of react-native-audio-api that the adapter uses. */
export interface AudioLibrary {
  os: 'ios' | 'android';
  createRecorder(): LibraryRecorder;
  manager: Pick<
    typeof AudioManager,
    | 'addSystemEventListener'
    | 'checkNotificationPermissions'
    | 'checkRecordingPermissions'
    | 'getDevicePreferredSampleRate'
    | 'getDevicesInfo'
    | 'observeAudioInterruptions'
    | 'requestNotificationPermissions'
    | 'requestRecordingPermissions'
    | 'setAudioSessionActivity'
    | 'setAudioSessionOptions'
    | 'setInputDevice'
  >;
  notifications: Pick<typeof RecordingNotificationManager, 'show' | 'hide' | 'addEventListener'>;
}
