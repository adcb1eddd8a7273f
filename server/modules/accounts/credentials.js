import {
  hashSync as hashPasswordSync,
  verify as verifyPassword,
} from '@node-rs/argon2';
import {LIMITS} from '../../../domain/constants.js';
import {RuleError} from '../../../domain/RuleError.js';
import {PASSWORD_REQUIRED_MESSAGE} from '../../../domain/schemas/accounts.js';
import {formatCount} from '../../../domain/text.js';
import {MINUTE_MS} from '../../../domain/time.js';
import {runTransaction} from '../../core/context.js';
import {ApiError} from '../../core/errors.js';
import {createToken, hashSecret} from '../../core/identifiers.js';
import {insertRow, selectValue} from '../../database/statements.js';
import {findLogin, getOwnUser} from './users.js';

// Verified for an unknown e-mail address, so that its response takes as long as a known one's.
const DUMMY_PASSWORD_HASH = hashPasswordSync(createToken());

function assertBelowFailureLimit(context, attempt) {
  const retryAt = selectValue(
    context,
    `SELECT expires_at FROM password_failures
     WHERE email_hash = @emailHash AND ip_address = @ipAddress AND expires_at > @now
     ORDER BY expires_at DESC LIMIT 1 OFFSET ${LIMITS.failedSignIns - 1}`,
    attempt,
  );
  if (retryAt) {
    const minuteCount = Math.ceil((retryAt - context.now) / MINUTE_MS);
    throw new ApiError(
      429,
      'rate_limited',
      `You have reached the limit of ${LIMITS.failedSignIns} failed attempts in ${LIMITS.failedSignInWindowMinutes} minutes. Try again in ${formatCount(minuteCount, 'minute')}.`,
    );
  }
}

/**
 * Runs `callback(userId)` in a transaction if `password` is that of `email`. Otherwise
 * counts a failure for `email` and `ipAddress`, and throws `mismatchError`.
 */
export async function runWithCredentials(
  context,
  {email, password, ipAddress, mismatchError},
  callback,
) {
  const attempt = {emailHash: hashSecret(email), ipAddress};
  assertBelowFailureLimit(context, attempt);
  const passwordHash =
    findLogin(context, email)?.passwordHash ?? DUMMY_PASSWORD_HASH;
  const isMatch = await verifyPassword(passwordHash, password);
  const outcome = runTransaction(context, () => {
    // Other attempts, or a password change, may have committed during verifyPassword.
    assertBelowFailureLimit(context, attempt);
    const login = findLogin(context, email);
    if (isMatch && login?.passwordHash === passwordHash) {
      return {value: callback(login.id)};
    }
    insertRow(context, 'password_failures', {
      ...attempt,
      expiresAt: context.now + LIMITS.failedSignInWindowMinutes * MINUTE_MS,
    });
    return null;
  });
  if (!outcome) {
    throw mismatchError;
  }
  return outcome.value;
}

/** runWithCredentials for the actor. A missing or wrong `currentPassword` is 422, because 401 would sign them out. */
export function runWithCurrentPassword(
  context,
  {currentPassword, ipAddress},
  callback,
) {
  const createError = message =>
    new RuleError(message, {field: 'currentPassword'});
  if (!currentPassword) {
    throw createError(PASSWORD_REQUIRED_MESSAGE);
  }
  const credentials = {
    email: getOwnUser(context).email,
    password: currentPassword,
    ipAddress,
    mismatchError: createError('This is not your current password.'),
  };
  return runWithCredentials(context, credentials, callback);
}
