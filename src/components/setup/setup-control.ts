import type { Control } from 'react-hook-form';

import type { SetupFormOutput, SetupFormValues } from '@/lib/recording/setup-form';

export interface SetupFieldsProps {
  control: Control<SetupFormValues, unknown, SetupFormOutput>;
}
