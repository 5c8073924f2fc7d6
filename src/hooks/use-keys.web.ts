import { useEffect, useEffectEvent } from 'react';

import type { KeyHandlers } from './use-keys';

export function useKeys(active: boolean, handlers: KeyHandlers): void {
  const onDown = useEffectEvent((key: string) => handlers.onDown(key));
  const onUp = useEffectEvent((key: string) => handlers.onUp?.(key));

  useEffect(() => {
    if (!active) return;
    const held = new Set<string>();
    const listening = new AbortController();
    // Capturing keeps a used key from the focused button, which would take Space as a press.
    const options = { capture: true, signal: listening.signal };
    const release = (key: string) => held.delete(key) && onUp(key);

    function press(event: KeyboardEvent) {
      if (event.ctrlKey || event.metaKey || event.altKey) return;
      if (event.repeat ? !held.has(event.key) : !onDown(event.key)) return;
      held.add(event.key);
      event.preventDefault();
      event.stopPropagation();
    }

    window.addEventListener('keydown', press, options);
    window.addEventListener('keyup', ({ key }) => release(key), options);
    window.addEventListener('blur', () => held.forEach(release), options);
    return () => listening.abort();
  }, [active]);
}
