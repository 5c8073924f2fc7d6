import { createAnimations } from '@tamagui/animations-react-native';
import { defaultConfig } from '@tamagui/config/v4';
import { createTamagui } from 'tamagui';

import { SPRINGS } from '@/constants/motion';

export const tamaguiConfig = createTamagui({
  ...defaultConfig,
  // Colours come from useColors, so the preset's hundreds of themes would only slow the start.
  themes: { light: defaultConfig.themes.light, dark: defaultConfig.themes.dark },
  animations: createAnimations({
    fade: { type: 'timing', duration: 200 },
    sheet: { type: 'spring', ...SPRINGS.sheet },
  }),
  settings: {
    ...defaultConfig.settings,
    allowedStyleValues: false,
    fastSchemeChange: false,
    onlyAllowShorthands: false,
  },
});

type SalterioConfig = typeof tamaguiConfig;

declare module 'tamagui' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui's way to type its props
  interface TamaguiCustomConfig extends SalterioConfig {}
}
