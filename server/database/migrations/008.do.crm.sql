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
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX events_request_id_index ON events (request_id) WHERE request_id IS NOT NULL;
CREATE INDEX events_service_id_index ON events (service_id) WHERE service_id IS NOT NULL;
CREATE INDEX events_provider_id_index ON events (provider_id) WHERE provider_id IS NOT NULL;
CREATE INDEX events_recipient_id_index ON events (recipient_id) WHERE recipient_id IS NOT NULL;

CREATE TRIGGER events_update_trigger BEFORE UPDATE ON events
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
