import {hash as hashPassword} from '@node-rs/argon2';
import {runTransaction} from '../../core/context.js';
import {ApiError} from '../../core/errors.js';
import {findDefaultAgencyId} from '../agency/queries.js';
import {consumeInvitation, grantMembership} from './invitations.js';
import {createSession} from './sessions.js';
import {findLogin, findUser, insertUser} from './users.js';

export async function registerUser(
  context,
  {password, invitationCode, ...details},
) {
  const passwordHash = await hashPassword(password);
  return runTransaction(context, () => {
    if (findLogin(context, details.email)) {
      const message = 'There is already an account with this e-mail address.';
      throw new ApiError(409, 'email_taken', message, {email: message});
    }
    const userId = insertUser(context, {
      ...details,
      passwordHash,
      agencyId: findDefaultAgencyId(context),
    });
    if (invitationCode) {
      grantMembership(
        context,
        userId,
        consumeInvitation(context, invitationCode, details.role),
      );
    }
    return {
      token: createSession(context, userId),
      user: findUser(context, userId),
    };
  });
}
