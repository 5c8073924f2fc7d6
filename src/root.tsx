import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import Head from 'expo-router/head';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { prepareApp } from '@/features/shell/prepare';
import { Providers } from '@/features/shell/providers';
import type { AppServices } from '@/lib/services';

const routes = require.context('./app');

function Root({ prepared }: { prepared: Promise<void> }) {
  const [ready, setReady] = useState(false);
  useEffect(() => void prepared.then(() => setReady(true)), [prepared]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <Providers>
      <Head.Provider>
        <ExpoRoot context={routes} />
      </Head.Provider>
    </Providers>
  );
}

export function startApp(services: AppServices): void {
  void SplashScreen.preventAutoHideAsync();
  const prepared = prepareApp(services);
  registerRootComponent(() => <Root prepared={prepared} />);
}
