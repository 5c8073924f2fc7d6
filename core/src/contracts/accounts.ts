import { validate as isEmailAddress } from 'email-validator';
import { z } from 'zod';

import {
  idParamsSchema,
  languageSchema,
  okSchema,
  planSchema,
  roleSchema,
  userText,
} from './common';
import { endpoint } from './endpoint';
import { serverEvent } from './socket';
import {
  MAX_DEVICE_NAME_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_EMAIL_LENGTH,
  SIGN_IN_CODE_DIGITS,
} from '../rules/accounts';

export const churchPlanSchema = z.enum(['church', 'churchPlus']);
export type ChurchPlan = z.infer<typeof churchPlanSchema>;

/** A user as they see themselves. */
export const accountSchema = z.object({
  id: z.uuid(),
  authSubject: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  language: languageSchema,
  instrument: z.string(),
  churchId: z.uuid().nullable(),
  /** Absent when `churchId` is null. */
  church: z.object({ name: z.string(), city: z.string(), plan: churchPlanSchema }).optional(),
  plan: planSchema,
  role: roleSchema,
  inviteCode: z.string(),
  suspended: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .refine(isEmailAddress, 'Not an email address');

export const signInCodeSchema = z.string().length(SIGN_IN_CODE_DIGITS).regex(/^\d+$/);

export const displayNameSchema = userText(MAX_DISPLAY_NAME_LENGTH)
  // Direction marks would let a name reorder the sentence that it stands in.
  .overwrite((name) => name.replace(/[\s\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, ' ').trim())
  .regex(/[\p{L}\p{N}]/u, 'Needs a letter or a digit');

export const profileInstrumentSchema = z.enum([
  'guitar',
  'piano',
  'keyboard',
  'voice',
  'bass',
  'drums',
  'ukulele',
  'strings',
  'winds',
  'sound',
  'other',
  'none',
]);

/** All that a user may write of their account. Any other field is refused. */
const profileFieldsSchema = z.strictObject({
  displayName: displayNameSchema,
  language: languageSchema,
  instrument: profileInstrumentSchema,
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;

const deviceSessionSchema = z.object({
  id: z.uuid(),
  deviceName: z.string(),
  lastUsedAt: z.iso.datetime(),
  /** Whether this is the session that asks. */
  current: z.boolean(),
});
export type DeviceSession = z.infer<typeof deviceSessionSchema>;

/** A random value from the device. Only who repeats it can try, spend or replace the code. */
const attemptId = z.string().max(64).optional();

export const authCalls = {
  sendCode: endpoint({
    method: 'POST',
    path: '/auth/code',
    summary: 'Email a sign-in code',
    access: 'public',
    body: z.object({ email: emailSchema, language: languageSchema.default('es'), attemptId }),
    response: okSchema,
  }),
  verify: endpoint({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Trade a sign-in code for a session, creating the account if it is new',
    access: 'public',
    body: z.object({
      email: emailSchema,
      code: signInCodeSchema,
      attemptId,
      deviceName: userText(MAX_DEVICE_NAME_LENGTH).default(''),
    }),
    response: z.object({ token: z.string(), account: accountSchema }),
  }),
  signOut: endpoint({
    method: 'DELETE',
    path: '/auth/session',
    summary: 'End the session that asks',
    response: okSchema,
  }),
};

export const accountCalls = {
  read: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in user',
    response: accountSchema,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: "Change the user's name, language or instrument",
    body: profileFieldsSchema
      .partial()
      .refine((fields) => Object.keys(fields).length > 0, 'Names nothing to change'),
    response: accountSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account and everything in it',
    response: okSchema,
  }),
  sessions: endpoint({
    method: 'GET',
    path: '/me/sessions',
    summary: 'List the devices where the user is signed in',
    response: z.object({ items: z.array(deviceSessionSchema) }),
  }),
  revokeSession: endpoint({
    method: 'DELETE',
    path: '/me/sessions/:id',
    summary: 'Sign one device out',
    params: idParamsSchema,
    response: okSchema,
  }),
};

export const accountChangedEvent = serverEvent({
  name: 'account:changed',
  summary: "The user's profile, plan or church changed",
  payload: accountSchema,
});
