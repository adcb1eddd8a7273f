import {hash as hashPassword} from '@node-rs/argon2';
import {runTransaction} from '../../core/context.js';
import {ApiError} from '../../core/errors.js';
import {findDefaultAgencyId} from '../agency/queries.js';
import {publishRegistration} from './accountEvents.js';
import {attachLogin} from './attachLogin.js';
import {consumeCode, grantMembership} from './invitations.js';
import {startSession} from './sessions.js';
import {findLogin, insertUser} from './users.js';

export async function registerUser(
  context,
  {password, invitationCode, ...details},
) {
  const login = {...details, passwordHash: await hashPassword(password)};
  return runTransaction(context, () => {
    if (findLogin(context, login.email)) {
      const message = 'There is already an account with this e-mail address.';
      throw new ApiError(409, 'email_taken', message, {email: message});
    }
    const grant = invitationCode
      ? consumeCode(context, invitationCode, login.role)
      : {agencyId: findDefaultAgencyId(context)};
    const userId = grant.contactId
      ? attachLogin(context, grant.contactId, login)
      : insertUser(context, {...login, agencyId: grant.agencyId});
    grantMembership(context, userId, grant);
    const session = startSession(context, userId);
    publishRegistration(context, session.user);
    return session;
  });
}
