import {queueSignal} from '../../core/context.js';
import {selectRows} from '../../database/statements.js';
import {notifyProviders} from '../requests/notifications.js';
import {SERVICE_SELECT} from '../services/queries.js';

const HOME_ADDRESS_FIELDS = ['homeAddress', 'postalCode', 'city'];

function subtractNames(names, excludedNames) {
  return names.filter(name => !excludedNames.includes(name));
}

/** Lists the names of the text, number and boolean fields that differ, profile fields included. */
export function listChangedFields(previousContact, contact) {
  const [previous, current] = [previousContact, contact].map(source => ({
    ...source,
    ...source.providerProfile,
    ...source.clientProfile,
  }));
  return Object.keys(current).filter(
    key => !(current[key] instanceof Object) && current[key] !== previous[key],
  );
}

/** Compares two provider profiles and returns the details of an `account.qualifications` event. */
export function compareQualifications(previous, current) {
  const added = subtractNames(current.qualifications, previous.qualifications);
  return {
    confirmed: subtractNames(current.confirmedQualifications, [
      ...previous.confirmedQualifications,
      ...added,
    ]),
    added,
    removed: subtractNames(previous.qualifications, current.qualifications),
  };
}

/** If `changedFields` move the home of a client, notifies the providers who are due there. */
export function notifyAboutAddressChange(context, user, changedFields) {
  if (
    user.role !== 'client' ||
    !HOME_ADDRESS_FIELDS.some(field => changedFields.includes(field))
  ) {
    return;
  }
  const services = selectRows(
    context,
    `${SERVICE_SELECT} WHERE s.client_id = @id AND s.status = 'assigned' AND s.ends_at > @now ORDER BY s.starts_at`,
    {id: user.id},
  );
  notifyProviders(context, services, () => 'A client’s address has changed');
  queueSignal(context, {
    topics: ['services'],
    userIds: services.map(service => service.providerId),
  });
}
