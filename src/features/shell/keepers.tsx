import './listeners';

import { AccountKeeper } from '@/features/accounts/account-keeper';
import { GuestProgressKeeper } from '@/features/games/guest-progress-keeper';
import { DownloadKeeper } from '@/features/library/download-keeper';
import { NotificationListener } from '@/features/notifications/notification-listener';
import { SyncRunner } from '@/features/sync/sync-runner';

/** The work that goes on behind every screen. */
export function Keepers() {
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
