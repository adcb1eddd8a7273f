-- Conventions for all tables: instants are epoch milliseconds, money is in cents,
-- and hours and percentages are in hundredths.

CREATE TABLE agencies (
  id TEXT PRIMARY KEY,
  is_default INTEGER NOT NULL,
  name TEXT NOT NULL,
  address TEXT NOT NULL DEFAULT '',
  postal_code TEXT NOT NULL DEFAULT '',
  city TEXT NOT NULL DEFAULT '',
  phone TEXT NOT NULL DEFAULT '',
  chamber_of_commerce_no TEXT NOT NULL DEFAULT '',
  vat_no TEXT NOT NULL DEFAULT '',
  iban TEXT NOT NULL DEFAULT '',
  time_zone TEXT NOT NULL DEFAULT 'Europe/Amsterdam',
  vat_rate_hundredths INTEGER NOT NULL DEFAULT 2100,
  vat_exemption_text TEXT NOT NULL DEFAULT 'Exempt from VAT: care services.',
  payment_term_days INTEGER NOT NULL DEFAULT 30,
  fee_cents INTEGER NOT NULL DEFAULT 0,
  qualifications_json TEXT NOT NULL,
  -- Not hashed: coordinators read it back, and it only selects the agency.
  registration_code TEXT NOT NULL UNIQUE,
  created_at INTEGER NOT NULL
) STRICT;
CREATE UNIQUE INDEX agencies_default_index ON agencies (is_default) WHERE is_default;
