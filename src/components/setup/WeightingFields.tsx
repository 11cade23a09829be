import { useController } from 'react-hook-form';

import type { SetupFieldsProps } from './setup-control';
import { FreqWeightingControl, TimeWeightingControl } from './WeightingControls';

export function WeightingFields({ control }: SetupFieldsProps) {
  const { field: freqWeighting } = useController({ control, name: 'freqWeighting' });
  const { field: timeWeighting } = useController({ control, name: 'timeWeighting' });
  return (
    <>
      <FreqWeightingControl value={freqWeighting.value} onChange={freqWeighting.onChange} />
      <TimeWeightingControl value={timeWeighting.value} onChange={timeWeighting.onChange} />
    </>
  );
}
