import {LIMITS} from '../../../domain/constants.js';
import {DAY_MS, MINUTE_MS} from '../../../domain/time.js';
import {queueSignal} from '../../core/context.js';
import {createToken, hashSecret} from '../../core/identifiers.js';
import {
  executeStatement,
  insertRow,
  selectRow,
  updateRows,
} from '../../database/statements.js';
import {findUser} from './users.js';

export const SESSION_IDLE_MS = LIMITS.sessionIdleDays * DAY_MS;
// last_used_at is written at most once per interval, so most reads cause no write.
const REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

/** Stores a session for `userId` and returns `{token, user}`. */
export function startSession(context, userId) {
  const token = createToken();
  insertRow(context, 'sessions', {
    tokenHash: hashSecret(token),
    userId,
    lastUsedAt: context.now,
  });
  return {token, user: findUser(context, userId)};
}

/**
 * Returns the actor of `token`, or undefined if it is unknown or expired.
 * The staff of a blocked institution have the status `blocked`.
 */
export function findSessionActor(context, token) {
  return selectRow(
    context,
    `SELECT u.id, u.role, u.name, u.agency_id, u.institution_id, u.has_membership,
       iif(institution.status = 'blocked', 'blocked', u.status) AS status,
       institution.status AS institution_status, a.time_zone, s.token_hash, s.last_used_at
     FROM sessions s
     JOIN users u ON u.id = s.user_id
     JOIN agencies a ON a.id = u.agency_id
     LEFT JOIN units institution ON institution.id = u.institution_id
     WHERE s.token_hash = @tokenHash AND s.last_used_at > @now - ${SESSION_IDLE_MS}`,
    {tokenHash: hashSecret(token)},
  );
}

/** findSessionActor, which also extends the session. */
export function authenticateToken(context, token) {
  const actor = findSessionActor(context, token);
  if (actor && context.now - actor.lastUsedAt > REFRESH_INTERVAL_MS) {
    const {tokenHash} = actor;
    updateRows(context, 'sessions', {tokenHash}, {lastUsedAt: context.now});
  }
  return actor;
}

function deleteSessions(context, userId, condition, tokenHash) {
  executeStatement(
    context,
    `DELETE FROM sessions WHERE user_id = @userId AND ${condition}`,
    {userId, tokenHash},
  );
  // The signal makes the socket layer authenticate the user's sockets again.
  queueSignal(context, {topics: ['account'], userIds: [userId]});
}

/** Ends every session of `userId`, except the one with `keptTokenHash`. */
export function revokeSessions(context, userId, keptTokenHash = null) {
  deleteSessions(
    context,
    userId,
    'token_hash IS NOT @tokenHash',
    keptTokenHash,
  );
}

export function signOut(context) {
  const {id, tokenHash} = context.actor;
  deleteSessions(context, id, 'token_hash = @tokenHash', tokenHash);
}
