import { z } from 'zod';

export const languageSchema = z.enum(['es', 'pt']);
export type Language = z.infer<typeof languageSchema>;

export const planSchema = z.enum(['free', 'pro', 'church']);
export type Plan = z.infer<typeof planSchema>;

export const roleSchema = z.enum(['user', 'moderator']);
export type Role = z.infer<typeof roleSchema>;

export const idParamsSchema = z.object({ id: z.uuid() });

/** The answer of a call that has nothing to return. A captive portal's page does not match it. */
export const okSchema = z.object({ ok: z.literal(true) });
export const OK = { ok: true } as const;

// PostgreSQL stores neither NUL nor, in JSON, half a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Text that a person typed, of at most `max` characters. */
export const userText = (max: number) =>
  z
    .string()
    .max(max)
    .refine((text) => !UNSTORABLE.test(text), 'Holds a character that cannot be stored');

/** One page of a list. `next` is the cursor of the following page, or null at the end. */
export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

/** Every refusal: `code` is for programs, which translate it, and `message` is for logs. */
export const refusalSchema = z.object({ code: z.string(), message: z.string() });
