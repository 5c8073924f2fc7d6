import './listeners';

import { useEffect } from 'react';

import { AccountKeeper } from '@/features/accounts/account-keeper';
import { GuestProgressKeeper } from '@/features/games/guest-progress-keeper';
import { DownloadKeeper } from '@/features/library/download-keeper';
import { NotificationListener } from '@/features/notifications/notification-listener';
import { SyncRunner } from '@/features/sync/sync-runner';

import { everyday } from './chunks';

/** The work that goes on behind every screen. */
export function Keepers() {
  useEffect(() => everyday.load(), []);
  return (
    <>
      <AccountKeeper />
      <SyncRunner />
      <DownloadKeeper />
      <GuestProgressKeeper />
      <NotificationListener />
    </>
  );
}
