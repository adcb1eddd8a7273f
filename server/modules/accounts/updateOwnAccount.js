import {queueSignal, runTransaction} from '../../core/context.js';
import {pickScopeIds} from '../../core/scope.js';
import {reopenUnqualifiedOffers} from '../crm/releaseServices.js';
import {
  notifyCoordinators,
  recordAccountEvent,
  signalAccountChange,
} from './accountEvents.js';
import {runWithCurrentPassword} from './credentials.js';
import {
  compareQualifications,
  listChangedFields,
  notifyAboutAddressChange,
} from './profileChanges.js';
import {saveProfile} from './profiles.js';
import {getOwnUser} from './users.js';

function publishQualificationChange(context, previous, provider) {
  const {added, removed} = compareQualifications(
    previous.providerProfile,
    provider.providerProfile,
  );
  if (added.length + removed.length === 0) {
    return;
  }
  recordAccountEvent(context, 'account.qualifications', provider, {
    added,
    removed,
  });
  reopenUnqualifiedOffers(context, provider.id);
  // Approving a pending provider confirms all their qualifications at once.
  if (added.length > 0 && provider.status !== 'pending') {
    notifyCoordinators(context, provider, {
      title: 'A qualification needs confirming',
      body: `${provider.name || provider.email} added: ${added.join(', ')}.`,
    });
  }
}

function applyChanges(context, changes) {
  const previous = getOwnUser(context);
  const user = saveProfile(context, previous, changes);
  const fields = listChangedFields(previous, user);
  if (fields.length > 0) {
    recordAccountEvent(context, 'account.update', user, {fields});
    notifyAboutAddressChange(context, user, fields);
    // Drafts show the parties' current details.
    queueSignal(context, {
      topics: ['invoices'],
      scope: pickScopeIds(user),
      userIds: [user.id],
    });
  }
  if (user.providerProfile) {
    publishQualificationChange(context, previous, user);
  }
  signalAccountChange(context, user);
  return user;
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
  return currentPassword || (storedIban && iban !== storedIban)
    ? runWithCurrentPassword(
        context,
        {currentPassword, ipAddress: request.ip},
        saveChanges,
      )
    : runTransaction(context, saveChanges);
}
