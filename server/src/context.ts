import type { Command } from 'commander';

import type { Config } from './config';
import type { Database, Db } from './db/connect';
import type { MediaHolder } from './features/media/holder';
import type { Announce, SyncedTable } from './features/sync/synced-table';
import type { Api } from './http/api';
import type { Job } from './jobs';
import type { Log } from './log';
import type { Io, Sockets } from './realtime/sockets';
import type { Services } from './services';

export type Context = Database &
  Services & {
    config: Config;
    log: Log;
    io: Io;
    features: readonly Feature[];
    /** Runs `cleanUp` at shutdown, before the database closes. */
    onStop: (cleanUp: () => unknown) => void;
  };

/** Everything that one topic adds to the server. */
export type Feature = {
  routes?: (api: Api, context: Context) => void;
  sockets?: (sockets: Sockets, context: Context) => void;
  jobs?: readonly Job<never>[];
  /** The tables that devices change through `POST /sync`. */
  synced?: readonly SyncedTable[];
  /** The topic's kinds of content that carry files, and who may see them. */
  mediaHolders?: readonly MediaHolder[];
  /** Brings the topic's files from `content/` into the database, at every start. */
  loadContent?: (db: Db) => Promise<void>;
  /** Announces the synced records that depend on a user's profile or church. */
  accountChanged?: (tx: Db, userId: string, announce: Announce) => Promise<void>;
  /** Runs in the transaction of `DELETE /me`, for what must change at once. */
  closeAccount?: (tx: Db, userId: string, announce: Announce) => Promise<void>;
  /** Runs in the retried job, before the user's row goes and takes its dependants with it. */
  eraseAccount?: (userId: string, context: Context) => Promise<void>;
  /** Adds commands to `npm run admin`. `connect` opens the migrated database. */
  admin?: (program: Command, connect: () => Promise<Db>) => void;
};
