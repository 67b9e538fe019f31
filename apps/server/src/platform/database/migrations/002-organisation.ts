export const organisation = `
CREATE TABLE departments (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  name text NOT NULL,
  parent_id uuid,
  head_user_id uuid,
  budget_annual bigint CHECK (budget_annual >= 0),
  archived boolean NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, parent_id) REFERENCES departments
);
CREATE UNIQUE INDEX departments_name ON departments (company_id, coalesce(parent_id, company_id), lower(name))
  WHERE NOT archived;

CREATE TABLE grades (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  name text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);
CREATE UNIQUE INDEX grades_name ON grades (company_id, lower(name));

CREATE TABLE members (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  roles text[] NOT NULL,
  department_id uuid NOT NULL,
  leader_user_id uuid,
  status text NOT NULL CHECK (status IN ('active', 'left')),
  grade_id uuid,
  removed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (company_id, user_id),
  FOREIGN KEY (company_id, department_id) REFERENCES departments,
  FOREIGN KEY (company_id, leader_user_id) REFERENCES members,
  FOREIGN KEY (company_id, grade_id) REFERENCES grades
);
CREATE INDEX ON members (user_id);
ALTER TABLE departments ADD FOREIGN KEY (company_id, head_user_id) REFERENCES members DEFERRABLE;

ALTER TABLE companies ADD default_department_id uuid NOT NULL,
  ADD FOREIGN KEY (id, default_department_id) REFERENCES departments DEFERRABLE INITIALLY DEFERRED;

CREATE TABLE projects (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  name text NOT NULL,
  budget bigint CHECK (budget >= 0),
  crm_account_id text,
  active boolean NOT NULL,
  PRIMARY KEY (company_id, id)
);
CREATE UNIQUE INDEX projects_name ON projects (company_id, lower(name)) WHERE active;

CREATE TABLE delegations (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  owner_id uuid NOT NULL,
  delegate_id uuid NOT NULL CHECK (delegate_id <> owner_id),
  ends_on date,
  given_by_id uuid NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, owner_id, delegate_id),
  FOREIGN KEY (company_id, owner_id) REFERENCES members,
  FOREIGN KEY (company_id, delegate_id) REFERENCES members,
  FOREIGN KEY (company_id, given_by_id) REFERENCES members
);

CREATE TABLE bank_accounts (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  user_id uuid NOT NULL,
  holder text NOT NULL,
  bank text NOT NULL,
  last4 text NOT NULL,
  sealed_number text NOT NULL,
  fingerprint text NOT NULL,
  created_at timestamptz NOT NULL,
  rank integer NOT NULL,
  PRIMARY KEY (company_id, id),
  CONSTRAINT bank_accounts_number UNIQUE (company_id, fingerprint, user_id),
  FOREIGN KEY (company_id, user_id) REFERENCES members
);
CREATE INDEX ON bank_accounts (company_id, user_id);

CREATE TABLE subjects (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  code text NOT NULL,
  name text NOT NULL,
  parent_id uuid,
  control text,
  archived boolean NOT NULL,
  export_under_parent boolean NOT NULL DEFAULT false,
  PRIMARY KEY (company_id, id),
  CONSTRAINT subjects_code UNIQUE (company_id, code),
  CONSTRAINT subjects_control UNIQUE (company_id, control) DEFERRABLE,
  FOREIGN KEY (company_id, parent_id) REFERENCES subjects DEFERRABLE
);

CREATE TABLE expense_types (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  subject_id uuid NOT NULL,
  icon text NOT NULL,
  colour text NOT NULL,
  "order" integer NOT NULL,
  per_item_limit bigint CHECK (per_item_limit >= 0),
  per_day_limit bigint CHECK (per_day_limit >= 0),
  archived boolean NOT NULL,
  hint text NOT NULL DEFAULT '',
  entry text NOT NULL DEFAULT 'amount',
  unit text NOT NULL DEFAULT '',
  unit_rate numeric CHECK (unit_rate > 0),
  receipt_above bigint CHECK (receipt_above >= 0),
  invoice_no_above bigint CHECK (invoice_no_above >= 0),
  department_ids uuid[] NOT NULL DEFAULT '{}',
  tax_deductible boolean NOT NULL DEFAULT false,
  custom_fields jsonb NOT NULL DEFAULT '[]',
  grade_limits jsonb NOT NULL DEFAULT '{}',
  person_limits jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY (company_id, id),
  -- Deferrable, so that two types can swap their subjects.
  CONSTRAINT expense_types_subject UNIQUE (company_id, subject_id) DEFERRABLE,
  FOREIGN KEY (company_id, subject_id) REFERENCES subjects
);
CREATE UNIQUE INDEX expense_types_name ON expense_types (company_id, lower(name)) WHERE NOT archived;

CREATE TABLE rates (
  company_id uuid NOT NULL REFERENCES companies,
  "from" text NOT NULL,
  "to" text NOT NULL,
  date date NOT NULL,
  rate numeric NOT NULL CHECK (rate > 0),
  PRIMARY KEY (company_id, "from", "to", date)
);
CREATE INDEX ON rates (company_id, date);

-- Public rates, which all companies share.
CREATE TABLE feed_rates (
  "from" text NOT NULL,
  "to" text NOT NULL,
  date date NOT NULL,
  rate numeric NOT NULL CHECK (rate > 0),
  PRIMARY KEY ("from", "to", date)
);

CREATE TABLE approval_flows (
  company_id uuid NOT NULL REFERENCES companies,
  doc_type text NOT NULL,
  steps jsonb NOT NULL,
  mode text NOT NULL DEFAULT 'fixed',
  PRIMARY KEY (company_id, doc_type)
);

CREATE TABLE stand_ins (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  stand_in_id uuid NOT NULL CHECK (stand_in_id <> user_id),
  starts_on date NOT NULL,
  ends_on date NOT NULL CHECK (ends_on >= starts_on),
  named_by_id uuid NOT NULL,
  in_force boolean NOT NULL,
  PRIMARY KEY (company_id, user_id),
  FOREIGN KEY (company_id, user_id) REFERENCES members,
  FOREIGN KEY (company_id, stand_in_id) REFERENCES members,
  FOREIGN KEY (company_id, named_by_id) REFERENCES members
);

CREATE TABLE invitations (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  email text NOT NULL,
  name text NOT NULL,
  sealed_code text NOT NULL,
  fingerprint text NOT NULL UNIQUE,
  roles text[] NOT NULL,
  department_id uuid,
  grade_id uuid,
  leader_user_id uuid,
  leader_email text,
  invited_by_id uuid NOT NULL,
  expires_at timestamptz NOT NULL,
  used_by_id uuid,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, email),
  FOREIGN KEY (company_id, department_id) REFERENCES departments,
  FOREIGN KEY (company_id, leader_user_id) REFERENCES members,
  FOREIGN KEY (company_id, invited_by_id) REFERENCES members,
  FOREIGN KEY (company_id, used_by_id) REFERENCES members
);
`;
