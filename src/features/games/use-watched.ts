import { startTransition, useEffect, useEffectEvent, useState } from 'react';
import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

/**
 * One part of a running game, drawn again when it or one of its fields changes. Zustand's own hook
 * renders in one piece; in a transition, React lets frames through. `select` must not change.
 */
export function useWatched<State, Part>(
  store: StoreApi<State>,
  select: (state: State) => Part,
): Part {
  const [part, setPart] = useState(() => select(store.getState()));
  const read = useEffectEvent(() => select(store.getState()));
  const readShown = useEffectEvent(() => part);

  useEffect(() => {
    let latest = readShown();
    function refresh() {
      const next = read();
      if (shallow(next, latest)) return;
      latest = next;
      startTransition(() => setPart(next));
    }
    refresh();
    return store.subscribe(refresh);
  }, [store]);
  return part;
}
