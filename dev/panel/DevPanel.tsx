import { useState } from 'react';
import { useStore } from 'zustand';

import { SettingField } from './SettingField';
import { pickFile } from '../browser/browser-documents';
import type { Preview } from '../browser/preview';
import type { PreviewSettings } from '../browser/preview-settings';

export function DevPanel({ preview }: { preview: Preview }) {
  const [errorMessage, setErrorMessage] = useState<string>();
  const [runningLabel, setRunningLabel] = useState<string>();
  const { audioSource, configure } = preview;
  const { audioInput } = preview.services;
  const { sourceName } = useStore(audioSource.sourceStore);

  async function runAction(label: string, action: () => unknown): Promise<void> {
    setErrorMessage(undefined);
    setRunningLabel(label);
    try {
      await action();
    } catch (error) {
      setErrorMessage(`${label}: ${String(error)}`);
    } finally {
      setRunningLabel(undefined);
    }
  }

  async function playPickedWavFile(): Promise<void> {
    const file = await pickFile(['audio/wav']);
    if (file) await audioSource.playWavFile(file);
  }

  const renderField = (label: string, name: keyof PreviewSettings) => (
    <SettingField preview={preview} name={name} label={label} />
  );

  const renderButton = (label: string, action: () => unknown) => (
    <button disabled={label === runningLabel} onClick={() => runAction(label, action)}>
      {label}
    </button>
  );

  return (
    <>
      {errorMessage && <p role="alert">{errorMessage}</p>}

      <h2>Data</h2>
      {renderButton('Load demo project', () => preview.loadDemo('depot'))}
      {renderButton('24 h survey', () => preview.loadDemo('survey'))}
      {renderButton('20 measurements', () => preview.loadDemo('workplace'))}
      {renderButton('Long texts', () => preview.loadDemo('longText'))}
      {renderButton('Reset everything', preview.reset)}

      <h2>Sound</h2>
      <output>Playing: {sourceName}</output>
      {renderField('Input', 'input')}
      {renderField('Signal', 'signal')}
      {renderField('Level, dB', 'levelDb')}
      {renderField('Tone, Hz', 'frequencyHz')}
      {renderButton('Fit calibrator', () =>
        configure({ signal: 'tone', levelDb: 93.8, frequencyHz: 1000 }),
      )}
      {renderButton('Street noise', () => configure({ signal: 'street', levelDb: 62 }))}
      {renderButton('Skip 1 min', () => preview.advance(60))}

      <h2>Real sound</h2>
      {renderField('Full scale, dB', 'recordingFullScaleDb')}
      {renderButton('Play WAV file', playPickedWavFile)}
      {renderButton('Use computer microphone', audioSource.playComputerMicrophone)}

      <h2>Interruptions</h2>
      {renderButton('Unplug', () => configure({ input: 'builtIn' }))}
      {renderButton('Change input', () => configure({ input: 'other' }))}
      {renderButton('Phone call', () => audioInput.interrupt('call'))}
      {renderButton('Silence input', () => audioInput.interrupt('silenced'))}
      {renderButton('Audio error', () => audioInput.interrupt('audioError'))}
      {renderButton('Drop 5 s of frames', () => audioInput.dropFrames(5))}
      {renderButton('Kill app', () => location.reload())}
      {renderField('App state', 'appState')}
      {renderField('Disk', 'disk')}
      {renderField('Record reads', 'recordReads')}

      <h2>Display</h2>
      {renderField('Text size, ×', 'fontScale')}

      <h2>Permissions</h2>
      {renderField('Microphone', 'microphonePermission')}
      {renderField('Camera', 'cameraPermission')}
      {renderField('Location', 'locationPermission')}

      <h2>Subscription</h2>
      {renderButton('Grant premium', () => preview.setTier('premium'))}
      {renderButton('Return to free', () => preview.setTier('free'))}
      {renderField('Store', 'billingMode')}
      {renderField('Network', 'network')}
    </>
  );
}
