import type { HarmonyPart } from '@salterio/core/harmonizer/voices';

import type { IconName } from '@/components/ui/icon';
import { type Accent, ACCENTS, type Colors, type Hue } from '@/constants/colors';

export const PART_LOOKS: Record<HarmonyPart, { hue: Hue & Accent; icon: IconName }> = {
  melody: { hue: 'sky', icon: 'mic' },
  thirdAbove: { hue: 'rose', icon: 'arrow-up' },
  thirdBelow: { hue: 'olive', icon: 'arrow-down' },
  fifth: { hue: 'wheat', icon: 'sparkles' },
};

export const partColor = (part: HarmonyPart, { scheme }: Colors) =>
  ACCENTS[PART_LOOKS[part].hue][scheme === 'dark' ? 1 : 0];
