CREATE TABLE timesheets (
  id TEXT PRIMARY KEY,
  -- Copies of the service's scope ids, so that a list of timesheets is one index range.
  agency_id TEXT NOT NULL,
  institution_id TEXT,
  location_id TEXT,
  department_id TEXT,
  client_id TEXT,
  service_id TEXT NOT NULL UNIQUE REFERENCES services,
  provider_id TEXT NOT NULL REFERENCES users,
  actual_start INTEGER NOT NULL,
  actual_end INTEGER NOT NULL CHECK (actual_end > actual_start),
  break_minutes INTEGER NOT NULL CHECK (break_minutes >= 0),
  hours_hundredths INTEGER NOT NULL CHECK (hours_hundredths BETWEEN 1 AND 1600),
  note TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('submitted', 'approved', 'rejected')),
  reject_reason TEXT,
  submitted_at INTEGER NOT NULL,
  approved_by_id TEXT REFERENCES users,
  approved_at INTEGER,
  version INTEGER NOT NULL DEFAULT 1
) STRICT;
CREATE INDEX timesheets_provider_id_index ON timesheets (provider_id, status, actual_start, id);
CREATE INDEX timesheets_agency_id_status_index ON timesheets (agency_id, status, actual_start, id);
CREATE INDEX timesheets_institution_id_status_index ON timesheets (institution_id, status, actual_start, id, location_id, department_id) WHERE institution_id IS NOT NULL;
CREATE INDEX timesheets_client_id_status_index ON timesheets (client_id, status, actual_start, id) WHERE client_id IS NOT NULL;
-- Covers the sums of an agency's hours to approve.
CREATE INDEX timesheets_submitted_index ON timesheets (agency_id, status, institution_id, actual_start, hours_hundredths, service_id) WHERE status = 'submitted';

CREATE TRIGGER services_allocation_trigger AFTER UPDATE OF location_id, department_id ON services
BEGIN
  UPDATE timesheets SET location_id = new.location_id, department_id = new.department_id
  WHERE service_id = new.id;
END;

-- Home services, and institution-level services that are not allocated yet.
CREATE INDEX services_without_location_index ON services (agency_id, level, starts_at, id) WHERE location_id IS NULL;

-- Services per institution, status and date. A coordinator's planning reads these
-- rows, so its cost does not depend on the number of services.
CREATE TABLE daily_service_totals (
  agency_id TEXT NOT NULL,
  -- An institution's id, 'home' for the agency's home services, or 'all' for the whole agency.
  unit_id TEXT NOT NULL,
  status TEXT NOT NULL,
  date TEXT NOT NULL,
  service_count INTEGER NOT NULL,
  planned_cost_cents INTEGER NOT NULL,
  PRIMARY KEY (agency_id, unit_id, status, date)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER daily_service_totals_insert_trigger AFTER INSERT ON services
BEGIN
  INSERT INTO daily_service_totals
  VALUES (new.agency_id, coalesce(new.institution_id, 'home'), new.status, new.date, 1, new.planned_cost_cents),
    (new.agency_id, 'all', new.status, new.date, 1, new.planned_cost_cents)
  ON CONFLICT DO UPDATE SET service_count = service_count + 1,
    planned_cost_cents = planned_cost_cents + excluded.planned_cost_cents;
END;

-- A service is never deleted, and its institution, date and planned cost never change.
CREATE TRIGGER daily_service_totals_update_trigger AFTER UPDATE OF status ON services
WHEN new.status <> old.status
BEGIN
  INSERT INTO daily_service_totals
  VALUES (old.agency_id, coalesce(old.institution_id, 'home'), old.status, old.date, -1, -old.planned_cost_cents),
    (new.agency_id, coalesce(new.institution_id, 'home'), new.status, new.date, 1, new.planned_cost_cents),
    (old.agency_id, 'all', old.status, old.date, -1, -old.planned_cost_cents),
    (new.agency_id, 'all', new.status, new.date, 1, new.planned_cost_cents)
  ON CONFLICT DO UPDATE SET service_count = service_count + excluded.service_count,
    planned_cost_cents = planned_cost_cents + excluded.planned_cost_cents;
END;
