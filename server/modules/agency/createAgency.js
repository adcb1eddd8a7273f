import {runTransaction} from '../../core/context.js';
import {createCode, createId} from '../../core/identifiers.js';
import {listCoordinatorIds} from '../../core/scope.js';
import {insertRow} from '../../database/statements.js';
import {insertInvitation} from '../accounts/invitations.js';
import {findDefaultAgencyId} from './queries.js';

const DEFAULT_QUALIFICATIONS = [
  'Care assistant',
  'Certified care worker',
  'Nurse',
  'Specialist nurse',
  'Support worker',
];

/** Inserts an agency with the default settings and returns its id. */
export function createAgency(context, {name, isDefault = false}) {
  const id = createId();
  insertRow(context, 'agencies', {
    id,
    isDefault,
    name,
    qualificationsJson: JSON.stringify(DEFAULT_QUALIFICATIONS),
    registrationCode: createCode(),
    createdAt: context.now,
  });
  return id;
}

/** Creates the default agency if absent. Returns a coordinator invitation code while it has no coordinator, else null. */
export function initializeDefaultAgency(context) {
  return runTransaction(context, () => {
    const agencyId =
      findDefaultAgencyId(context) ??
      createAgency(context, {name: 'Curashift', isDefault: true});
    return listCoordinatorIds(context, agencyId).length === 0
      ? insertInvitation(context, {agencyId, role: 'agency'}).code
      : null;
  });
}
