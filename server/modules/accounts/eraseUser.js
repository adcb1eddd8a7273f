import {
  executeStatement,
  insertRow,
  selectValues,
  updateRows,
} from '../../database/statements.js';
import {replacePassword} from './passwords.js';
import {PROFILE_TABLES} from './users.js';

const DELETED_NAME = 'Deleted account';

const HOME_SERVICE_IDS = 'SELECT id FROM services WHERE client_id = @id';
// A removed member's request can still be in progress, and its providers need the notes.
const REQUEST_IDS = `SELECT id FROM service_requests WHERE target_id = @id
  UNION ALL SELECT id FROM service_requests
  WHERE requester_id = @id AND offered_count + assigned_count = 0 AND coalesce(open_until, 0) <= @now`;
// Other users' notifications that can contain the name: those that the user caused, or that are about their work.
const MENTION_IDS = `SELECT id FROM notifications WHERE actor_id = @id
  UNION ALL SELECT id FROM notifications WHERE subject_id IN (
    SELECT coalesce(service_id, request_id, invoice_id) FROM events WHERE provider_id = @id
    UNION ALL SELECT coalesce(service_id, request_id, invoice_id) FROM events WHERE recipient_id = @id)`;

const CRM_STATEMENTS = [
  'DELETE FROM crm_notes WHERE contact_id = @id',
  'DELETE FROM notifications WHERE subject_id = @id',
];

const USER_STATEMENTS = [
  'DELETE FROM notifications WHERE user_id = @id',
  'DELETE FROM mail_outbox WHERE to_address = @email',
  'DELETE FROM mail_opt_outs WHERE user_id = @id',
  'DELETE FROM idempotency_keys WHERE user_id = @id',
  'DELETE FROM planner_scopes WHERE user_id = @id',
  'DELETE FROM provider_qualifications WHERE provider_id = @id',
  'DELETE FROM invitations WHERE agency_id = @agencyId AND @id IN (created_by_id, contact_id)',
  // An invitation to this address stays valid, for someone who registers again with the right role.
  'UPDATE invitations SET email = NULL WHERE email = @email',
  'DELETE FROM contact_blocks WHERE contact_id = @id',
  `UPDATE service_requests SET notes = '' WHERE id IN (${REQUEST_IDS}) AND notes <> ''`,
  `UPDATE services SET cancel_reason = NULL WHERE client_id = @id AND cancel_reason IS NOT NULL`,
  `UPDATE timesheets SET note = '', reject_reason = NULL
   WHERE provider_id = @id OR service_id IN (${HOME_SERVICE_IDS})`,
  `UPDATE events SET details_json = json_remove(details_json, '$.reason')
   WHERE (provider_id = @id OR recipient_id = @id) AND details_json ->> 'reason' IS NOT NULL`,
];

const MENTION_STATEMENTS = [
  `UPDATE notifications SET title = replace(title, @name, @deletedName), body = replace(body, @name, @deletedName)
   WHERE id IN (SELECT value FROM json_each(@ids)) AND instr(title || body, @name)`,
  `UPDATE mail_outbox SET subject = replace(subject, @name, @deletedName), text = replace(text, @name, @deletedName)
   WHERE notification_id IN (SELECT value FROM json_each(@ids))`,
];

function executeStatements(context, statements, parameters) {
  statements.forEach(sql => executeStatement(context, sql, parameters));
}

/** Replaces the names of `user` in other users' notifications, which stay because they can still need action. */
function eraseMentions(context, user) {
  const ids = JSON.stringify(selectValues(context, MENTION_IDS, user));
  // A business or billing name can contain the person's name, so it is replaced first.
  const names = [
    user.providerProfile?.businessName,
    user.clientProfile?.billingName,
    user.name,
  ];
  for (const name of new Set(names.filter(Boolean))) {
    executeStatements(context, MENTION_STATEMENTS, {
      ids,
      name,
      deletedName: DELETED_NAME,
    });
  }
}

/** Deletes the coordinators' notes and notifications about `user`. */
export function eraseCrmData(context, user) {
  executeStatements(context, CRM_STATEMENTS, user);
}

/**
 * Erases the login and personal data of `user`, and the free text about them. Issued invoices stay.
 * An anonymous users row stays too, because services, timesheets and events refer to it.
 */
export function eraseUser(context, user) {
  const {id} = user;
  const profileTable = PROFILE_TABLES[user.role];
  replacePassword(context, id, null);
  executeStatements(context, [...CRM_STATEMENTS, ...USER_STATEMENTS], user);
  eraseMentions(context, user);
  if (profileTable) {
    executeStatement(
      context,
      `DELETE FROM ${profileTable} WHERE user_id = @id`,
      {id},
    );
    insertRow(context, profileTable, {userId: id});
  }
  updateRows(
    context,
    'users',
    {id},
    {
      status: 'blocked',
      hasMembership: false,
      institutionId: null,
      email: null,
      name: DELETED_NAME,
      searchText: '',
      phone: '',
      deletedAt: context.now,
    },
  );
}
