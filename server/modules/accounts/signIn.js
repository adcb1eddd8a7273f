import {ApiError} from '../../core/errors.js';
import {runWithCredentials} from './credentials.js';
import {startSession} from './sessions.js';

export function signIn(context, {email, password}, {request}) {
  const mismatchError = new ApiError(
    401,
    'invalid_credentials',
    'The e-mail address or password is not right.',
  );
  return runWithCredentials(
    context,
    {email, password, ipAddress: request.ip, mismatchError},
    userId => startSession(context, userId),
  );
}
