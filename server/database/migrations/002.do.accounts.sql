CREATE TABLE users (
  id TEXT PRIMARY KEY,
  agency_id TEXT NOT NULL REFERENCES agencies,
  role TEXT NOT NULL CHECK (role IN ('provider', 'institution_admin', 'planner', 'client', 'agency')),
  status TEXT NOT NULL CHECK (status IN ('pending', 'active', 'blocked')),
  -- False for a coordinator, admin or planner who has not joined an agency or institution.
  has_membership INTEGER NOT NULL,
  institution_id TEXT REFERENCES units,
  email TEXT,
  -- NULL for a contact without a login.
  password_hash TEXT,
  name TEXT NOT NULL DEFAULT '',
  search_text TEXT NOT NULL DEFAULT '',
  phone TEXT NOT NULL DEFAULT '',
  created_at INTEGER NOT NULL,
  deleted_at INTEGER
) STRICT;
CREATE UNIQUE INDEX users_email_index ON users (email) WHERE password_hash IS NOT NULL;
CREATE INDEX users_agency_id_role_index ON users (agency_id, role, search_text, id);
CREATE INDEX users_pending_index ON users (agency_id) WHERE status = 'pending' AND deleted_at IS NULL;
CREATE INDEX users_institution_id_index ON users (institution_id, role) WHERE institution_id IS NOT NULL;

CREATE TABLE provider_profiles (
  user_id TEXT PRIMARY KEY REFERENCES users,
  registration_no TEXT NOT NULL DEFAULT '',
  chamber_of_commerce_no TEXT NOT NULL DEFAULT '',
  is_vat_liable INTEGER NOT NULL DEFAULT FALSE,
  vat_no TEXT NOT NULL DEFAULT '',
  default_rate_cents INTEGER,
  iban TEXT NOT NULL DEFAULT '',
  business_name TEXT NOT NULL DEFAULT '',
  address TEXT NOT NULL DEFAULT '',
  postal_code TEXT NOT NULL DEFAULT '',
  city TEXT NOT NULL DEFAULT ''
) STRICT, WITHOUT ROWID;

CREATE TABLE provider_qualifications (
  provider_id TEXT NOT NULL REFERENCES users,
  qualification TEXT NOT NULL,
  is_confirmed INTEGER NOT NULL,
  PRIMARY KEY (provider_id, qualification)
) STRICT, WITHOUT ROWID;

CREATE TABLE client_profiles (
  user_id TEXT PRIMARY KEY REFERENCES users,
  home_address TEXT NOT NULL DEFAULT '',
  postal_code TEXT NOT NULL DEFAULT '',
  city TEXT NOT NULL DEFAULT '',
  -- Empty means the user's name, where that is printable.
  billing_name TEXT NOT NULL DEFAULT ''
) STRICT, WITHOUT ROWID;

CREATE TABLE sessions (
  token_hash TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users,
  last_used_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX sessions_user_id_index ON sessions (user_id);
CREATE INDEX sessions_last_used_at_index ON sessions (last_used_at);

-- One row per wrong password, also for an e-mail address without an account.
CREATE TABLE password_failures (
  email_hash TEXT NOT NULL,
  ip_address TEXT NOT NULL,
  expires_at INTEGER NOT NULL
) STRICT;
CREATE INDEX password_failures_email_hash_index ON password_failures (email_hash, ip_address, expires_at);
CREATE INDEX password_failures_expires_at_index ON password_failures (expires_at);

CREATE TABLE password_resets (
  code_hash TEXT PRIMARY KEY,
  email_hash TEXT NOT NULL,
  -- NULL for an e-mail address without an account. Such a row only counts towards the limit.
  user_id TEXT REFERENCES users,
  expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX password_resets_email_hash_index ON password_resets (email_hash, expires_at);
CREATE INDEX password_resets_expires_at_index ON password_resets (expires_at);

CREATE TABLE invitations (
  id TEXT PRIMARY KEY,
  agency_id TEXT NOT NULL REFERENCES agencies,
  code_hash TEXT NOT NULL UNIQUE,
  role TEXT NOT NULL,
  institution_id TEXT REFERENCES units,
  scopes_json TEXT NOT NULL,
  contact_id TEXT REFERENCES users,
  email TEXT,
  created_by_id TEXT REFERENCES users,
  expires_at INTEGER NOT NULL
) STRICT;
CREATE INDEX invitations_agency_id_index ON invitations (agency_id, id);
CREATE INDEX invitations_expires_at_index ON invitations (expires_at);

CREATE TABLE idempotency_keys (
  user_id TEXT NOT NULL REFERENCES users,
  key_hash TEXT NOT NULL,
  request_hash TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  encrypted_response BLOB NOT NULL,
  PRIMARY KEY (user_id, key_hash)
) STRICT;
CREATE INDEX idempotency_keys_created_at_index ON idempotency_keys (created_at);
