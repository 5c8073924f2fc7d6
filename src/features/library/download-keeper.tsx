import { songChangedEvent } from '@salterio/core/contracts/library';
import { takeTurns } from '@salterio/core/storage/turns';
import { retryDelayMs } from '@salterio/core/sync/answer';
import { useEffect } from 'react';

import { ApiError } from '@/lib/api-error';
import { connectionActions } from '@/lib/connection';
import { onForeground } from '@/lib/foreground';
import { sessionActions, useAccount, useHasSession } from '@/lib/session';
import { holdSocket, onSocketEvent } from '@/lib/socket';

import { favorites, ownSongs } from './collections';
import { onSongStoreChange, openSongStore } from './song-store';

const GATHER_MS = 100;

/** Makes the files on the device match the favorites, and what other topics have asked to keep. */
async function tidy(refresh: boolean) {
  const store = await openSongStore();
  if (!store) return;
  const { downloads, local } = store;
  const downloaded = favorites.all().flatMap(({ id, downloadedAt }) => (downloadedAt ? [id] : []));
  const wanted = new Set([...downloads.keptIds(), ...downloaded].filter((id) => !ownSongs.get(id)));
  if (local.engine.progress().complete) await downloads.dropAllBut(wanted);
  if (connectionActions.isOffline() || !sessionActions.token()) return;

  const gone = await downloads.downloadMissing(wanted);
  if (refresh) gone.push(...(await downloads.refresh()));
  // The server only hides a favorite of a church's song, which may be shared again.
  const withdrawn = gone.filter((id) => favorites.get(id)?.ownerId === null);
  if (withdrawn.length > 0 && sessionActions.account()?.id === local.id)
    await favorites.remove(withdrawn);
}

function keepDownloads(): () => void {
  const inTurn = takeTurns();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let mustRefresh = true;
  let stopped = false;

  async function run() {
    const refresh = mustRefresh;
    mustRefresh = false;
    try {
      await tidy(refresh);
      failures = 0;
    } catch (error) {
      if (!(error instanceof ApiError)) console.error(error);
      mustRefresh ||= refresh;
      runIn(retryDelayMs(++failures, Math.random));
    }
  }

  function runIn(delayMs: number) {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(() => void inTurn(run), delayMs);
  }

  function refreshSoon() {
    mustRefresh = true;
    runIn(GATHER_MS);
  }

  runIn(0);
  const stops = [
    onForeground(refreshSoon),
    connectionActions.onChange((offline) => offline || refreshSoon()),
    onSocketEvent(songChangedEvent, refreshSoon),
    // The server does not repeat the news that a dropped connection missed.
    holdSocket(refreshSoon),
    favorites.subscribe(() => runIn(GATHER_MS)),
    onSongStoreChange(() => runIn(GATHER_MS)),
  ];
  return () => {
    stopped = true;
    clearTimeout(timer);
    for (const stop of stops) stop();
  };
}

/** Downloads, refreshes and removes songs in the background. */
export function DownloadKeeper() {
  const accountId = useAccount()?.id;
  const hasSession = useHasSession();
  useEffect(() => (accountId ? keepDownloads() : undefined), [accountId, hasSession]);
  return null;
}
