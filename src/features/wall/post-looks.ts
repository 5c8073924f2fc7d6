import type { PostType } from '@salterio/core/contracts/wall';

import type { IconName } from '@/components/ui/icon';
import { ACCENTS, type Accent, type Hue } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';

export const POST_LOOKS: Record<PostType, { icon: IconName; hue: Hue & Accent }> = {
  testimony: { icon: 'sunny', hue: 'wheat' },
  verse: { icon: 'book', hue: 'sky' },
  prayer: { icon: 'flame', hue: 'violet' },
  arrangement: { icon: 'musical-notes', hue: 'olive' },
  life: { icon: 'cafe', hue: 'rose' },
};

/** A type's colour, in the shade that can be read as text on a card. */
export function usePostInk(type: PostType): string {
  const { scheme } = useColors();
  return ACCENTS[POST_LOOKS[type].hue][scheme === 'dark' ? 1 : 0];
}
