import lowerCase from 'lodash/lowerCase';
import { useState } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';

import type { Preview } from '../browser/preview';
import { type PreviewSettings, previewSettingsSchema } from '../browser/preview-settings';

interface SettingFieldProps {
  preview: Preview;
  name: keyof PreviewSettings;
  label: string;
}

/** A menu for an enum setting, otherwise a number input. */
export function SettingField({ preview, name, label }: SettingFieldProps) {
  const value = useStore(preview.settingsStore, (settings) => settings[name]);
  // Holds text that is not a number yet, such as an emptied field.
  const [draftText, setDraftText] = useState<string>();
  const schema = previewSettingsSchema.shape[name].unwrap();

  function changeValue(nextValue: string | number): void {
    if (schema.safeParse(nextValue).success) preview.configure({ [name]: nextValue });
  }

  return (
    <label>
      {label}
      {schema instanceof z.ZodEnum ? (
        <select value={value} onChange={(event) => changeValue(event.target.value)}>
          {schema.options.map((option) => (
            <option key={option} value={option}>
              {lowerCase(option)}
            </option>
          ))}
        </select>
      ) : (
        <input
          type="number"
          step="any"
          value={draftText ?? value}
          onChange={({ target }) => {
            setDraftText(target.value);
            changeValue(target.valueAsNumber);
          }}
          onBlur={() => setDraftText(undefined)}
        />
      )}
    </label>
  );
}
