import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/metrics';

/** How far the tab bar and the dock reach up from the screen's lower edge. */
export const FloatingBarsContext = createContext(0);

/** The room that scrolling content leaves at its end, to clear what floats over it. */
export function useBottomSpace(): number {
  return Math.max(use(FloatingBarsContext), useSafeAreaInsets().bottom) + GUTTER;
}
