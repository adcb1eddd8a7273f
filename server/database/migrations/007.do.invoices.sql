-- One row per approved timesheet and invoice type that no run has billed yet.
-- A run deletes the row in the issuing transaction, so its cost does not grow with history.
CREATE TABLE unbilled_timesheets (
  timesheet_id TEXT NOT NULL REFERENCES timesheets,
  invoice_type TEXT NOT NULL,
  agency_id TEXT NOT NULL REFERENCES agencies,
  issuer_id TEXT NOT NULL,
  recipient_id TEXT NOT NULL,
  period_start TEXT NOT NULL,
  PRIMARY KEY (timesheet_id, invoice_type)
) STRICT, WITHOUT ROWID;
CREATE INDEX unbilled_timesheets_draft_index ON unbilled_timesheets (agency_id, period_start, issuer_id, recipient_id);
CREATE INDEX unbilled_timesheets_issuer_id_index ON unbilled_timesheets (issuer_id);
CREATE INDEX unbilled_timesheets_recipient_id_index ON unbilled_timesheets (recipient_id);

CREATE TRIGGER timesheets_approval_trigger AFTER UPDATE OF status ON timesheets
WHEN new.status = 'approved' AND old.status <> 'approved'
BEGIN
  INSERT INTO unbilled_timesheets
  SELECT new.id, types.name, s.agency_id, types.issuer_id,
    coalesce(s.institution_id, s.client_id), date(s.date, '-6 days', 'weekday 1')
  FROM services s, (
    SELECT 'provider_to_client' AS name, new.provider_id AS issuer_id
    UNION ALL SELECT 'agency_to_client', new.agency_id
  ) types
  WHERE s.id = new.service_id AND (types.name = 'provider_to_client' OR s.fee_cents > 0);
END;

CREATE TABLE invoice_series (
  -- The number in the issuer prefix: 42 is CS0042.
  id INTEGER PRIMARY KEY,
  issuer_id TEXT NOT NULL UNIQUE
) STRICT;

CREATE TABLE invoices (
  id TEXT PRIMARY KEY,
  agency_id TEXT NOT NULL REFERENCES agencies,
  type TEXT NOT NULL CHECK (type IN ('provider_to_client', 'agency_to_client')),
  issuer_id TEXT NOT NULL REFERENCES invoice_series (issuer_id),
  recipient_id TEXT NOT NULL,
  sequence INTEGER NOT NULL,
  number TEXT NOT NULL UNIQUE,
  period_start TEXT NOT NULL,
  period_end TEXT NOT NULL,
  -- Both parties' details as they were at issued_at.
  issuer_json TEXT NOT NULL,
  recipient_json TEXT NOT NULL,
  agency_name TEXT NOT NULL,
  -- NULL when exempt.
  vat_rate_hundredths INTEGER,
  vat_exemption_text TEXT,
  subtotal_cents INTEGER NOT NULL,
  vat_cents INTEGER NOT NULL,
  total_cents INTEGER NOT NULL CHECK (total_cents = subtotal_cents + vat_cents),
  issued_at INTEGER NOT NULL,
  issue_date TEXT NOT NULL,
  due_date TEXT NOT NULL,
  credited_invoice_id TEXT UNIQUE REFERENCES invoices,
  credit_reason TEXT,
  replaced_invoice_id TEXT UNIQUE REFERENCES invoices,
  UNIQUE (issuer_id, sequence)
) STRICT;

CREATE TABLE invoice_lines (
  invoice_id TEXT NOT NULL REFERENCES invoices,
  line_index INTEGER NOT NULL,
  timesheet_id TEXT NOT NULL REFERENCES timesheets,
  agency_id TEXT NOT NULL,
  institution_id TEXT,
  location_id TEXT,
  department_id TEXT,
  client_id TEXT,
  group_name TEXT NOT NULL,
  cost_center_code TEXT,
  date TEXT NOT NULL,
  description TEXT NOT NULL,
  hours_hundredths INTEGER NOT NULL,
  rate_cents INTEGER NOT NULL,
  amount_cents INTEGER NOT NULL,
  PRIMARY KEY (invoice_id, line_index)
) STRICT, WITHOUT ROWID;
CREATE INDEX invoice_lines_timesheet_id_index ON invoice_lines (timesheet_id);

CREATE TABLE invoice_payments (
  invoice_id TEXT PRIMARY KEY REFERENCES invoices,
  paid_on TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE invoice_pdfs (
  invoice_id TEXT PRIMARY KEY REFERENCES invoices,
  -- NULL until rendered.
  content BLOB
) STRICT;
CREATE INDEX invoice_pdfs_pending_index ON invoice_pdfs (invoice_id) WHERE content IS NULL;
