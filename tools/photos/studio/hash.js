import { createHash } from 'node:crypto';

const HASH_LENGTH = 20;

/** A truncated SHA-256 of a string or a byte array, in hexadecimal. */
export function hashContent(content) {
  return createHash('sha256').update(content).digest('hex').slice(0, HASH_LENGTH);
}
