import { TamaguiProvider } from '@tamagui/core';
import { PortalProvider } from '@tamagui/portal';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ColorScope } from '@/components/ui/color-scope';
import { GestureRoot } from '@/components/ui/motion';
import { useColors } from '@/hooks/use-colors';
import { queryClient } from '@/lib/queries';

import { tamaguiConfig } from '../../../tamagui.config';

type Props = { children: ReactNode };

function Kit({ children }: Props) {
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={useColors().scheme}>
      <PortalProvider shouldAddRootHost>{children}</PortalProvider>
    </TamaguiProvider>
  );
}

export function Providers({ children }: Props) {
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <ColorScope>
            <Kit>{children}</Kit>
          </ColorScope>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
