import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { deriveColors, type Scheme } from '@/constants/colors';
import { ColorsContext } from '@/hooks/use-colors';
import { useAccent, useAppearance } from '@/lib/preferences';

type Props = {
  /** Overrides the user's choice, as a dark stage does. */
  scheme?: Scheme;
  children: ReactNode;
};

export function ColorScope({ scheme, children }: Props) {
  const appearance = useAppearance();
  const accent = useAccent();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = deriveColors(scheme ?? (appearance === 'system' ? system : appearance), accent);
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}
