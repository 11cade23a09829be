import { execFileSync } from 'node:child_process';

let ios;
let android;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  ({ ios, android } = JSON.parse(output)._internal.modResults);
}, 120_000);

const getApplication = () => android.manifest.manifest.application[0];

it.each(['Microphone', 'Camera', 'LocationWhenInUse'])('explains the iOS %s permission', (name) => {
  expect(ios.infoPlist[`NS${name}UsageDescription`]).toMatch(/^Levelbook /);
});

it('enables the iOS background audio mode', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
});

it('declares a microphone foreground service on Android', () => {
  expect(getApplication().service[0].$['android:foregroundServiceType']).toBe('microphone');
});

it.each([
  'RECORD_AUDIO',
  'MODIFY_AUDIO_SETTINGS',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MICROPHONE',
  'POST_NOTIFICATIONS',
])('requests the Android permission %s', (name) => {
  expect(android.manifest.manifest['uses-permission']).toContainEqual({
    $: { 'android:name': `android.permission.${name}` },
  });
});

it('disables Android’s cloud backup', () => {
  expect(getApplication().$['android:allowBackup']).toBe('false');
});

it.each([
  ['AsyncStorage_db_size_in_MB', '200'],
  ['disableAudioapiFFmpeg', 'true'],
  ['disableAudioapiStaticExternalLibs', 'true'],
])('sets the Gradle property %s to %s', (key, value) => {
  expect(android.gradleProperties).toContainEqual({ type: 'property', key, value });
});
