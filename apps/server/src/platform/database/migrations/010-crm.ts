export const crm = `
CREATE TABLE crm_links (
  company_id uuid PRIMARY KEY REFERENCES companies,
  kind text NOT NULL,
  url text NOT NULL,
  sealed_key text,
  every_hours integer NOT NULL,
  due_at timestamptz NOT NULL,
  run_id uuid,
  synced_at timestamptz,
  result jsonb
);

CREATE TABLE crm_accounts (
  company_id uuid NOT NULL REFERENCES companies,
  source text NOT NULL CHECK (source IN ('file', 'link')),
  id text NOT NULL,
  name text NOT NULL,
  PRIMARY KEY (company_id, source, id)
);

CREATE TABLE crm_owners (
  company_id uuid NOT NULL REFERENCES companies,
  source text NOT NULL CHECK (source IN ('file', 'link')),
  id text NOT NULL,
  name text NOT NULL,
  user_id uuid,
  PRIMARY KEY (company_id, source, id),
  FOREIGN KEY (company_id, user_id) REFERENCES members
);

CREATE TABLE deals (
  company_id uuid NOT NULL REFERENCES companies,
  source text NOT NULL CHECK (source IN ('file', 'link')),
  id text NOT NULL,
  name text NOT NULL,
  account_id text,
  owner_id text,
  closed_on date NOT NULL,
  amount bigint NOT NULL,
  currency text NOT NULL,
  home_amount bigint,
  PRIMARY KEY (company_id, source, id)
);
CREATE INDEX ON deals (company_id, source, closed_on, id);
`;
