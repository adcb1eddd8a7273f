CREATE TABLE service_requests (
  id TEXT PRIMARY KEY,
  agency_id TEXT NOT NULL REFERENCES agencies,
  requester_id TEXT NOT NULL REFERENCES users,
  level TEXT NOT NULL CHECK (level IN ('institution', 'location', 'department', 'home')),
  -- The requested unit. Allocation narrows a service's ids and leaves these unchanged.
  institution_id TEXT REFERENCES units,
  location_id TEXT REFERENCES units,
  department_id TEXT REFERENCES units,
  client_id TEXT REFERENCES users,
  first_date TEXT NOT NULL,
  last_date TEXT NOT NULL,
  start_time TEXT NOT NULL,
  end_time TEXT NOT NULL,
  repeat_json TEXT,
  qualification TEXT NOT NULL,
  worker_count INTEGER NOT NULL,
  rate_cents INTEGER NOT NULL,
  rate_source TEXT NOT NULL,
  preferred_provider_id TEXT REFERENCES users,
  notes TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  -- When providers were told of an open service within 24 hours; once per request.
  announced_at INTEGER,
  -- The triggers below maintain the remaining columns from the request's services.
  open_count INTEGER NOT NULL DEFAULT 0,
  offered_count INTEGER NOT NULL DEFAULT 0,
  assigned_count INTEGER NOT NULL DEFAULT 0,
  completed_count INTEGER NOT NULL DEFAULT 0,
  -- Without cancelled services.
  total_cost_cents INTEGER NOT NULL DEFAULT 0,
  first_starts_at INTEGER,
  -- The latest ends_at of an open service. The request is open until then.
  open_until INTEGER,
  -- The status of the request once it is no longer open.
  base_status TEXT AS (CASE
    WHEN offered_count THEN 'offered'
    WHEN assigned_count THEN 'assigned'
    WHEN completed_count THEN 'completed'
    WHEN open_count THEN 'unfilled'
    ELSE 'cancelled' END) STORED,
  -- The requested unit or client.
  target_id TEXT AS (coalesce(department_id, location_id, institution_id, client_id)) STORED
) STRICT;
CREATE INDEX service_requests_requester_id_index ON service_requests (requester_id, id);
CREATE INDEX service_requests_requester_id_status_index ON service_requests (requester_id, base_status, last_date, id);
CREATE INDEX service_requests_target_id_status_index ON service_requests (target_id, base_status, last_date, id);
CREATE INDEX service_requests_agency_id_status_index ON service_requests (agency_id, base_status, last_date, id);
CREATE INDEX service_requests_target_id_open_index ON service_requests (target_id, open_until) WHERE open_until IS NOT NULL;
CREATE INDEX service_requests_agency_id_open_index ON service_requests (agency_id, open_until) WHERE open_until IS NOT NULL;

CREATE TRIGGER services_insert_progress_trigger AFTER INSERT ON services
BEGIN
  UPDATE service_requests SET
    open_count = open_count + (new.status = 'open'),
    offered_count = offered_count + (new.status = 'offered'),
    assigned_count = assigned_count + (new.status = 'assigned'),
    completed_count = completed_count + (new.status = 'completed'),
    total_cost_cents = total_cost_cents + (new.status <> 'cancelled') * new.planned_cost_cents,
    first_starts_at = min(ifnull(first_starts_at, new.starts_at), new.starts_at),
    open_until = iif(new.status = 'open', max(ifnull(open_until, 0), new.ends_at), open_until)
  WHERE id = new.request_id;
END;

CREATE TRIGGER services_update_progress_trigger AFTER UPDATE OF status ON services
WHEN new.status <> old.status
BEGIN
  UPDATE service_requests SET
    open_count = open_count + (new.status = 'open') - (old.status = 'open'),
    offered_count = offered_count + (new.status = 'offered') - (old.status = 'offered'),
    assigned_count = assigned_count + (new.status = 'assigned') - (old.status = 'assigned'),
    completed_count = completed_count + (new.status = 'completed') - (old.status = 'completed'),
    total_cost_cents = total_cost_cents
      + ((old.status = 'cancelled') - (new.status = 'cancelled')) * new.planned_cost_cents,
    open_until = iif('open' IN (old.status, new.status), (
      SELECT ends_at FROM services WHERE request_id = new.request_id AND status = 'open'
      ORDER BY starts_at DESC LIMIT 1), open_until)
  WHERE id = new.request_id;
