import { createAnimations } from '@tamagui/animations-react-native';
import { createFont, createTamagui, isWeb } from '@tamagui/core';

import { SPRINGS } from '@/constants/motion';

const body = createFont({
  family: isWeb
    ? '-apple-system, system-ui, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif'
    : 'System',
  size: { true: 14 },
});

// Colours and sizes come from src/constants, so a preset's themes and tokens would only slow the start.
export const tamaguiConfig = createTamagui({
  fonts: { body },
  tokens: { size: { true: 44 }, space: { true: 16 }, radius: { true: 8 }, zIndex: { true: 0 } },
  themes: {
    light: { background: '#FFFFFF', color: '#000000' },
    dark: { background: '#000000', color: '#FFFFFF' },
  },
  animations: createAnimations({
    fade: { type: 'timing', duration: 200 },
    sheet: {
      type: 'spring',
      ...SPRINGS.sheet,
      restDisplacementThreshold: 0.5,
      restSpeedThreshold: 5,
    },
  }),
  settings: {
    defaultFont: 'body',
    defaultPosition: 'relative',
    styleCompat: 'legacy',
    addThemeClassName: 'html',
  },
});

type SalterioConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui's way to type its props
  interface TamaguiCustomConfig extends SalterioConfig {}
}
