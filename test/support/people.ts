import type { Db } from '@salterio/server/db/connect';
import { openSession } from '@salterio/server/features/accounts/sessions';
import { users } from '@salterio/server/features/accounts/tables';
import { churches } from '@salterio/server/features/churches/tables';
import { newShortCode } from '@salterio/server/secrets';
import { randomUUID } from 'node:crypto';

export type UserValues = Partial<typeof users.$inferInsert>;

/** A user who has finished profile setup, with an open session. */
export async function insertUser(db: Db, values: UserValues = {}) {
  const [user] = await db
    .insert(users)
    .values({
      authSubject: `${randomUUID()}@example.test`,
      displayName: 'Guitarrista',
      instrument: 'guitar',
      inviteCode: newShortCode(8),
      ...values,
    })
    .returning();
  return { user, token: await openSession(db, user.id) };
}

export async function insertChurch(db: Db, values: Partial<typeof churches.$inferInsert> = {}) {
  const [church] = await db
    .insert(churches)
    .values({
      name: 'Iglesia de prueba',
      city: 'Cali',
      plan: 'church',
      joinCode: newShortCode(8),
      ...values,
    })
    .returning();
  return church;
}
