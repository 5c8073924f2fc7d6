import ipaddr from 'ipaddr.js';
import { z } from 'zod';

import { SetupError } from './setup-error';

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, abort: true, error: `set it to an address such as ${example}` });

const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];
const isRange = (text: string) =>
  NAMED_RANGES.includes(text) || ipaddr.isValid(text) || ipaddr.isValidCIDR(text);

const settingsSchema = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host:5432/salterio'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org'),
  MAIL_FROM: z.string().optional(),
  SECRET: z.string('set it to at least 32 random characters').min(32),
  PUBLIC_URL: address(/^https?$/, 'https://salterio.example.org')
    .refine((url) => new URL(url).pathname === '/', 'Salterio needs a whole host, with no path')
    .transform((url) => new URL(url).origin),
  MEDIA_DIR: z.string('set it to the folder that holds uploads'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  /** Addresses or ranges of the proxies whose X-Forwarded-For is believed. */
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((range) => isRange(range.trim())),
      'set it to addresses or ranges, such as 10.0.0.5,172.16.0.0/12',
    )
    .default('loopback'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  OUTLINE_MODEL_URL: address(/^https?$/, 'http://localhost:11434/v1').optional(),
  OUTLINE_MODEL: z.string().optional(),
  OUTLINE_MODEL_KEY: z.string().optional(),
});

export type Config = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

function readSettings<Settings>(schema: z.ZodType<Settings>, env: Environment): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map((issue) => `  ${issue.path.join()}: ${issue.message}`);
  throw new SetupError(['These settings are missing or wrong:', ...faults].join('\n'));
}

export const readConfig = (env: Environment): Config => readSettings(settingsSchema, env);

export const readDatabaseUrl = (env: Environment): string =>
  readSettings(settingsSchema.pick({ DATABASE_URL: true }), env).DATABASE_URL;
