import type { Language, Plan, Role } from '@salterio/core/contracts/common';
import { isNull, sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../../db/columns';
import { folded } from '../../db/folded';
import { churches } from '../churches/tables';

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    /** The email address that the user signs in with. */
    authSubject: text().notNull(),
    /** Empty until profile setup. */
    displayName: text().notNull().default(''),
    foldedName: text()
      .notNull()
      .generatedAlwaysAs(folded(sql`display_name`)),
    avatarUrl: text(),
    language: text().$type<Language>().notNull().default('es'),
    instrument: text().notNull().default(''),
    churchId: uuid().references(() => churches.id, { onDelete: 'set null' }),
    /** What every feature checks. A member who has Pro stays `pro`, and so keeps it on leaving. */
    plan: text().$type<Plan>().notNull().default('free'),
    role: text().$type<Role>().notNull().default('user'),
    inviteCode: text().notNull().unique(),
    harmonizerUsesMonth: integer().notNull().default(0),
    /** The month, as 2027-01, that `harmonizerUsesMonth` counts. */
    harmonizerMonth: text(),
    createdAt: instant().notNull().defaultNow(),
    suspended: boolean().notNull().default(false),
    /** Set from `DELETE /me` until the row is erased. Nothing of such a user is shown. */
    deletedAt: instant(),
  },
  (table) => [
    index().on(table.churchId),
    index().using('gin', table.foldedName.op('gin_trgm_ops')),
    // Under a whole unique index, freeing an address would wait for every write that names its user.
    uniqueIndex().on(table.authSubject).where(isNull(table.deletedAt)),
  ],
);
export type UserRow = typeof users.$inferSelect;

/** A column whose row goes when its user does. */
export const userReference = () => uuid().references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: userReference().notNull(),
    tokenHash: text().notNull().unique(),
    deviceName: text().notNull().default(''),
    createdAt: instant().notNull().defaultNow(),
    lastUsedAt: instant().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  /** A keyed hash of the email address and the device's attempt id. */
  requester: text().primaryKey(),
  codeHash: text().notNull(),
  language: text().$type<Language>().notNull(),
  wrongTries: integer().notNull(),
  expiresAt: instant().notNull(),
});
