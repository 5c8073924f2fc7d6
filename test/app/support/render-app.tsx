import { accountCalls } from '@salterio/core/contracts/accounts';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { requireContext } from 'expo-router/internal/testing';
import { resolve } from 'node:path';

import { prepareApp } from '@/features/shell/prepare';
import { Providers } from '@/features/shell/providers';
import { createBilling } from '@/lib/billing';
import { callApi } from '@/lib/http';
import { createNotifier } from '@/lib/notifier';
import { queryClient } from '@/lib/queries';
import { sessionActions } from '@/lib/session';
import { createFileStore } from '@/lib/storage/device-files';

import { silentMicrophone, silentSound } from '../../fakes/silence';

export const served = JSON.parse(process.env.TEST_SERVER);

const errors = jest.spyOn(console, 'error').mockImplementation(() => {});
afterEach(() => {
  // The real server answers when it likes, which React reports as updates outside act().
  const faults = errors.mock.calls.filter(([text]) => !String(text).includes('act(...)'));
  errors.mockClear();
  expect(faults).toEqual([]);
});

/** Opens the whole app at a path, against the real server, and waits until nothing is loading. */
export async function renderApp(path: string, { signedIn = false } = {}) {
  await prepareApp({
    serverUrl: served.url,
    billing: createBilling(),
    notifier: createNotifier(),
    files: createFileStore(),
    microphone: silentMicrophone,
    sound: silentSound,
  });
  const { token } = served;
  if (signedIn) await sessionActions.open(token, await callApi(accountCalls.read, {}, { token }));
  else await sessionActions.close();

  render(<ExpoRoot context={requireContext(resolve('src/app'))} location={path} />, {
    wrapper: Providers,
  });
  await act(async () => {});
  await waitFor(
    () => {
      expect(queryClient.isFetching()).toBe(0);
      expect(screen.queryAllByLabelText('Cargando').length).toBe(0);
    },
    { timeout: 60_000 },
  );
}
