import type { Ability } from '@salterio/core/sanctuary/abilities';

import type { IconName } from '@/components/ui/icon';
import type { Hue } from '@/constants/colors';

export const ABILITY_LOOKS: Record<Ability, { icon: IconName; hue: Hue }> = {
  shield: { icon: 'shield', hue: 'sky' },
  stillness: { icon: 'hand-left', hue: 'violet' },
  manna: { icon: 'heart', hue: 'rose' },
};
