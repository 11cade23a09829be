import { useWindowDimensions } from 'react-native';

import { sizes } from '@/theme';

/** Returns true for a phone in landscape, where height is scarce. */
export function useIsShort(): boolean {
  return useWindowDimensions().height < sizes.shortBreakpoint;
}
