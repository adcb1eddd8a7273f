import {DAY_MS} from '../../../domain/time.js';
import {executeStatement, selectValue} from '../../database/statements.js';
import {SESSION_IDLE_MS} from './sessions.js';

const EXPIRY_CONDITIONS = {
  sessions: `last_used_at <= @now - ${SESSION_IDLE_MS}`,
  invitations: 'expires_at <= @now',
  password_failures: 'expires_at <= @now',
  password_resets: 'expires_at <= @now',
  idempotency_keys: `created_at <= @now - ${DAY_MS}`,
};

function deleteExpiredRows(context) {
  for (const [table, condition] of Object.entries(EXPIRY_CONDITIONS)) {
    // A DELETE takes the write lock even if it matches no row.
    if (selectValue(context, `SELECT 1 FROM ${table} WHERE ${condition}`)) {
      executeStatement(context, `DELETE FROM ${table} WHERE ${condition}`);
    }
  }
}

export default async function registerAccountJobs(server) {
  server.jobs.addJob({
    name: 'deleteExpiredRows',
    order: 40,
    run: deleteExpiredRows,
  });
}
