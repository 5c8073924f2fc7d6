import { useEffect, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { useIsOffline } from '@/lib/connection';
import { codeText } from '@/lib/i18n/error-text';

import { Screen } from './screen';
import { Skeleton } from './skeleton';
import { EmptyState } from './states';

function Awaited({ failed, onRetry }: { failed: boolean; onRetry: () => void }) {
  const { t } = useTranslation();
  const offline = useIsOffline();
  useEffect(() => onRetry(), [onRetry, offline]);
  return (
    <Screen title="">
      {failed ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('common.offline')}
          hint={codeText('offline')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

/** Screens that a browser downloads together, when one is opened or `load` asks. */
export function lazyScreens<Name extends string>(
  download: () => Promise<Record<Name, ComponentType>>,
) {
  type State = { screens?: Record<Name, ComponentType>; error?: Error };
  const useStore = create<State>(() => ({}));

  function load() {
    useStore.setState({ error: undefined });
    download().then(
      (screens) => useStore.setState({ screens }),
      (error: Error) => useStore.setState({ error }),
    );
  }

  const screen = (name: Name) =>
    function LazyScreen() {
      const Loaded: ComponentType | undefined = useStore((state) => state.screens?.[name]);
      const error = useStore((state) => state.error);
      if (Loaded) return <Loaded />;
      if (error && error.name !== 'AsyncRequireError') throw error;
      return <Awaited failed={!!error} onRetry={load} />;
    };

  return { load, screen };
}
