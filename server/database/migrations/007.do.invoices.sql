-- One row per approved timesheet and invoice type that no run has billed yet. Rows that share
-- the first four columns are one draft. A run deletes them in the issuing transaction.
CREATE TABLE unbilled_timesheets (
  agency_id TEXT NOT NULL REFERENCES agencies,
  period_start TEXT NOT NULL,
  issuer_id TEXT NOT NULL,
  recipient_id TEXT NOT NULL,
  timesheet_id TEXT NOT NULL REFERENCES timesheets,
  invoice_type TEXT NOT NULL,
  -- The narrowest unit of the service, or the client.
  unit_id TEXT NOT NULL,
  hours_hundredths INTEGER NOT NULL,
  rate_cents INTEGER NOT NULL,
  amount_cents INTEGER NOT NULL AS ((hours_hundredths * rate_cents + 50) / 100) STORED,
  PRIMARY KEY (agency_id, period_start, issuer_id, recipient_id, timesheet_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX unbilled_timesheets_issuer_id_index ON unbilled_timesheets (issuer_id, period_start, recipient_id);
CREATE INDEX unbilled_timesheets_recipient_id_index ON unbilled_timesheets (recipient_id, period_start, issuer_id);

CREATE TRIGGER timesheets_approval_trigger AFTER UPDATE OF status ON timesheets
WHEN new.status = 'approved' AND old.status <> 'approved'
BEGIN
  INSERT INTO unbilled_timesheets
  SELECT s.agency_id, date(s.date, '-6 days', 'weekday 1'), iif(types.is_fee, s.agency_id, new.provider_id),
    coalesce(s.institution_id, s.client_id), new.id, iif(types.is_fee, 'agency_to_client', 'provider_to_client'),
    coalesce(s.department_id, s.location_id, s.institution_id, s.client_id),
    new.hours_hundredths, iif(types.is_fee, s.fee_cents, s.rate_cents)
  FROM services s, (SELECT FALSE AS is_fee UNION ALL SELECT TRUE) types
  WHERE s.id = new.service_id AND (NOT types.is_fee OR s.fee_cents > 0);
END;

CREATE TABLE invoice_runs (
  id INTEGER PRIMARY KEY,
  agency_id TEXT NOT NULL REFERENCES agencies,
  -- A weekly run bills the weeks before this Monday. NULL for an on-demand run.
  cutoff_date TEXT,
  draft_count INTEGER NOT NULL,
  issued_count INTEGER NOT NULL DEFAULT 0,
  held_count INTEGER NOT NULL DEFAULT 0,
  updated_at INTEGER NOT NULL,
  is_finished INTEGER NOT NULL DEFAULT FALSE,
  UNIQUE (cutoff_date, agency_id)
) STRICT;
CREATE INDEX invoice_runs_agency_id_index ON invoice_runs (agency_id);

-- When a party was last notified that `cause` holds a draft.
CREATE TABLE invoice_hold_notices (
  party_id TEXT NOT NULL,
  cause TEXT NOT NULL,
  notified_at INTEGER NOT NULL,
  PRIMARY KEY (party_id, cause)
) STRICT, WITHOUT ROWID;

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
  search_text TEXT NOT NULL,
  period_start TEXT NOT NULL,
  period_end TEXT NOT NULL,
  -- Both parties' details as they were at issued_at.
  issuer_json TEXT NOT NULL,
  recipient_json TEXT NOT NULL,
  agency_name TEXT NOT NULL,
  -- NULL when exempt.
  vat_rate_hundredths INTEGER,
  vat_exemption_text TEXT,
  line_count INTEGER NOT NULL CHECK (line_count > 0),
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
CREATE INDEX invoices_period_start_index ON invoices (period_start, issuer_id, recipient_id);

CREATE TABLE invoice_lines (
  invoice_id TEXT NOT NULL REFERENCES invoices,
  line_index INTEGER NOT NULL,
  timesheet_id TEXT NOT NULL REFERENCES timesheets,
  agency_id TEXT NOT NULL,
  institution_id TEXT,
  location_id TEXT,
  department_id TEXT,
  client_id TEXT,
  unit_id TEXT AS (coalesce(department_id, location_id, institution_id, client_id)),
  group_name TEXT NOT NULL,
  cost_center_code TEXT,
  date TEXT NOT NULL,
  description TEXT NOT NULL,
  -- The billed times as printed: ISO 8601 with the agency's offset.
  actual_start TEXT NOT NULL,
  actual_end TEXT NOT NULL,
  break_minutes INTEGER NOT NULL,
  hours_hundredths INTEGER NOT NULL,
  rate_cents INTEGER NOT NULL,
  amount_cents INTEGER NOT NULL,
  PRIMARY KEY (invoice_id, line_index)
) STRICT, WITHOUT ROWID;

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

-- An unpaid invoice (`credited`) and its credit invoice (`credit`) offset each other.
-- The credit invoice of a paid invoice is `refundable` until it is paid.
CREATE VIEW invoice_states AS
SELECT i.id AS invoice_id, payment.paid_on, credit.id AS credit_invoice_id,
  CASE
    WHEN credit.id IS NOT NULL THEN iif(payment.paid_on IS NULL, 'credited', 'credited_paid')
    WHEN payment.paid_on IS NOT NULL THEN 'paid'
    WHEN i.credited_invoice_id IS NULL THEN 'outstanding'
    WHEN EXISTS (SELECT 1 FROM invoice_payments WHERE invoice_id = i.credited_invoice_id) THEN 'refundable'
    ELSE 'credit'
  END AS state
FROM invoices i
LEFT JOIN invoice_payments payment ON payment.invoice_id = i.id
LEFT JOIN invoices credit ON credit.credited_invoice_id = i.id;

-- The next four tables are derived. They keep search, lists and totals independent of history.
CREATE VIRTUAL TABLE invoice_search USING fts5 (
  invoice_id UNINDEXED, search_text, tokenize = 'trigram case_sensitive 1', columnsize = 0
);

-- One row per invoice and owner. The agency, the issuer and the recipient own its total;
-- a location or department owns the sum of its lines.
CREATE TABLE invoice_ledger (
  invoice_id TEXT NOT NULL,
  owner_id TEXT NOT NULL,
  state TEXT NOT NULL,
  issue_date TEXT NOT NULL,
  due_date TEXT NOT NULL,
  amount_cents INTEGER NOT NULL,
  search_text TEXT NOT NULL,
  PRIMARY KEY (invoice_id, owner_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX invoice_ledger_owner_id_index ON invoice_ledger (owner_id, state, issue_date, invoice_id, due_date, search_text);

CREATE TABLE invoice_totals (
  owner_id TEXT NOT NULL,
  state TEXT NOT NULL,
  -- Set for the state `outstanding` only, so that settled history is one row per state.
  due_date TEXT NOT NULL,
  invoice_count INTEGER NOT NULL,
  amount_cents INTEGER NOT NULL,
  PRIMARY KEY (owner_id, state, due_date)
) STRICT, WITHOUT ROWID;

CREATE TABLE invoice_week_totals (
  period_start TEXT NOT NULL,
  owner_id TEXT NOT NULL,
  amount_cents INTEGER NOT NULL,
  PRIMARY KEY (period_start, owner_id)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER invoice_lines_completion_trigger AFTER INSERT ON invoice_lines
WHEN new.line_index + 1 = (SELECT line_count FROM invoices WHERE id = new.invoice_id)
BEGIN
  SELECT raise(ABORT, 'invoices.subtotal_cents must equal the sum of invoice_lines.amount_cents')
  FROM invoices WHERE id = new.invoice_id
    AND subtotal_cents <> (SELECT sum(amount_cents) FROM invoice_lines WHERE invoice_id = new.invoice_id);
  INSERT INTO invoice_ledger
  SELECT i.id, owner.id, s.state, i.issue_date, i.due_date, coalesce(owner.amount_cents, i.total_cents), i.search_text
  FROM invoices i, invoice_states s, (
    SELECT new.agency_id AS id, NULL AS amount_cents
    UNION ALL SELECT coalesce(new.institution_id, new.client_id), NULL
    UNION ALL SELECT issuer_id, NULL FROM invoices WHERE id = new.invoice_id AND issuer_id <> agency_id
    UNION ALL SELECT unit_id, sum(amount_cents) FROM invoice_lines
      WHERE invoice_id = new.invoice_id AND location_id IS NOT NULL GROUP BY unit_id
  ) owner
  WHERE i.id = new.invoice_id AND s.invoice_id = new.invoice_id;
END;

CREATE TRIGGER invoice_ledger_insert_trigger AFTER INSERT ON invoice_ledger
BEGIN
  INSERT INTO invoice_totals
  VALUES (new.owner_id, new.state, iif(new.state = 'outstanding', new.due_date, ''), 1, new.amount_cents)
  ON CONFLICT DO UPDATE SET invoice_count = invoice_count + 1, amount_cents = amount_cents + new.amount_cents;
  INSERT INTO invoice_week_totals
  VALUES ((SELECT period_start FROM invoices WHERE id = new.invoice_id), new.owner_id, new.amount_cents)
  ON CONFLICT DO UPDATE SET amount_cents = amount_cents + new.amount_cents;
END;

CREATE TRIGGER invoice_ledger_update_trigger AFTER UPDATE OF state ON invoice_ledger
BEGIN
  INSERT INTO invoice_totals VALUES
    (old.owner_id, old.state, iif(old.state = 'outstanding', old.due_date, ''), -1, -old.amount_cents),
    (new.owner_id, new.state, iif(new.state = 'outstanding', new.due_date, ''), 1, new.amount_cents)
  ON CONFLICT DO UPDATE SET invoice_count = invoice_count + excluded.invoice_count,
    amount_cents = amount_cents + excluded.amount_cents;
  DELETE FROM invoice_totals WHERE owner_id = old.owner_id AND invoice_count = 0;
END;

-- Immutability. The INSERT triggers also refuse INSERT OR REPLACE, which fires no DELETE trigger.
CREATE TRIGGER invoices_insert_trigger BEFORE INSERT ON invoices
BEGIN
  SELECT raise(ABORT, 'invoices is immutable: INSERT conflicts with an existing row') FROM invoices
  WHERE id = new.id OR number = new.number OR credited_invoice_id = new.credited_invoice_id
    OR replaced_invoice_id = new.replaced_invoice_id;
  SELECT raise(ABORT, 'invoices.sequence must be the next sequence of issuer_id')
  WHERE new.sequence <> 1 + coalesce((SELECT max(sequence) FROM invoices WHERE issuer_id = new.issuer_id), 0);
END;
CREATE TRIGGER invoices_update_trigger BEFORE UPDATE ON invoices
BEGIN SELECT raise(ABORT, 'invoices is immutable: UPDATE refused'); END;
CREATE TRIGGER invoices_delete_trigger BEFORE DELETE ON invoices
BEGIN SELECT raise(ABORT, 'invoices is immutable: DELETE refused'); END;

CREATE TRIGGER invoice_lines_insert_trigger BEFORE INSERT ON invoice_lines
WHEN new.line_index >= (SELECT line_count FROM invoices WHERE id = new.invoice_id)
  OR new.line_index <> 1 + coalesce((SELECT max(line_index) FROM invoice_lines WHERE invoice_id = new.invoice_id), -1)
BEGIN SELECT raise(ABORT, 'invoice_lines is immutable: line_index must be the next index below invoices.line_count'); END;
CREATE TRIGGER invoice_lines_update_trigger BEFORE UPDATE ON invoice_lines
BEGIN SELECT raise(ABORT, 'invoice_lines is immutable: UPDATE refused'); END;
CREATE TRIGGER invoice_lines_delete_trigger BEFORE DELETE ON invoice_lines
BEGIN SELECT raise(ABORT, 'invoice_lines is immutable: DELETE refused'); END;

CREATE TRIGGER invoice_pdfs_insert_trigger BEFORE INSERT ON invoice_pdfs
WHEN EXISTS (SELECT 1 FROM invoice_pdfs WHERE invoice_id = new.invoice_id)
BEGIN SELECT raise(ABORT, 'invoice_pdfs is immutable: INSERT conflicts with an existing row'); END;
CREATE TRIGGER invoice_pdfs_update_trigger BEFORE UPDATE ON invoice_pdfs
WHEN old.content IS NOT NULL OR new.invoice_id <> old.invoice_id
BEGIN SELECT raise(ABORT, 'invoice_pdfs is immutable once content is set: UPDATE refused'); END;
CREATE TRIGGER invoice_pdfs_delete_trigger BEFORE DELETE ON invoice_pdfs
BEGIN SELECT raise(ABORT, 'invoice_pdfs is immutable: DELETE refused'); END;
