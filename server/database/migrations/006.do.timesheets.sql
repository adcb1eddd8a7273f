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
CREATE INDEX timesheets_provider_id_index ON timesheets (provider_id, actual_start, id);
CREATE INDEX timesheets_agency_id_status_index ON timesheets (agency_id, status, actual_start, id);
CREATE INDEX timesheets_institution_id_status_index ON timesheets (institution_id, status, actual_start, id) WHERE institution_id IS NOT NULL;
CREATE INDEX timesheets_client_id_status_index ON timesheets (client_id, status, actual_start, id) WHERE client_id IS NOT NULL;

CREATE TRIGGER services_allocation_trigger AFTER UPDATE OF location_id, department_id ON services
BEGIN
  UPDATE timesheets SET location_id = new.location_id, department_id = new.department_id
  WHERE service_id = new.id;
END;
