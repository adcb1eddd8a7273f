import {INSTITUTION_ROLES} from '../../../domain/constants.js';
import {formatInvitationText} from '../../../domain/invitationText.js';
import {ROLE_LABELS} from '../../../domain/labels.js';
import {RuleError} from '../../../domain/RuleError.js';
import {formatInstant} from '../../../domain/time.js';
import {queueSignal} from '../../core/context.js';
import {
  assertPermission,
  assertState,
  requireFound,
} from '../../core/errors.js';
import {recordEvent} from '../../core/events.js';
import {executeStatement, selectValue} from '../../database/statements.js';
import {insertInvitation} from '../accounts/invitations.js';
import {findAgencyUser} from '../accounts/users.js';
import {getAgency} from '../agency/queries.js';
import {buildAppUrl, queueMail} from '../notifications/queueMail.js';
import {resolveScopes} from '../organisation/plannerScopes.js';
import {getUnitInScope} from '../organisation/queries.js';

const MAX_UNVERIFIED_MAIL_COUNT = 25;

/** Anyone can register an institution, so an unverified one must not be able to send unlimited mail. */
function assertMailAllowed(context) {
  const isLimitReached =
    context.actor.institutionStatus === 'pending' &&
    selectValue(
      context,
      `SELECT count(*) FROM events
       WHERE recipient_id = @actorInstitutionId AND type = 'account.invite'`,
    ) >= MAX_UNVERIFIED_MAIL_COUNT;
  if (isLimitReached) {
    throw new RuleError(
      `Until the agency has verified your institution, only your first ${MAX_UNVERIFIED_MAIL_COUNT} invitations are mailed. Leave this empty and share the code yourself.`,
      {field: 'email'},
    );
  }
}

/** Returns the provider or client `contactId`; undefined for any other id. */
function findPersonContact(context, contactId) {
  return (
    findAgencyUser(context, contactId, 'provider') ??
    findAgencyUser(context, contactId, 'client')
  );
}

function prepareStaffInvitation(context, input) {
  const {role, contactId, scopes = []} = input;
  const institutionId =
    contactId ?? input.institutionId ?? context.actor.institutionId;
  if (
    !institutionId ||
    institutionId !== (input.institutionId ?? institutionId)
  ) {
    throw new RuleError('Choose one institution.', {field: 'institutionId'});
  }
  const {name} = getUnitInScope(context, institutionId, 'institution');
  recordEvent(context, 'account.invite', {recipientId: institutionId}, {role});
  return {
    organisationName: name,
    institutionId,
    scopes:
      role === 'planner' ? resolveScopes(context, institutionId, scopes) : [],
  };
}

/** Revokes the contact's earlier invitation, so that a code sent to a wrong address cannot take over the contact. */
function prepareContactInvitation(context, {role, contactId}) {
  if (!contactId) {
    throw new RuleError(
      'Choose a contact without a login. Anyone else registers with the agency’s registration code.',
      {field: 'contactId'},
    );
  }
  const contact = requireFound(
    findPersonContact(context, contactId),
    'contact',
  );
  if (contact.role !== role) {
    throw new RuleError(
      `This contact has another role: ${ROLE_LABELS[contact.role]}.`,
      {field: 'role'},
    );
  }
  assertState(!contact.hasLogin, 'This contact already has a login.');
  executeStatement(
    context,
    'DELETE FROM invitations WHERE agency_id = @actorAgencyId AND contact_id = @contactId',
    {contactId},
  );
  const subjectKey = role === 'provider' ? 'providerId' : 'recipientId';
  recordEvent(context, 'account.invite', {[subjectKey]: contactId}, {role});
  return {contactId};
}

/** Checks that the actor may invite `input.role`, records the event, and returns what the invitation grants. */
function prepareInvitation(context, input) {
  if (INSTITUTION_ROLES.includes(input.role)) {
    return prepareStaffInvitation(context, input);
  }
  assertPermission(
    context.actor.role === 'agency',
    'You can invite admins and planners of your own institution.',
  );
  return input.role === 'agency' && !input.contactId
    ? {}
    : prepareContactInvitation(context, input);
}

/** Creates a single-use code, and mails it if `input.email` is given. Only this response holds the code. */
export function createInvitation(context, input) {
  const {agencyId, timeZone} = context.actor;
  const {role, email = null} = input;
  if (email) {
    assertMailAllowed(context);
  }
  const {organisationName = getAgency(context).name, ...grant} =
    prepareInvitation(context, input);
  const {id, code, expiresAt} = insertInvitation(context, {
    ...grant,
    agencyId,
    role,
    email,
  });
  const invitation = {
    id,
    code,
    role,
    email,
    organisationName,
    url: buildAppUrl(context, `/register?code=${code}&role=${role}`),
    expiresAt: formatInstant(expiresAt, timeZone),
    isMailed: Boolean(email && context.mailer),
  };
  if (email) {
    queueMail(context, {
      to: email,
      subject: `Join ${organisationName} on Curashift`,
      text: formatInvitationText(invitation),
    });
  }
  queueSignal(context, {
    topics: ['organisation', 'crm'],
    scope: {agencyId, institutionId: grant.institutionId},
  });
  return invitation;
}
