import {hash, randomBytes, randomInt} from 'node:crypto';
import {v7 as createUuid} from 'uuid';

// Omits 0, 1, I, L and O, which are confused when a code is read aloud or retyped.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 12;

/** Returns a UUIDv7. Ids sort by creation time, so inserts append to their indexes. */
export function createId() {
  return createUuid();
}

export function createToken() {
  return randomBytes(32).toString('base64url');
}

/** Converts a typed code to its canonical form, ABCD-EFGH-JKMN. */
export function normalizeCode(code) {
  return code
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/(.{4})(?=.)/g, '$1-');
}

/** Returns a random code that a person can type. */
export function createCode() {
  const characters = Array.from(
    {length: CODE_LENGTH},
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  );
  return normalizeCode(characters.join(''));
}

/** Hashes a token or code for storage. */
export function hashSecret(secret) {
  return hash('sha256', secret, 'base64url');
}
