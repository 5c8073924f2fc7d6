import { createHash, randomBytes, randomInt } from 'node:crypto';

/** An unguessable value that fits in an address. */
export const newToken = () => randomBytes(24).toString('base64url');

/** What is stored of a token. */
export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

// No 0, O, 1, I or L, which people mistake for each other.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** A code that people read aloud and type. */
export const newShortCode = (length: number) =>
  Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