END;

-- Completed services per provider at each unit or client, so that ranking reads no history.
CREATE TABLE completion_counts (
  target_id TEXT NOT NULL,
  provider_id TEXT NOT NULL,
  service_count INTEGER NOT NULL,
  PRIMARY KEY (target_id, provider_id)
) STRICT, WITHOUT ROWID;

-- SQLite has no stored procedures. Triggers share statements by inserting into a view.
CREATE VIEW count_completion (service_id) AS SELECT NULL;
CREATE TRIGGER count_completion_trigger INSTEAD OF INSERT ON count_completion
BEGIN
  INSERT INTO completion_counts
  SELECT target.value, s.provider_id, 1
  FROM services s, json_each(json_array(s.institution_id, s.location_id, s.department_id, s.client_id)) target
  WHERE s.id = new.service_id AND target.value IS NOT NULL
  ON CONFLICT DO UPDATE SET service_count = service_count + 1;
END;

CREATE TRIGGER services_insert_completion_trigger AFTER INSERT ON services
WHEN new.status = 'completed'
BEGIN INSERT INTO count_completion VALUES (new.id); END;
CREATE TRIGGER services_update_completion_trigger AFTER UPDATE OF status ON services
WHEN new.status = 'completed' AND old.status <> 'completed'
BEGIN INSERT INTO count_completion VALUES (new.id); END;

-- One row per active provider and confirmed qualification, so that candidates are one index range.
CREATE TABLE qualified_providers (
  provider_id TEXT NOT NULL,
  qualification TEXT NOT NULL,
  agency_id TEXT NOT NULL,
  search_text TEXT NOT NULL,
  PRIMARY KEY (provider_id, qualification)
) STRICT, WITHOUT ROWID;
CREATE INDEX qualified_providers_agency_id_index ON qualified_providers (agency_id, qualification, search_text, provider_id);

CREATE VIEW refresh_qualified_provider (provider_id) AS SELECT NULL;
CREATE TRIGGER refresh_qualified_provider_trigger INSTEAD OF INSERT ON refresh_qualified_provider
BEGIN
  DELETE FROM qualified_providers WHERE provider_id = new.provider_id;
  INSERT INTO qualified_providers
  SELECT u.id, q.qualification, u.agency_id, u.search_text
  FROM users u JOIN provider_qualifications q ON q.provider_id = u.id
  WHERE u.id = new.provider_id AND u.status = 'active' AND u.deleted_at IS NULL AND q.is_confirmed;
END;

CREATE TRIGGER users_qualified_provider_trigger AFTER UPDATE OF status, deleted_at, agency_id, search_text ON users
BEGIN INSERT INTO refresh_qualified_provider VALUES (new.id); END;
CREATE TRIGGER qualifications_insert_qualified_provider_trigger AFTER INSERT ON provider_qualifications
BEGIN INSERT INTO refresh_qualified_provider VALUES (new.provider_id); END;
CREATE TRIGGER qualifications_update_qualified_provider_trigger AFTER UPDATE ON provider_qualifications
BEGIN INSERT INTO refresh_qualified_provider VALUES (new.provider_id); END;
CREATE TRIGGER qualifications_delete_qualified_provider_trigger AFTER DELETE ON provider_qualifications
BEGIN INSERT INTO refresh_qualified_provider VALUES (old.provider_id); END;

-- Covers the count of an agency's providers who are busy during a time range.
CREATE INDEX services_busy_providers_index ON services (agency_id, ends_at, starts_at, provider_id, status)
WHERE status IN ('assigned', 'completed');
