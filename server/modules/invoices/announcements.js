import {formatHundredths, formatMoney} from '../../../domain/money.js';
import {queueSignal} from '../../core/context.js';
import {recordEvent} from '../../core/events.js';
import {pickScopeIds} from '../../core/scope.js';
import {notifyUsers} from '../notifications/notifyUsers.js';

const TITLE_FORMATTERS = {
  issue: number => `New invoice ${number}`,
  credit: number => `Credit invoice ${number}`,
  reissue: number => `Corrected invoice ${number}`,
  pay: number => `Invoice ${number} is marked as paid`,
  unpay: number => `Invoice ${number} is no longer marked as paid`,
};

/**
 * Records the event `invoice.<action>` for each of `invoices`, notifies both parties,
 * and signals everyone who reads one of their lines. `context` is a billing context.
 */
export function announceInvoices(context, action, invoices, details) {
  const linesByUnitId = new Map();
  for (const invoice of invoices) {
    const {id, number, issuer, recipient, recipientId} = invoice;
    const providerId =
      invoice.type === 'provider_to_client' ? invoice.issuerId : null;
    const total = formatHundredths(invoice.totalCents);
    recordEvent(
      context,
      `invoice.${action}`,
      {invoiceId: id, providerId, recipientId},
      {number, total, ...details},
    );
    notifyUsers(
      context,
      [providerId, ...context.listRecipientUserIds(recipientId)],
      {
        category: 'invoices',
        title: TITLE_FORMATTERS[action](number),
        body: [
          formatMoney(total),
          context.getWeek(invoice.periodStart).label,
          invoice.lines[0].clientId
            ? issuer.name
            : `${issuer.name} to ${recipient.name}`,
        ].join(' · '),
        subject: {type: 'invoice', id},
      },
    );
    invoice.lines.forEach(line => linesByUnitId.set(line.unitId, line));
  }
  const topics = ['invoices'];
  queueSignal(context, {
    topics,
    userIds: invoices.map(invoice => invoice.issuerId),
  });
  linesByUnitId.forEach(line =>
    queueSignal(context, {topics, scope: pickScopeIds(line)}),
  );
}
