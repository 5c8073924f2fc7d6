import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import Head from 'expo-router/head';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { ConfirmOutlet } from '@/components/ui/confirm';
import { ToastOutlet } from '@/components/ui/toast-outlet';
import { ROUTE_MS } from '@/constants/motion';
import { UpgradeOutlet } from '@/features/plans/upgrade-outlet';
import { useColors } from '@/hooks/use-colors';
import { useIsFirstFrame } from '@/hooks/use-is-first-frame';
import { useLanguage } from '@/lib/preferences';

import { Keepers } from './keepers';
import { useConnectionWatch } from './use-connection-watch';

// These rise like modals but stay in the stack: a native modal would cover sheets and toasts.
const RISING = /^(sign-in|profile-setup|compose|scan|live|stories)\b/;

export function AppFrame() {
  const colors = useColors();
  const language = useLanguage();
  const isFirstFrame = useIsFirstFrame();
  const base = colors.scheme === 'dark' ? DarkTheme : DefaultTheme;
  useConnectionWatch();
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors.page]);

  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.page } }}>
      {Platform.OS === 'web' && (
        <Head>
          <html lang={language} />
          <title>Salterio</title>
        </Head>
      )}
      <StatusBar style={colors.scheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: RISING.test(route.name) ? 'slide_from_bottom' : 'slide_from_right',
          animationDuration: ROUTE_MS,
        })}
      />
      {!isFirstFrame && <Keepers />}
      {!isFirstFrame && <UpgradeOutlet />}
      <ConfirmOutlet />
      <ToastOutlet />
    </ThemeProvider>
  );
}
