import Ionicons from '@expo/vector-icons/Ionicons';

import type { Tone } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; tone?: Tone; color?: string };

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, size = 20, tone = 'text', color }: Props) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}
