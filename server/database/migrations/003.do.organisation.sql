-- Institutions, locations and departments. A unit's own id stands in the id column
-- of its level, so the scope predicate reads a unit as it reads a service.
CREATE TABLE units (
  id TEXT PRIMARY KEY,
  agency_id TEXT NOT NULL REFERENCES agencies,
  level TEXT NOT NULL CHECK (level IN ('institution', 'location', 'department')),
  parent_id TEXT REFERENCES units,
  institution_id TEXT NOT NULL REFERENCES units,
  location_id TEXT REFERENCES units,
  department_id TEXT REFERENCES units,
  name TEXT NOT NULL,
  search_text TEXT NOT NULL,
  -- The billing address of an institution, or the visiting address of a location.
  address TEXT,
  postal_code TEXT,
  city TEXT,
  cost_center_code TEXT,
  arrival_instructions TEXT,
  is_archived INTEGER NOT NULL DEFAULT FALSE,
  -- status, email and phone are set for institutions only.
  status TEXT CHECK (status IN ('pending', 'active', 'blocked')),
  email TEXT,
  phone TEXT,
  created_at INTEGER NOT NULL,
  CHECK (id = coalesce(department_id, location_id, institution_id))
) STRICT;
CREATE INDEX units_institution_id_index ON units (institution_id, level);
CREATE INDEX units_parent_id_index ON units (parent_id);
CREATE INDEX units_agency_id_index ON units (agency_id, level, search_text, id);

CREATE TABLE planner_scopes (
  user_id TEXT NOT NULL REFERENCES users,
  location_id TEXT NOT NULL REFERENCES units,
  -- NULL covers the location and all its departments.
  department_id TEXT REFERENCES units
) STRICT;
CREATE INDEX planner_scopes_user_id_index ON planner_scopes (user_id, location_id, department_id);

CREATE TABLE rates (
  -- The id of an agency or of a unit.
  owner_id TEXT NOT NULL,
  qualification TEXT NOT NULL,
  rate_cents INTEGER NOT NULL CHECK (rate_cents > 0),
  PRIMARY KEY (owner_id, qualification)
) STRICT, WITHOUT ROWID;
