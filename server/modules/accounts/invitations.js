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
import {insertRow, selectRow, updateRows} from '../../database/statements.js';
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

/** Deletes and returns the unexpired invitation of `code`; throws a RuleError unless it is for `role`. */
export function consumeInvitation(context, code, role) {
  const invitation = selectRow(
    context,
    'DELETE FROM invitations WHERE code_hash = @codeHash AND expires_at > @now RETURNING *',
    {codeHash: hashSecret(normalizeCode(code))},
  );
  if (invitation?.role !== role) {
    throw new RuleError(
      invitation
        ? `This code is for another role: ${ROLE_LABELS[invitation.role]}.`
        : 'This code is unknown, used or expired. Ask for a new one.',
      {field: 'invitationCode'},
    );
  }
  return invitation;
}

export function grantMembership(context, userId, invitation) {
  const {agencyId, institutionId, scopesJson} = invitation;
  updateRows(
    context,
    'users',
    {id: userId},
    {agencyId, institutionId, hasMembership: true},
  );
  replaceScopes(context, userId, JSON.parse(scopesJson));
}
