import {ROLE_LABELS} from '~domain/labels';
import {formatCount} from '~domain/text';

/** Per event type: icon, label, and optionally a key of `tones`. `{name}` stands for a value of getLabelValues. */
const EVENT_TYPES = {
  'request.create': ['clipboard-plus-outline', 'Requested {services}'],
  'request.take_over': ['account-switch-outline', 'Request taken over'],
  'request.hand_over': [
    'account-switch-outline',
    'Request passed to a colleague',
  ],
  'request.edit_notes': ['note-edit-outline', 'Notes changed'],
  'service.claim': ['account-check-outline', 'Claimed by {provider}', 'info'],
  'service.offer': ['send-outline', 'Offered to {provider}', 'offer'],
  'service.accept': [
    'account-check-outline',
    'Offer accepted {byProvider}',
    'info',
  ],
  'service.decline': [
    'account-remove-outline',
    'Declined by {provider}',
    'warning',
  ],
  'service.reopen': ['account-group-outline', 'Opened to everyone', 'warning'],
  'service.expire': [
    'timer-sand-complete',
    'Offer to {provider} expired',
    'warning',
  ],
  'service.withdraw': [
    'account-remove-outline',
    'Withdrawal by {provider}',
    'warning',
  ],
  'service.unassign': [
    'account-remove-outline',
    'Taken back from {provider}',
    'warning',
  ],
  'service.allocate': ['map-marker-outline', 'Allocated to {unit}'],
  'service.complete': ['check-circle-outline', '{hours} approved', 'success'],
  'service.cancel': ['close-circle-outline', 'Service cancelled', 'danger'],
  'service.restore': ['restore', 'Service restored', 'info'],
  'timesheet.submit': [
    'clock-outline',
    '{hours} submitted {byProvider}',
    'warning',
  ],
  'timesheet.reject': ['clock-remove-outline', 'Hours rejected', 'danger'],
  'timesheet.correct': ['clock-edit-outline', 'Corrected to {hours}'],
  'invoice.issue': ['file-document-outline', 'Invoice {number} issued', 'info'],
  'invoice.credit': ['file-undo-outline', 'Credit invoice {number} issued'],
  'invoice.reissue': [
    'file-replace-outline',
    'Invoice reissued as {number}',
    'info',
  ],
  'invoice.pay': ['cash-check', 'Invoice {number} marked as paid', 'success'],
  'invoice.unpay': [
    'cash-remove',
    'Invoice {number} marked as unpaid',
    'warning',
  ],
  'account.register': ['account-plus-outline', 'Registered'],
  'account.create': ['account-plus-outline', 'Contact added'],
  'account.update': ['account-edit-outline', 'Details changed'],
  'account.approve': ['check-decagram-outline', 'Account approved', 'success'],
  'account.block': ['cancel', 'Account blocked', 'danger'],
  'account.unblock': ['lock-open-outline', 'Account unblocked', 'success'],
  'account.invite': ['email-outline', 'Invited to sign in'],
  'account.qualifications': ['medical-bag', 'Qualifications changed'],
  'account.delete': ['account-off-outline', 'Account deleted', 'danger'],
};

// An installed app can be older than the server, and so can meet a type that it does not know.
const UNKNOWN_TYPE = ['history', 'Changed'];

function getLabelValues(event) {
  const {hours, serviceCount = 1} = event.details;
  const provider = event.providerName || 'a provider';
  return {
    provider,
    byProvider: `${event.actorId === event.providerId ? 'by' : 'for'} ${provider}`,
    services: formatCount(serviceCount, 'service'),
    unit: event.unitName,
    hours: hours ? `${hours} hours` : 'Hours',
    number: event.invoiceNumber,
  };
}

function listDetailLines({type, providerName, details}) {
  const {reason, added, removed, confirmed, reopenedCount, cancelledCount} =
    details;
  return [
    type === 'request.create' &&
      providerName &&
      `Preferred provider: ${providerName}`,
    reason && `“${reason}”`,
    added?.length && `Added: ${added.join(', ')}`,
    removed?.length && `Removed: ${removed.join(', ')}`,
    confirmed?.length && `Confirmed: ${confirmed.join(', ')}`,
    reopenedCount && `${formatCount(reopenedCount, 'service')} reopened`,
    cancelledCount && `${formatCount(cancelledCount, 'service')} cancelled`,
  ].filter(Boolean);
}

/** Returns the `icon`, `tone`, `title`, `detailLines` and `actorLabel` of an event of the history routes. */
export function describeEvent(event) {
  const [icon, label, tone] = EVENT_TYPES[event.type] ?? UNKNOWN_TYPE;
  const values = getLabelValues(event);
  return {
    icon,
    tone,
    title: label.replace(/\{(\w+)\}/g, (_, name) => values[name]),
    detailLines: listDetailLines(event),
    actorLabel: event.actorId
      ? event.actorName || ROLE_LABELS[event.actorRole]
      : 'Automatic',
  };
}
