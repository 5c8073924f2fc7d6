import { OK } from '@salterio/core/contracts/common';
import { moderationCalls } from '@salterio/core/contracts/moderation';
import { REPORT_RATE } from '@salterio/core/rules/moderation';
import { and, desc, eq } from 'drizzle-orm';

import { decide } from './decide';
import { readOutcome } from './outcome';
import { pageOfCases } from './queue';
import { fileReport } from './report';
import { refuseSuspended } from './standing';
import { decisions } from './tables';
import type { Feature } from '../../context';
import { createLimiter } from '../limits/limiter';

export const moderationFeature: Feature = {
  routes(api, context) {
    const { db } = context;
    const rate = createLimiter(context, 'reports', REPORT_RATE);

    api.handle(moderationCalls.report, async ({ user, body }) => {
      refuseSuspended(user);
      await rate.take(user.id);
      await fileReport(context, user.id, body);
      return OK;
    });

    api.handle(moderationCalls.queue, ({ query }) => pageOfCases(db, query.view, query.cursor));

    api.handle(moderationCalls.decide, async ({ user, body }) => {
      await decide(context, user.id, body);
      return OK;
    });

    api.handle(moderationCalls.outcome, ({ user, params }) => readOutcome(db, user.id, params.id));

    api.handle(moderationCalls.suspension, async ({ user }) => {
      if (!user.suspended) return { reason: null };
      const [last] = await db
        .select({ reason: decisions.reason })
        .from(decisions)
        .where(and(eq(decisions.subjectId, user.id), eq(decisions.action, 'suspend')))
        .orderBy(desc(decisions.ordinal))
        .limit(1);
      return last ?? { reason: null };
    });
  },
};
