import {isDeepStrictEqual} from 'node:util';
import {DAY_MS} from '../../../domain/time.js';
import {queueSignal, runTransaction} from '../../core/context.js';
import {pickScopeIds} from '../../core/scope.js';
import {selectRows} from '../../database/statements.js';
import {SERVICE_SELECT} from '../services/queries.js';
import {notifyAboutService} from '../services/transitionService.js';
import {
  notifyCoordinators,
  recordAccountEvent,
  signalAccountChange,
} from './accountEvents.js';
import {runWithCurrentPassword} from './credentials.js';
import {saveProfile} from './profiles.js';
import {getOwnUser} from './users.js';

const HOME_ADDRESS_FIELDS = ['homeAddress', 'postalCode', 'city'];
const QUALIFICATION_FIELDS = ['qualifications', 'confirmedQualifications'];

function subtractValues(values, excludedValues) {
  return values.filter(value => !excludedValues.includes(value));
}

function listChangedFields(user, updated) {
  const [oldValues, newValues] = [user, updated].map(
    ({name, phone, providerProfile, clientProfile}) => ({
      name,
      phone,
      ...providerProfile,
      ...clientProfile,
    }),
  );
  return Object.keys(newValues).filter(
    field => !isDeepStrictEqual(oldValues[field], newValues[field]),
  );
}

function publishQualificationChange(context, provider, updated) {
  const oldNames = provider.providerProfile.qualifications;
  const newNames = updated.providerProfile.qualifications;
  const added = subtractValues(newNames, oldNames);
  recordAccountEvent(context, 'account.qualifications', updated, {
    added,
    removed: subtractValues(oldNames, newNames),
  });
  // Approving a pending provider confirms all their qualifications at once.
  if (added.length > 0 && updated.status !== 'pending') {
    notifyCoordinators(context, updated, {
      title: 'A qualification needs confirming',
      body: `${updated.name || updated.email} added: ${added.join(', ')}.`,
    });
  }
}

/** Notifies each provider once, about their next service at the client's home. */
function notifyAboutAddressChange(context) {
  const services = selectRows(
    context,
    `${SERVICE_SELECT}
     WHERE s.client_id = @actorId AND s.starts_at > @now - ${DAY_MS} AND s.ends_at > @now
       AND s.status = 'assigned'
     ORDER BY s.starts_at DESC`,
  );
  const nextServices = new Map(
    services.map(service => [service.providerId, service]),
  );
  for (const [providerId, service] of nextServices) {
    notifyAboutService(context, [providerId], service, {
      title: 'A client’s address has changed',
    });
  }
  queueSignal(context, {
    topics: ['services'],
    userIds: [...nextServices.keys()],
  });
}

function applyChanges(context, changes) {
  const user = getOwnUser(context);
  const updated = saveProfile(context, user, changes);
  const changedFields = listChangedFields(user, updated);
  const fields = subtractValues(changedFields, QUALIFICATION_FIELDS);
  if (fields.length > 0) {
    recordAccountEvent(context, 'account.update', updated, {fields});
    // Drafts show the parties' current details.
    queueSignal(context, {
      topics: ['invoices'],
      scope: pickScopeIds(user),
      userIds: [user.id],
    });
  }
  if (changedFields.includes('qualifications')) {
    publishQualificationChange(context, user, updated);
  }
  if (
    user.role === 'client' &&
    HOME_ADDRESS_FIELDS.some(field => fields.includes(field))
  ) {
    notifyAboutAddressChange(context);
  }
  signalAccountChange(context, updated);
  return updated;
}

export function updateOwnAccount(
  context,
  {currentPassword, ...changes},
  {request},
) {
  const storedIban = getOwnUser(context).providerProfile?.iban;
  const {iban = storedIban} = changes.providerProfile ?? {};
  const saveChanges = () => applyChanges(context, changes);
  // Clearing an IBAN counts as replacing it; otherwise two calls would replace it without the password.
  return storedIban && iban !== storedIban
    ? runWithCurrentPassword(
        context,
        {currentPassword, ipAddress: request.ip},
        saveChanges,
      )
    : runTransaction(context, saveChanges);
}
