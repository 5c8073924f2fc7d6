import type { Verdict } from '@salterio/core/singing/score';

import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/colors';

export const VERDICT_LOOKS: Record<Verdict, { icon: IconName; tone: Tone }> = {
  inTune: { icon: 'checkmark', tone: 'success' },
  sharp: { icon: 'arrow-up', tone: 'danger' },
  flat: { icon: 'arrow-down', tone: 'paid' },
  missed: { icon: 'remove', tone: 'secondary' },
};
