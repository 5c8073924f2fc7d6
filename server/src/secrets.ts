import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';

import type { Config } from './config';

/** An unguessable value that fits in an address. */
export const newToken = () => randomBytes(24).toString('base64url');

/** What is stored of a token. */
export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

/** A hash that takes the server's secret, so that trying every likely text does not undo it. */
export const keyedHash = ({ SECRET }: Config, text: string) =>
  createHmac('sha256', SECRET).update(text).digest('base64url');

// No 0, O, 1, I or L, which people mistake for each other.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** A code that people read aloud and type. */
export const newShortCode = (length: number) =>
  Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
