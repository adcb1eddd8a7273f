import {createId} from '../../core/identifiers.js';
import {insertRow} from '../../database/statements.js';

/** Returns the public URL of an app path such as "/invoices". */
export function buildAppUrl({config}, path) {
  return `${config.publicUrl}/app${path}`;
}

/** Adds a plain-text message to the outbox. Without a mailer it does nothing. */
export function queueMail(context, {to, subject, text, notificationId}) {
  if (context.mailer) {
    insertRow(context, 'mail_outbox', {
      id: createId(),
      notificationId,
      toAddress: to,
      subject,
      text,
      // Due at once, also if the clock is set back before the job runs.
      nextAttemptAt: 0,
    });
  }
}
