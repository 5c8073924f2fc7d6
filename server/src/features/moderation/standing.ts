import { sql, type Column, type SQL } from 'drizzle-orm';

import { Refusal } from '../../refusal';
import type { Caller } from '../accounts/sessions';

export function refuseSuspended(user: { suspended: boolean }): void {
  if (user.suspended) throw new Refusal(403, 'suspended', 'This account is suspended');
}

/** Holds for content that the viewer may see only because it is theirs to judge. */
export const reviewableBy = (viewer: Caller, contentId: Column): SQL =>
  viewer.role === 'moderator' && !viewer.suspended
    ? sql`exists (select from reports where target_id = ${contentId})`
    : sql`false`;
