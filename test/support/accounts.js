import {registerAccount} from '../../dev/builders.js';
import {PASSWORD} from '../../dev/logins.js';
import {createContext} from '../../server/core/context.js';
import {insertInvitation} from '../../server/modules/accounts/invitations.js';
import {createAgency} from '../../server/modules/agency/createAgency.js';

export const CODE_PATTERN = /\b[A-Z\d]{4}-[A-Z\d]{4}-[A-Z\d]{4}\b/g;

export function sendSignIn(api, email, password = PASSWORD, headers = {}) {
  return api.send('POST', '/auth/login', {email, password}, headers);
}

/** Adds a second agency and returns its coordinator, with the agency's `registrationCode`. */
export async function createSecondAgency({server, anonymous}) {
  const context = createContext(server.dependencies);
  const agencyId = createAgency(context, {name: 'Southgate'});
  const {code} = insertInvitation(context, {agencyId, role: 'agency'});
  const coordinator = await registerAccount(anonymous, {
    role: 'agency',
    invitationCode: code,
  });
  const {registrationCode} = await coordinator.get('/agency');
  return {...coordinator, registrationCode};
}

/** Sends the outbox, and lists the mail to `account` whose subject matches `subjectPattern`. */
export async function listMailTo(fixture, account, subjectPattern) {
  await fixture.runJobs();
  const messages = await fixture.listMail();
  return messages.filter(
    ({to, subject}) => to === account.email && subjectPattern.test(subject),
  );
}
