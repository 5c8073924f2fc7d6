import { syncCall } from '@salterio/core/contracts/sync';
import { MAX_PUSH_BYTES, RECEIPT_DAYS, SYNC_RATE } from '@salterio/core/rules/sync';
import { DAY_MS, earlierBy } from '@salterio/core/time';
import { lt } from 'drizzle-orm';

import { pullRecords } from './pull';
import { pushChanges } from './push';
import { syncReceipts } from './tables';
import type { Feature } from '../../context';
import type { Job } from '../../jobs';
import { createLimiter } from '../limits/limiter';

const forgetReceipts: Job<void> = {
  name: 'forget-sync-receipts',
  schedule: '40 3 * * *',
  async run({ db, clock }) {
    const oldest = earlierBy(clock.now(), RECEIPT_DAYS * DAY_MS);
    await db.delete(syncReceipts).where(lt(syncReceipts.receivedAt, oldest));
  },
};

export const syncFeature: Feature = {
  jobs: [forgetReceipts],
  routes(api, context) {
    const synced = context.features.flatMap((feature) => feature.synced ?? []);
    const tables = new Map(synced.map((table) => [table.entity.name, table]));
    const limiter = createLimiter(context, 'sync', SYNC_RATE);

    api.handle(
      syncCall,
      async ({ body, user }) => {
        await limiter.take(user.id);
        const pusher = { context, tables, user };
        const receipts = await pushChanges(pusher, body);
        const accepted = receipts.filter(({ refusal }) => !refusal);
        return {
          ...(await pullRecords(pusher, body.cursor, accepted)),
          receipts: receipts.map(({ changeId, stamp, refusal }) => ({
            id: changeId,
            stamp: stamp.getTime(),
            refusal,
          })),
          serverTime: context.clock.now().getTime(),
        };
      },
      { bodyLimit: MAX_PUSH_BYTES },
    );
  },
};
