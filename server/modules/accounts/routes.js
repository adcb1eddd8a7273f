import {ACCOUNT_STATUSES, LIMITS, ROLES} from '../../../domain/constants.js';
import {
  passwordChangeSchema,
  passwordConfirmationSchema,
  passwordResetSchema,
  profileSchema,
  redemptionSchema,
  registrationSchema,
  resetRequestSchema,
  signInSchema,
} from '../../../domain/schemas/accounts.js';
import {deleteAccount} from './deleteAccount.js';
import {
  changePassword,
  requestPasswordReset,
  resetPassword,
} from './passwords.js';
import {redeemCode} from './redeemCode.js';
import {registerUser} from './registerUser.js';
import {signOut} from './sessions.js';
import {signIn} from './signIn.js';
import {updateOwnAccount} from './updateOwnAccount.js';
import {getOwnUser} from './users.js';

const ANY_USER = {
  roles: ROLES,
  statuses: ACCOUNT_STATUSES,
  uninvitedRoles: ROLES,
};
const RESET_RATE_LIMIT = {max: 100, timeWindow: '1 hour'};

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
  server.addUseCase('GET /me', getOwnUser, {
    summary: 'Read the signed-in user',
    access: ANY_USER,
  });
  server.addUseCase('PATCH /me', updateOwnAccount, {
    summary: 'Change the signed-in user and their profile',
    access: ANY_USER,
    body: profileSchema,
    isTransactional: false,
  });
  server.addUseCase('DELETE /me', deleteAccount, {
    summary: 'Delete the account and erase its personal data',
    access: ANY_USER,
    body: passwordConfirmationSchema,
    statusCode: 204,
    isTransactional: false,
  });
  server.addUseCase('PUT /me/password', changePassword, {
    summary: 'Change the password and end the other sessions',
    access: ANY_USER,
    body: passwordChangeSchema,
    statusCode: 204,
    isTransactional: false,
  });
  server.addUseCase('POST /auth/forgot-password', requestPasswordReset, {
    summary: 'Mail a single-use password reset code',
    access: {isPublic: true},
    body: resetRequestSchema,
    statusCode: 204,
    rateLimit: RESET_RATE_LIMIT,
  });
  server.addUseCase('POST /auth/reset-password', resetPassword, {
    summary: 'Set a password with a reset code, end all sessions and sign in',
    access: {isPublic: true},
    body: passwordResetSchema,
    isTransactional: false,
    rateLimit: RESET_RATE_LIMIT,
  });
  server.addUseCase('POST /invitations/redeem', redeemCode, {
    summary:
      'Join with an invitation code, or select an agency with its registration code',
    access: {...ANY_USER, statuses: ['pending', 'active']},
    body: redemptionSchema,
  });
}
