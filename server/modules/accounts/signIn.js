import {verify as verifyPassword} from '@node-rs/argon2';
import {ApiError} from '../../core/errors.js';
import {createSession} from './sessions.js';
import {findLogin, findUser} from './users.js';

export async function signIn(context, {email, password}) {
  const login = findLogin(context, email);
  if (!login || !(await verifyPassword(login.passwordHash, password))) {
    throw new ApiError(
      401,
      'invalid_credentials',
      'The e-mail address or password is not right.',
    );
  }
  return {
    token: createSession(context, login.id),
    user: findUser(context, login.id),
  };
}
