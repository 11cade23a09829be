import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BandChart } from '@/components/charts/BandChart';
import { TonePill } from '@/components/charts/TonePill';
import { findTones } from '@/core/assessment';
import { getBandDomain } from '@/core/charts/band-geometry';
import { useRecorderState } from '@/hooks/useRecorder';
import { spacing } from '@/theme';

const AXIS_RANGE_DB = 60;
// The axis rises at once but falls late, so that it does not jump with every update.
const AXIS_HYSTERESIS_DB = 20;

export function LiveSpectrum() {
  const bands = useRecorderState(({ live }) => live?.spectrum) ?? [];
  const fittedMaxDb = getBandDomain(bands).maxDb;
  const [maxDb, setMaxDb] = useState(fittedMaxDb);
  if (fittedMaxDb > maxDb || fittedMaxDb < maxDb - AXIS_HYSTERESIS_DB) setMaxDb(fittedMaxDb);
  const tonesHz = findTones(bands);

  return (
    <View style={styles.spectrum}>
      <BandChart
        bands={bands}
        tonesHz={tonesHz}
        levelDomain={{ minDb: maxDb - AXIS_RANGE_DB, maxDb }}
      />
      <View style={styles.tones}>
        <TonePill tonesHz={tonesHz} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spectrum: { flex: 1, paddingTop: spacing.xl },
  tones: { position: 'absolute', top: spacing.xxs, right: 0, maxWidth: '100%' },
});
