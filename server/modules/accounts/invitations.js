import {LIMITS} from '../../../domain/constants.js';
import {ROLE_LABELS} from '../../../domain/labels.js';
import {RuleError} from '../../../domain/RuleError.js';
import {DAY_MS} from '../../../domain/time.js';
import {
  createCode,
  createId,
  hashSecret,
  normalizeCode,
} from '../../core/identifiers.js';
import {
  executeStatement,
  insertRow,
  selectRow,
  updateRows,
} from '../../database/statements.js';
import {replaceScopes} from '../organisation/plannerScopes.js';

/** Stores an invitation and returns `{id, code, expiresAt}`. Only the hash of `code` is stored. */
export function insertInvitation(context, {scopes = [], ...invitation}) {
  const id = createId();
  const code = createCode();
  const expiresAt = context.now + LIMITS.invitationDays * DAY_MS;
  insertRow(context, 'invitations', {
    ...invitation,
    id,
    codeHash: hashSecret(code),
    scopesJson: JSON.stringify(scopes),
    createdById: context.actor?.id,
    expiresAt,
  });
  return {id, code, expiresAt};
}

/**
 * Resolves a typed code for a user with `role`, or throws a RuleError. An agency's registration
 * code gives `{agencyId}`. An invitation is deleted, and gives its row with `scopes` parsed.
 */
export function consumeCode(context, typedCode, role) {
  const code = normalizeCode(typedCode);
  const agency = selectRow(
    context,
    'SELECT id AS agency_id FROM agencies WHERE registration_code = @code',
    {code},
  );
  if (agency) {
    return agency;
  }
  const invitation = selectRow(
    context,
    `DELETE FROM invitations
     WHERE code_hash = @codeHash AND expires_at > @now AND NOT EXISTS (
       SELECT 1 FROM users contact WHERE contact.id = contact_id AND contact.password_hash IS NOT NULL)
     RETURNING *`,
    {codeHash: hashSecret(code)},
  );
  if (invitation?.role !== role) {
    throw new RuleError(
      invitation
        ? `This code is for another role: ${ROLE_LABELS[invitation.role]}.`
        : 'This code is unknown, used or expired. Ask for a new one.',
      {field: 'invitationCode'},
    );
  }
  return {...invitation, scopes: JSON.parse(invitation.scopesJson)};
}

/** Makes `userId` a member if `grant`, a result of consumeCode, is an invitation. */
export function grantMembership(context, userId, grant) {
  const {id: invitationId, institutionId, scopes} = grant;
  if (!invitationId) {
    return;
  }
  updateRows(
    context,
    'users',
    {id: userId},
    {institutionId, hasMembership: true},
  );
  replaceScopes(context, userId, scopes);
  // Each start without a coordinator has logged a code. The unused ones must not admit another.
  if (grant.createdById === null) {
    executeStatement(
      context,
      'DELETE FROM invitations WHERE agency_id = @agencyId AND created_by_id IS NULL',
      {agencyId: grant.agencyId},
    );
  }
}
