import { setlistCalls } from '@salterio/core/contracts/setlists';

import { syncActions } from '@/features/sync/schedule';
import { noAnswer } from '@/lib/api-error';
import { callApi } from '@/lib/http';

/** Resolves once the device shows what the call changed. */
async function thenSync(call: Promise<unknown>): Promise<void> {
  await call;
  await syncActions.syncNow();
}

export const setlistsApi = {
  async invite(id: string) {
    // The list may still be only on this device.
    if ((await syncActions.syncNow()) === 'unreachable') throw noAnswer();
    return callApi(setlistCalls.invite, { params: { id } });
  },
  revoke: (id: string) => callApi(setlistCalls.revoke, { params: { id } }),
  bandmates: async () => (await callApi(setlistCalls.bandmates, {})).items,
  addMember: (id: string, userId: string) =>
    thenSync(callApi(setlistCalls.addMember, { params: { id }, body: { userId } })),
  removeMember: (id: string, userId: string) =>
    thenSync(callApi(setlistCalls.removeMember, { params: { id, userId } })),
  handOver: (id: string, userId: string) =>
    thenSync(callApi(setlistCalls.handOver, { params: { id }, body: { userId } })),
};
