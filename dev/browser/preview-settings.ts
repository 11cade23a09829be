import { z } from 'zod';

import { BILLING_MODES } from '../billing.fake';

export const SETTINGS_STORAGE_KEY = 'levelbook-preview-settings';

const permissionSchema = z.enum(['granted', 'undetermined', 'denied']).default('granted');

export const previewSettingsSchema = z.object({
  input: z.enum(['builtIn', 'usbClass2', 'class1Set', 'other', 'none']).default('builtIn'),
  signal: z
    .enum(['street', 'plant', 'tone', 'unstableTone', 'noise', 'clipping', 'silence'])
    .default('street'),
  /** The unweighted level of the generated signal. */
  levelDb: z.number().default(62),
  frequencyHz: z.number().default(1000),
  /** For a WAV file or the computer's microphone: dB SPL = dBFS + recordingFullScaleDb. */
  recordingFullScaleDb: z.number().default(120),
  microphonePermission: permissionSchema,
  cameraPermission: permissionSchema,
  locationPermission: permissionSchema,
  billingMode: z.enum(BILLING_MODES).default('normal'),
  network: z.enum(['online', 'offline']).default('online'),
  appState: z.enum(['foreground', 'background']).default('foreground'),
  disk: z.enum(['normal', 'low', 'full']).default('normal'),
  recordReads: z.enum(['normal', 'pending', 'failing']).default('normal'),
  /** The system text size, as a multiple of the default. */
  fontScale: z.number().default(1),
  /** Stops the clock, and with it the audio, at this instant. Read at launch only. */
  frozenAt: z.string().optional(),
  /** Time skipped by Preview.advance, kept so that a reload does not set the clock back. */
  skippedMs: z.number().default(0),
});
export type PreviewSettings = z.infer<typeof previewSettingsSchema>;

export function loadSettings(): PreviewSettings {
  const stored: unknown = JSON.parse(localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}');
  return previewSettingsSchema.safeParse(stored).data ?? previewSettingsSchema.parse({});
}

export function saveSettings(settings: PreviewSettings): void {
  // These two would keep the next launch from opening.
  const stored = { ...settings, appState: undefined, recordReads: undefined };
  localStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(stored));
}
