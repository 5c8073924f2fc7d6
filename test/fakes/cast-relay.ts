import { createCastRelay } from '@salterio/server/features/cast/relay';

/** Stays within one process, and counts how often screens are woken. */
export function createCountingRelay() {
  const local = createCastRelay();
  const relay = {
    told: 0,
    connect() {},
    listen: local.listen,
    tell(screenToken: string) {
      relay.told++;
      local.tell(screenToken);
    },
  };
  return relay;
}
