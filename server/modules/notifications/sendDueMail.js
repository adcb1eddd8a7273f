import {HOUR_MS, MINUTE_MS} from '../../../domain/time.js';
import {
  executeStatement,
  selectRow,
  selectValues,
} from '../../database/statements.js';

const BATCH_SIZE = 1000;
const MAX_REJECTED_ATTEMPTS = 5;

// Schedules the retry before the attempt, so a second process or a crash cannot send the message twice at once.
function reserveMessage(context, id) {
  return selectRow(
    context,
    `UPDATE mail_outbox
     SET attempt_count = attempt_count + 1,
       next_attempt_at = @now + min(${MINUTE_MS} << min(attempt_count, 6), ${HOUR_MS})
     WHERE id = @id AND next_attempt_at <= @now
     RETURNING to_address AS "to", subject, text, attempt_count`,
    {id, now: context.clock.getTime()},
  );
}

/** Sends one message. Returns false if the SMTP server is unavailable. */
async function sendMessage(context, id, {attemptCount, ...message}) {
  try {
    await context.mailer.sendMail(message);
  } catch ({code, command, responseCode}) {
    context.log.warn(
      {mailId: id, attemptCount, code, responseCode},
      'Sending mail failed',
    );
    const isRecipientError = command === 'RCPT TO';
    const isAbandoned =
      isRecipientError &&
      responseCode >= 500 &&
      attemptCount >= MAX_REJECTED_ATTEMPTS;
    if (!isAbandoned) {
      return isRecipientError;
    }
  }
  executeStatement(context, 'DELETE FROM mail_outbox WHERE id = @id', {id});
  return true;
}

/**
 * Sends the outbox. A failed message is retried after 1, 2, 4… minutes, then hourly.
 * Only one whose recipient is permanently rejected is dropped.
 */
export async function sendDueMail(context) {
  const ids = selectValues(
    context,
    `SELECT id FROM mail_outbox WHERE next_attempt_at <= @now ORDER BY next_attempt_at LIMIT ${BATCH_SIZE}`,
  );
  for (const id of ids) {
    const message =
      !context.shutdownSignal.aborted && reserveMessage(context, id);
    if (message && !(await sendMessage(context, id, message))) {
      return;
    }
  }
}
