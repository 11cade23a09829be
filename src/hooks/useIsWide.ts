import { useWindowDimensions } from 'react-native';

import { sizes } from '@/theme';

/** Returns true when the window has room for two columns. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}
