import {RuleError} from '../../../domain/RuleError.js';
import {normalizeSearchText} from '../../../domain/text.js';
import {compareQualifications} from '../accounts/profileChanges.js';
import {replaceQualifications} from '../accounts/profiles.js';
import {notifyContact, recordContactChange} from './contactEvents.js';
import {getContact} from './getContact.js';
import {readContact} from './readContact.js';
import {reopenUnqualifiedOffers} from './releaseServices.js';

const CHANGE_LABELS = {
  confirmed: 'Confirmed',
  added: 'Added',
  removed: 'Removed',
};

/** replaceQualifications with its event and notification. Offers that need a removed qualification reopen. */
export function saveQualifications(
  context,
  provider,
  {names, confirmedNames = names, field},
) {
  replaceQualifications(context, provider, names, confirmedNames, field);
  const changes = compareQualifications(
    provider.providerProfile,
    getContact(context, provider.id).providerProfile,
  );
  const sentences = Object.entries(changes)
    .filter(([, changedNames]) => changedNames.length > 0)
    .map(([key, list]) => `${CHANGE_LABELS[key]}: ${list.join(', ')}.`);
  if (sentences.length === 0) {
    return;
  }
  recordContactChange(context, provider, 'qualifications', changes);
  reopenUnqualifiedOffers(context, provider.id);
  if (provider.status !== 'pending') {
    notifyContact(context, provider, {
      title: 'Your agency updated your qualifications',
      body: sentences.join(' '),
    });
  }
}

function getProvider(context, id) {
  const contact = getContact(context, id);
  if (contact.type !== 'provider') {
    throw new RuleError('Only a provider has qualifications.', {
      field: 'qualification',
    });
  }
  return contact;
}

/** Confirms a declared qualification, or adds a confirmed one. */
export function confirmQualification(context, {id, qualification}) {
  const provider = getProvider(context, id);
  const {qualifications, confirmedQualifications} = provider.providerProfile;
  saveQualifications(context, provider, {
    names: [...qualifications, qualification],
    confirmedNames: [...confirmedQualifications, qualification],
    field: 'qualification',
  });
  return readContact(context, {id});
}

export function removeQualification(context, {id, qualification}) {
  const provider = getProvider(context, id);
  const {qualifications, confirmedQualifications} = provider.providerProfile;
  saveQualifications(context, provider, {
    names: qualifications.filter(
      name => normalizeSearchText(name) !== normalizeSearchText(qualification),
    ),
    confirmedNames: confirmedQualifications,
  });
  return readContact(context, {id});
}
