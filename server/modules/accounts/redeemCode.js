import {queueSignal} from '../../core/context.js';
import {assertState} from '../../core/errors.js';
import {updateRows} from '../../database/statements.js';
import {publishRegistration, signalAccountChange} from './accountEvents.js';
import {attachLogin} from './attachLogin.js';
import {eraseCrmData, eraseUser} from './eraseUser.js';
import {consumeCode, grantMembership} from './invitations.js';
import {filterQualifications, replaceQualifications} from './profiles.js';
import {findLogin, findUser, getOwnUser} from './users.js';

/** Moves the login and sessions of a pending `user` to the contact that a coordinator made for them. */
function mergeIntoContact(context, user, contactId) {
  const {passwordHash} = findLogin(context, user.email);
  updateRows(context, 'sessions', {userId: user.id}, {userId: contactId});
  eraseUser(context, user);
  attachLogin(context, contactId, {...user, passwordHash});
}

function changeAgency(context, user, agencyId) {
  updateRows(context, 'users', {id: user.id}, {agencyId});
  eraseCrmData(context, user);
  if (user.providerProfile) {
    const names = filterQualifications(
      context,
      agencyId,
      user.providerProfile.qualifications,
    );
    replaceQualifications(context, {id: user.id, agencyId}, names, []);
  }
}

/** Applies an invitation or registration code to an actor who is pending or has no membership. */
export function redeemCode(context, {invitationCode}) {
  const user = getOwnUser(context);
  assertState(
    user.status === 'pending' || !user.hasMembership,
    `You already belong to ${user.institutionName ?? user.agencyName}.`,
  );
  const grant = consumeCode(context, invitationCode, user.role);
  const userId = grant.contactId ?? user.id;
  const hasChangedAgency = !grant.contactId && grant.agencyId !== user.agencyId;
  if (grant.contactId) {
    mergeIntoContact(context, user, grant.contactId);
  } else if (hasChangedAgency) {
    changeAgency(context, user, grant.agencyId);
  }
  grantMembership(context, userId, grant);

  const updated = findUser(context, userId);
  if (
    hasChangedAgency ||
    grant.contactId ||
    updated.hasMembership !== user.hasMembership
  ) {
    signalAccountChange(context, user);
    queueSignal(context, {topics: ['agency'], userIds: [user.id]});
    publishRegistration(context, updated, {hasChangedAgency});
  }
  return updated;
}
