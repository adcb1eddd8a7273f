import {hash as hashPassword} from '@node-rs/argon2';
import {RuleError} from '../../../domain/RuleError.js';
import {HOUR_MS} from '../../../domain/time.js';
import {runTransaction} from '../../core/context.js';
import {ApiError, assertState} from '../../core/errors.js';
import {createCode, hashSecret, normalizeCode} from '../../core/identifiers.js';
import {
  executeStatement,
  insertRow,
  selectValue,
  updateRows,
} from '../../database/statements.js';
import {buildAppUrl, queueMail} from '../notifications/queueMail.js';
import {runWithCurrentPassword} from './credentials.js';
import {revokeSessions, startSession} from './sessions.js';
import {findLogin, findUser} from './users.js';

const MAX_RESET_CODES_PER_HOUR = 5;

/**
 * Sets `passwordHash`, where null removes the login. Also deletes the user's reset codes
 * and failed attempts, and ends their sessions except the one with `keptTokenHash`.
 */
export function replacePassword(context, userId, passwordHash, keptTokenHash) {
  const emailHash = hashSecret(findUser(context, userId).email);
  updateRows(context, 'users', {id: userId}, {passwordHash});
  for (const table of ['password_resets', 'password_failures']) {
    executeStatement(
      context,
      `DELETE FROM ${table} WHERE email_hash = @emailHash`,
      {emailHash},
    );
  }
  revokeSessions(context, userId, keptTokenHash);
}

export async function changePassword(
  context,
  {currentPassword, newPassword},
  {request},
) {
  const confirmation = {currentPassword, ipAddress: request.ip};
  const passwordHash = await hashPassword(newPassword);
  await runWithCurrentPassword(context, confirmation, userId =>
    replacePassword(context, userId, passwordHash, context.actor.tokenHash),
  );
}

function buildResetText(context, code) {
  return [
    'Someone asked to reset the password of your Curashift account.',
    `Choose a new password: ${buildAppUrl(context, `/reset-password?code=${code}`)}`,
    `Or enter this code in the app: ${code}`,
    'The code works once, within one hour. If this was not you, ignore this message; your password stays the same.',
  ].join('\n\n');
}

/** Mails a reset code. An unknown `email` gets the same response, limit and commit, and no mail. */
export function requestPasswordReset(context, {email}) {
  assertState(
    context.mailer,
    'Curashift cannot send e-mail here. Ask your agency to reset your password.',
  );
  const emailHash = hashSecret(email);
  const codeCount = selectValue(
    context,
    'SELECT count(*) FROM password_resets WHERE email_hash = @emailHash AND expires_at > @now',
    {emailHash},
  );
  if (codeCount >= MAX_RESET_CODES_PER_HOUR) {
    throw new ApiError(
      429,
      'rate_limited',
      `You have reached the limit of ${MAX_RESET_CODES_PER_HOUR} codes an hour. Use one of those, or try again later.`,
    );
  }
  const code = createCode();
  const login = findLogin(context, email);
  insertRow(context, 'password_resets', {
    codeHash: hashSecret(code),
    emailHash,
    userId: login?.id ?? null,
    expiresAt: context.now + HOUR_MS,
  });
  if (login) {
    queueMail(context, {
      to: email,
      subject: 'Reset your Curashift password',
      text: buildResetText(context, code),
    });
  }
}

/** Replaces the password, ends all sessions, and returns a new session. */
export async function resetPassword(context, {code, newPassword}) {
  const passwordHash = await hashPassword(newPassword);
  return runTransaction(context, () => {
    const userId = selectValue(
      context,
      'SELECT user_id FROM password_resets WHERE code_hash = @codeHash AND expires_at > @now',
      {codeHash: hashSecret(normalizeCode(code))},
    );
    if (!userId) {
      throw new RuleError(
        'This code is unknown, used or expired. Ask for a new one.',
        {field: 'code'},
      );
    }
    replacePassword(context, userId, passwordHash);
    return startSession(context, userId);
  });
}
