import { lazy, Suspense, type ComponentType } from 'react';

import { Screen } from './screen';
import { Skeleton } from './skeleton';

/** A route whose code loads when it is first opened. */
export function lazyScreen(load: () => Promise<ComponentType>) {
  const Loaded = lazy(async () => ({ default: await load() }));
  return function LazyScreen() {
    return (
      <Suspense
        fallback={
          <Screen title="">
            <Skeleton />
          </Screen>
        }>
        <Loaded />
      </Suspense>
    );
  };
}
