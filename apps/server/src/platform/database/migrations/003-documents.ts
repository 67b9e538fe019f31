export const documents = `
CREATE TABLE files (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  hash text NOT NULL,
  name text NOT NULL,
  mime_type text NOT NULL,
  size integer NOT NULL,
  uploaded_by_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  reading jsonb,
  read_due_at timestamptz,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, uploaded_by_id) REFERENCES members
);
CREATE INDEX ON files (read_due_at) WHERE read_due_at IS NOT NULL;
CREATE INDEX ON files (hash);

CREATE TABLE released_files (
  hash text PRIMARY KEY,
  released_at timestamptz NOT NULL
);

CREATE TABLE documents (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  kind text NOT NULL,
  number text,
  status text NOT NULL,
  title text NOT NULL,
  typed_title text NOT NULL,
  amount bigint NOT NULL,
  flags text[] NOT NULL,
  filed_by_id uuid NOT NULL,
  applicant_id uuid NOT NULL,
  charge_to_id uuid NOT NULL,
  charge_to_by_hand boolean NOT NULL,
  payee_id uuid NOT NULL,
  payee_by_hand boolean NOT NULL,
  traveller_ids uuid[] NOT NULL,
  pay_method text,
  account jsonb,
  round integer NOT NULL,
  steps jsonb NOT NULL,
  waiting_on uuid[] NOT NULL,
  waiting_role text,
  ever_approved boolean NOT NULL,
  submitted_by_id uuid,
  submitted_at timestamptz,
  version integer NOT NULL,
  edited_version integer NOT NULL,
  edited_from_version integer NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  travel_request_id uuid,
  starts_on date,
  ends_on date,
  finished boolean NOT NULL DEFAULT false,
  returned_as jsonb,
  allocation_mode text,
  allocations jsonb NOT NULL DEFAULT '[]',
  default_bearer jsonb,
  budget_alerted boolean NOT NULL DEFAULT false,
  policy_version integer,
  offsets jsonb NOT NULL DEFAULT '[]',
  pay_run_id uuid,
  booked_on date,
  settle_by date,
  outstanding bigint NOT NULL DEFAULT 0,
  reserved bigint NOT NULL DEFAULT 0 CHECK (reserved BETWEEN 0 AND outstanding),
  due bigint NOT NULL DEFAULT 0 CHECK (due BETWEEN 0 AND outstanding),
  thread jsonb,
  CONSTRAINT documents_id PRIMARY KEY (company_id, id),
  UNIQUE (company_id, number),
  FOREIGN KEY (company_id, filed_by_id) REFERENCES members,
  FOREIGN KEY (company_id, applicant_id) REFERENCES members,
  FOREIGN KEY (company_id, charge_to_id) REFERENCES members,
  FOREIGN KEY (company_id, payee_id) REFERENCES members,
  FOREIGN KEY (company_id, submitted_by_id) REFERENCES members,
  FOREIGN KEY (company_id, travel_request_id) REFERENCES documents
);
CREATE INDEX ON documents (company_id, travel_request_id) WHERE travel_request_id IS NOT NULL;
CREATE INDEX ON documents (company_id, applicant_id, created_at, id);
CREATE INDEX ON documents (company_id, filed_by_id, created_at, id) WHERE filed_by_id <> applicant_id;
CREATE INDEX ON documents (company_id, charge_to_id, created_at, id) WHERE round > 0;
CREATE INDEX ON documents (company_id, payee_id, created_at, id) WHERE round > 0;
CREATE INDEX ON documents (company_id, submitted_at, id) WHERE waiting_on <> '{}';
CREATE INDEX ON documents USING gin (traveller_ids) WHERE traveller_ids <> '{}';
CREATE INDEX ON documents (company_id, ends_on) WHERE kind = 'travel_request' AND NOT finished;
CREATE INDEX ON documents (company_id, applicant_id) WHERE outstanding > 0;
CREATE INDEX ON documents USING gin ((thread -> 'unread')) WHERE thread IS NOT NULL;
CREATE INDEX ON documents (company_id, payee_id) INCLUDE (id, amount) WHERE kind = 'advance';
CREATE INDEX documents_search ON documents (company_id, updated_at, id)
  INCLUDE (kind, status, ever_approved, title, number, filed_by_id, applicant_id, charge_to_id, payee_id) WHERE round > 0;

CREATE TABLE expense_lines (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  version integer NOT NULL,
  claim_id uuid,
  owner_id uuid NOT NULL,
  created_by_id uuid NOT NULL,
  date date NOT NULL,
  type_id uuid,
  subject_id uuid,
  amount bigint NOT NULL,
  tax_amount bigint,
  currency text NOT NULL,
  rate numeric,
  rate_date date,
  home_amount bigint,
  merchant text NOT NULL,
  note text NOT NULL,
  invoice_no text,
  invoice_key text,
  over_by bigint,
  over_part bigint,
  over_reason text NOT NULL,
  receipts jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  quantity numeric,
  unit text NOT NULL DEFAULT '',
  unit_rate numeric,
  days integer NOT NULL DEFAULT 1 CHECK (days >= 1),
  custom_values jsonb NOT NULL DEFAULT '[]',
  tax_deductible boolean NOT NULL DEFAULT false,
  cut jsonb,
  allocations jsonb NOT NULL DEFAULT '[]',
  shared_with_ids uuid[] NOT NULL DEFAULT '{}',
  card_amount bigint,
  table_rate numeric,
  CONSTRAINT expense_lines_id PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, claim_id) REFERENCES documents DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (company_id, owner_id) REFERENCES members,
  FOREIGN KEY (company_id, created_by_id) REFERENCES members,
  FOREIGN KEY (company_id, type_id) REFERENCES expense_types,
  FOREIGN KEY (company_id, subject_id) REFERENCES subjects
);
CREATE INDEX ON expense_lines (company_id, claim_id);
CREATE INDEX ON expense_lines (company_id, owner_id, date);
CREATE INDEX ON expense_lines (company_id, date) WHERE subject_id IS NULL;
CREATE UNIQUE INDEX expense_lines_invoice ON expense_lines (company_id, invoice_key) WHERE invoice_key IS NOT NULL;
CREATE INDEX ON expense_lines USING gin (receipts jsonb_path_ops) WHERE receipts <> '[]';
CREATE INDEX ON expense_lines (company_id, date, amount, lower(merchant)) WHERE merchant <> '';
CREATE INDEX ON expense_lines (company_id, date, home_amount) INCLUDE (type_id) WHERE subject_id IS NOT NULL;

CREATE TABLE notifications (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  event_id bigint NOT NULL,
  kind text NOT NULL,
  person_id uuid,
  read boolean NOT NULL,
  document_id uuid,
  details jsonb NOT NULL DEFAULT '{}',
  pending boolean NOT NULL DEFAULT false,
  PRIMARY KEY (company_id, user_id, event_id),
  FOREIGN KEY (company_id, user_id) REFERENCES members,
  FOREIGN KEY (company_id, event_id) REFERENCES events
);
CREATE INDEX ON notifications (company_id, user_id) WHERE NOT read;
CREATE INDEX ON notifications (company_id, document_id) WHERE pending;
`;
