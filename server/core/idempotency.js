/**
 * Replays the first successful response for a repeated Idempotency-Key.
 * A response can hold an invitation code or personal data, so it is stored
 * encrypted with the key, of which the database has only a hash.
 */
import {createCipheriv, createDecipheriv, hash, randomBytes} from 'node:crypto';
import {RuleError} from '../../domain/RuleError.js';
import {DAY_MS} from '../../domain/time.js';
import {executeStatement, selectRow} from '../database/statements.js';
import {hashSecret} from './identifiers.js';

const CIPHER = 'aes-256-ctr';
const IV_LENGTH = 16;
const pendingCalls = new Map();

function deriveCipherKey(key) {
  return hash('sha256', `response:${key}`, 'buffer');
}

function findResponse(context, {key, requestHash}) {
  const stored = selectRow(
    context,
    `SELECT request_hash, encrypted_response FROM idempotency_keys
     WHERE user_id = @actorId AND key_hash = @keyHash AND created_at > @now - ${DAY_MS}`,
    {keyHash: hashSecret(key)},
  );
  if (!stored) {
    return undefined;
  }
  if (stored.requestHash !== requestHash) {
    throw new RuleError(
      'This was already saved with other values. Check the list before you save it again.',
      {code: 'idempotency_key_reused'},
    );
  }
  const iv = stored.encryptedResponse.subarray(0, IV_LENGTH);
  const decipher = createDecipheriv(CIPHER, deriveCipherKey(key), iv);
  return JSON.parse(
    decipher.update(stored.encryptedResponse.subarray(IV_LENGTH)),
  );
}

function storeResponse(context, {key, requestHash}, response) {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(CIPHER, deriveCipherKey(key), iv);
  executeStatement(
    context,
    `DELETE FROM idempotency_keys WHERE created_at <= @now - ${DAY_MS}`,
  );
  executeStatement(
    context,
    `INSERT OR IGNORE INTO idempotency_keys
     VALUES (@actorId, @keyHash, @requestHash, @now, @encryptedResponse)`,
    {
      keyHash: hashSecret(key),
      requestHash,
      encryptedResponse: Buffer.concat([
        iv,
        cipher.update(JSON.stringify(response)),
      ]),
    },
  );
  return response;
}

/** For a synchronous `callback` inside a transaction: the key commits together with its writes. */
export function runOnce(context, call, callback) {
  return (
    findResponse(context, call) ?? storeResponse(context, call, callback())
  );
}

/** For a `callback` that commits its own transactions: calls with the same key run in sequence. */
export async function runOnceAsync(context, call, callback) {
  const callId = `${context.actor.id}:${call.key}`;
  while (pendingCalls.has(callId)) {
    await Promise.allSettled([pendingCalls.get(callId)]);
  }
  const runCall = async () =>
    findResponse(context, call) ??
    storeResponse(context, call, await callback());
  const result = runCall().finally(() => pendingCalls.delete(callId));
  pendingCalls.set(callId, result);
  return result;
}
