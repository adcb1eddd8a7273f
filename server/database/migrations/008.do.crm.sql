CREATE TABLE events (
  id INTEGER PRIMARY KEY,
  type TEXT NOT NULL,
  -- NULL when a job made the change.
  actor_id TEXT REFERENCES users,
  request_id TEXT REFERENCES service_requests,
  service_id TEXT REFERENCES services,
  invoice_id TEXT REFERENCES invoices,
  -- The contacts whose history shows the event: a provider, and an institution or client.
  provider_id TEXT REFERENCES users,
  recipient_id TEXT,
  details_json TEXT,
  created_at INTEGER NOT NULL,
  -- The filter of a contact's history that shows the event. service.complete is the approval of hours.
  category TEXT AS (CASE
    WHEN type GLOB 'timesheet.*' OR type = 'service.complete' THEN 'hours'
    WHEN type GLOB 'invoice.*' THEN 'invoices'
    WHEN type GLOB 'account.*' THEN 'account'
    ELSE 'services'
  END)
) STRICT;
CREATE INDEX events_request_id_index ON events (request_id) WHERE request_id IS NOT NULL;
CREATE INDEX events_service_id_index ON events (service_id) WHERE service_id IS NOT NULL;
CREATE INDEX events_provider_id_index ON events (provider_id) WHERE provider_id IS NOT NULL;
CREATE INDEX events_recipient_id_index ON events (recipient_id) WHERE recipient_id IS NOT NULL;
-- Most events are about services, so that category reads the two indexes above.
CREATE INDEX events_provider_id_category_index ON events (provider_id, category) WHERE provider_id IS NOT NULL AND category <> 'services';
CREATE INDEX events_recipient_id_category_index ON events (recipient_id, category) WHERE recipient_id IS NOT NULL AND category <> 'services';

CREATE TRIGGER events_update_trigger
BEFORE UPDATE OF id, type, actor_id, request_id, service_id, invoice_id, provider_id, recipient_id, created_at ON events
BEGIN
  SELECT raise(ABORT, 'events is append-only: UPDATE refused');
END;
-- A reason is free text, so account deletion may erase it.
CREATE TRIGGER events_details_update_trigger BEFORE UPDATE OF details_json ON events
WHEN new.details_json IS NOT json_remove(old.details_json, '$.reason')
BEGIN
  SELECT raise(ABORT, 'events is append-only: UPDATE refused');
END;
CREATE TRIGGER events_delete_trigger BEFORE DELETE ON events
BEGIN
  SELECT raise(ABORT, 'events is append-only: DELETE refused');
END;

CREATE TABLE crm_notes (
  id TEXT PRIMARY KEY,
  agency_id TEXT NOT NULL REFERENCES agencies,
  contact_id TEXT NOT NULL,
  author_id TEXT NOT NULL REFERENCES users,
  text TEXT NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX crm_notes_contact_id_index ON crm_notes (contact_id, id);

-- One row per blocked user or institution, with the status that unblocking restores.
CREATE TABLE contact_blocks (
  contact_id TEXT PRIMARY KEY,
  previous_status TEXT NOT NULL CHECK (previous_status IN ('pending', 'active'))
) STRICT, WITHOUT ROWID;

-- The columns after id let searches and counts run without table lookups.
CREATE INDEX users_contact_order_index ON users (agency_id, role, status <> 'pending', search_text, id, status, email, phone, deleted_at) WHERE deleted_at IS NULL;
CREATE INDEX units_contact_order_index ON units (agency_id, level, status <> 'pending', search_text, id) WHERE level = 'institution';
CREATE INDEX users_agency_id_email_index ON users (agency_id, email) WHERE email IS NOT NULL;
CREATE INDEX provider_qualifications_unconfirmed_index ON provider_qualifications (is_confirmed) WHERE is_confirmed = 0;
