import {formatInstant} from '../../../domain/time.js';
import {queueSignal} from '../../core/context.js';
import {requireFound} from '../../core/errors.js';
import {buildScopePredicate} from '../../core/scope.js';
import {selectPage} from '../../database/pagination.js';
import {selectRow} from '../../database/statements.js';
import {resolveTeam} from './resolveTeam.js';

function presentInvitation({actor}, {scopesJson, expiresAt, ...invitation}) {
  return {
    ...invitation,
    scopes: JSON.parse(scopesJson),
    expiresAt: formatInstant(expiresAt, actor.timeZone),
  };
}

/** Lists the usable invitations of an institution, or those of the agency's coordinators, providers and clients. */
export function listInvitations(context, input) {
  return selectPage(
    context,
    {
      select: `SELECT i.id, i.role, i.email, i.institution_id, i.contact_id, i.scopes_json,
          i.expires_at, contact.name AS contact_name
        FROM invitations i LEFT JOIN users contact ON contact.id = i.contact_id`,
      conditions: [
        'i.agency_id = @actorAgencyId',
        'i.institution_id IS @institutionId',
        'i.expires_at > @now',
      ],
      orderBy: {id: 'i.id'},
      isDescending: true,
      presentRow: presentInvitation,
    },
    {...input, institutionId: resolveTeam(context, input.institutionId)},
  );
}

export function revokeInvitation(context, {id}) {
  const scope = selectRow(
    context,
    `DELETE FROM invitations
     WHERE id = @id AND ${buildScopePredicate(context.actor, 'invitations')}
     RETURNING agency_id, institution_id`,
    {id},
  );
  requireFound(scope, 'invitation');
  queueSignal(context, {topics: ['organisation', 'crm'], scope});
}
