import { useMutation } from '@tanstack/react-query';
import { lazy, Suspense, useEffect, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { codeText } from '@/lib/i18n/error-text';

import { Screen } from './screen';
import { Skeleton } from './skeleton';
import { EmptyState } from './states';

type Load = () => Promise<ComponentType>;

const loading = (
  <Screen title="">
    <Skeleton />
  </Screen>
);

/** React never asks twice for a lazy component, so a download that failed is repeated here. */
function Refetched({ load }: { load: Load }) {
  const { t } = useTranslation();
  const { data: Loaded, isError, mutate } = useMutation({ mutationFn: load });
  useEffect(() => mutate(), [mutate]);
  if (Loaded) return <Loaded />;
  if (!isError) return loading;
  return (
    <Screen title="">
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offline')}
        hint={codeText('offline')}
        action={{ label: t('common.retry'), onPress: () => mutate() }}
      />
    </Screen>
  );
}

/** A route whose code loads when it is first opened. */
export function lazyScreen(load: Load) {
  const Loaded = lazy<ComponentType>(async () => {
    try {
      return { default: await load() };
    } catch (error) {
      if (!(error instanceof Error && error.name === 'AsyncRequireError')) throw error;
      return { default: () => <Refetched load={load} /> };
    }
  });
  return function LazyScreen() {
    return (
      <Suspense fallback={loading}>
        <Loaded />
      </Suspense>
    );
  };
}
