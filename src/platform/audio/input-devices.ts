import type { AudioDeviceInfo } from 'react-native-audio-api';

import type { BuiltInSource } from '@/core/records';
import type { ConnectedInput } from '@/services';

import type { AudioLibrary } from './audio-library';

/** The Android patch adds the optional fields to currentInputs. */
export interface InputDevice extends AudioDeviceInfo {
  audioSource?: number;
  isSilenced?: boolean;
}

// AVAudioSession port types, then the library's names for Android's AudioDeviceInfo types.
const USB_CATEGORIES = ['USBAudio', 'Other (11)', 'Other (12)', 'Other (22)'];
const WIRED_CATEGORIES = ['MicrophoneWired', 'LineIn', 'Wired Headset'];
const BUILT_IN_CATEGORIES = ['MicrophoneBuiltIn', 'Built-in Mic'];

// MediaRecorder.AudioSource.UNPROCESSED.
const ANDROID_UNPROCESSED_SOURCE = 9;

function isBuiltIn(device: InputDevice): boolean {
  return BUILT_IN_CATEGORIES.includes(device.category);
}

/** Bluetooth and telephony inputs are never chosen: their signal is processed for speech. */
export function choosePreferredInput(devices: InputDevice[]): ConnectedInput | undefined {
  for (const categories of [USB_CATEGORIES, WIRED_CATEGORIES, BUILT_IN_CATEGORIES]) {
    const device = devices.find(({ category }) => categories.includes(category));
    if (device) return { name: device.name, isBuiltIn: isBuiltIn(device) };
  }
  return undefined;
}

/** Android names several inputs after the phone, so the name alone is not enough. */
export function findDevice(devices: InputDevice[], input: ConnectedInput): InputDevice | undefined {
  return devices.find(
    (device) => device.name === input.name && isBuiltIn(device) === input.isBuiltIn,
  );
}

export function getBuiltInSource(
  os: AudioLibrary['os'],
  device: InputDevice,
): BuiltInSource | undefined {
  if (!isBuiltIn(device)) return undefined;
  if (os === 'ios') return 'iosMeasurement';
  return device.audioSource === ANDROID_UNPROCESSED_SOURCE
    ? 'androidUnprocessed'
    : 'androidVoiceRecognition';
}
