import {formatDate} from './dates.js';
import {ROLE_LABELS} from './labels.js';

/** Returns the message that carries a new invitation, by mail or through the share sheet. */
export function formatInvitationText(invitation) {
  const {organisationName, role, code, url, expiresAt} = invitation;
  return [
    `${organisationName} invites you to Curashift as ${ROLE_LABELS[role].toLowerCase()}.`,
    `Create your account: ${url}`,
    `Or enter this invitation code in the app: ${code}`,
    `The code works once, and expires on ${formatDate(expiresAt, 'ccc d LLL yyyy')}.`,
  ].join('\n\n');
}
