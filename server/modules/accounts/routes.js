import {ACCOUNT_STATUSES, LIMITS, ROLES} from '../../../domain/constants.js';
import {
  profileSchema,
  registrationSchema,
  signInSchema,
} from '../../../domain/schemas/accounts.js';
import {readOwnAccount, updateOwnAccount} from './ownAccount.js';
import {registerUser} from './registerUser.js';
import {signOut} from './sessions.js';
import {signIn} from './signIn.js';

const ANY_USER = {
  roles: ROLES,
  statuses: ACCOUNT_STATUSES,
  isMembershipOptional: true,
};

export default async function registerAccountRoutes(server) {
  server.addUseCase('POST /auth/register', registerUser, {
    summary: 'Create an account and sign in',
    access: {isPublic: true},
    body: registrationSchema,
    statusCode: 201,
    isTransactional: false,
    rateLimit: {max: LIMITS.registrationsPerHour, timeWindow: '1 hour'},
  });
  server.addUseCase('POST /auth/login', signIn, {
    summary: 'Sign in',
    access: {isPublic: true},
    body: signInSchema,
    isTransactional: false,
  });
  server.addUseCase('POST /auth/logout', signOut, {
    summary: 'End the session',
    access: ANY_USER,
    statusCode: 204,
  });
  server.addUseCase('GET /me', readOwnAccount, {
    summary: 'Read the signed-in user',
    access: ANY_USER,
  });
  server.addUseCase('PATCH /me', updateOwnAccount, {
    summary: 'Change the signed-in user and their profile',
    access: ANY_USER,
    body: profileSchema,
  });
}
