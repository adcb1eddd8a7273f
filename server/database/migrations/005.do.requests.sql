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
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX service_requests_requester_id_index ON service_requests (requester_id, id);
