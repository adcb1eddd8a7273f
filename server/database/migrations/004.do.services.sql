CREATE TABLE services (
  id TEXT PRIMARY KEY,
  request_id TEXT NOT NULL REFERENCES service_requests,
  agency_id TEXT NOT NULL REFERENCES agencies,
  level TEXT NOT NULL CHECK (level IN ('institution', 'location', 'department', 'home')),
  institution_id TEXT REFERENCES units,
  location_id TEXT REFERENCES units,
  department_id TEXT REFERENCES units,
  client_id TEXT REFERENCES users,
  date TEXT NOT NULL,
  start_time TEXT NOT NULL,
  end_time TEXT NOT NULL,
  starts_at INTEGER NOT NULL,
  ends_at INTEGER NOT NULL CHECK (ends_at > starts_at),
  qualification TEXT NOT NULL,
  rate_cents INTEGER NOT NULL CHECK (rate_cents > 0),
  fee_cents INTEGER NOT NULL,
  planned_cost_cents INTEGER NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('open', 'offered', 'assigned', 'completed', 'cancelled')),
  offered_to_id TEXT REFERENCES users,
  offer_expires_at INTEGER,
  -- Kept on cancellation, so that a coordinator can restore the assignment.
  provider_id TEXT REFERENCES users,
  cancel_reason TEXT,
  cancelled_at INTEGER,
  version INTEGER NOT NULL DEFAULT 1,
  CHECK ((institution_id IS NULL) <> (client_id IS NULL)),
  CHECK ((status = 'offered') = (offered_to_id IS NOT NULL)),
  CHECK (status = 'cancelled' OR (status IN ('assigned', 'completed')) = (provider_id IS NOT NULL))
) STRICT;

-- Lists are ordered by (starts_at, id). Columns after id let a filter reject a row without a table lookup.
CREATE INDEX services_request_id_index ON services (request_id, starts_at, id);
CREATE INDEX services_agency_id_starts_at_index ON services (agency_id, starts_at, id);
CREATE INDEX services_agency_id_status_index ON services (agency_id, status, starts_at, id, qualification);
CREATE INDEX services_agency_id_qualification_index ON services (agency_id, qualification COLLATE NOCASE, starts_at, id);
CREATE INDEX services_institution_id_starts_at_index ON services (institution_id, starts_at, id, location_id, department_id) WHERE institution_id IS NOT NULL;
CREATE INDEX services_institution_id_status_index ON services (institution_id, status, starts_at, id) WHERE institution_id IS NOT NULL;
CREATE INDEX services_location_id_starts_at_index ON services (location_id, starts_at, id, department_id) WHERE location_id IS NOT NULL;
CREATE INDEX services_client_id_starts_at_index ON services (client_id, starts_at, id) WHERE client_id IS NOT NULL;
CREATE INDEX services_client_id_status_index ON services (client_id, status, starts_at, id) WHERE client_id IS NOT NULL;
CREATE INDEX services_provider_id_starts_at_index ON services (provider_id, starts_at, id) WHERE provider_id IS NOT NULL;
CREATE INDEX services_offered_to_id_index ON services (offered_to_id, starts_at, id) WHERE offered_to_id IS NOT NULL;
CREATE INDEX services_offer_expires_at_index ON services (offer_expires_at) WHERE offer_expires_at IS NOT NULL;
CREATE INDEX services_assigned_index ON services (provider_id, starts_at, id) WHERE status = 'assigned';
CREATE INDEX services_open_index ON services (agency_id, starts_at, id, ends_at, qualification, request_id, institution_id, location_id, department_id, client_id) WHERE status = 'open';
CREATE INDEX services_open_positions_index ON services (request_id, starts_at, location_id, department_id, id) WHERE status = 'open';
