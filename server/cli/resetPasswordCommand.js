import {hash as hashPassword} from '@node-rs/argon2';
import {resetRequestSchema} from '../../domain/schemas/accounts.js';
import {createCode} from '../core/identifiers.js';
import {replacePassword} from '../modules/accounts/passwords.js';
import {findLogin} from '../modules/accounts/users.js';
import {runDatabaseTransaction} from './runDatabaseTransaction.js';

// The password is generated, because one passed as an argument would stay in the shell history.
async function setRandomPassword(databasePath, {email}) {
  const password = createCode();
  const passwordHash = await hashPassword(password);
  await runDatabaseTransaction(databasePath, context => {
    const login = findLogin(context, email);
    if (!login) {
      throw new Error(`No account has this e-mail address: email=${email}`);
    }
    replacePassword(context, login.id, passwordHash);
  });
  return [
    `New password for ${email}: ${password}`,
    'All sessions of this account are revoked. The user can change the password in Profile.',
  ];
}

export const RESET_PASSWORD_COMMAND = {
  usage: '--email <address>',
  description:
    'Sets and prints a random password, and revokes all sessions of the account.',
  schema: resetRequestSchema,
  run: setRandomPassword,
};
