import { listMarkNames } from './mark-names';
import { buildMediaItem } from '../../../tests/support/record-builders';

const PRESET_NAMES = listMarkNames([]);

function buildMarkers(names: string[]) {
  return names.map((text) => buildMediaItem({ type: 'marker', text }));
}

describe('listMarkNames', () => {
  it("offers the user's three latest names after the presets", () => {
    const names = listMarkNames(buildMarkers(['Gate', 'Fan', 'Horn', 'Pump']));
    expect(names).toEqual([...PRESET_NAMES, 'Pump', 'Horn', 'Fan']);
  });

  it('lists a name once, whatever its letter case', () => {
    const names = listMarkNames(buildMarkers(['vehicle', 'gate', 'Gate']));
    expect(names).toEqual([...PRESET_NAMES, 'Gate']);
  });

  it('ignores the text of notes', () => {
    expect(listMarkNames([buildMediaItem({ type: 'note' })])).toEqual(PRESET_NAMES);
  });
});
