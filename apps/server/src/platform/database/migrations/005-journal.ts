export const journal = `
CREATE TABLE journal_batches (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  number integer NOT NULL,
  layout text NOT NULL,
  format text NOT NULL,
  first_date date NOT NULL,
  last_date date NOT NULL,
  entry_count integer NOT NULL,
  total bigint NOT NULL,
  content jsonb NOT NULL,
  created_by_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  complete_through integer NOT NULL DEFAULT 0,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, number),
  FOREIGN KEY (company_id, created_by_id) REFERENCES members
);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON journal_batches FOR EACH ROW EXECUTE FUNCTION refuse_rewrite();

-- the batch that first exported an entry
CREATE TABLE exported_entries (
  company_id uuid NOT NULL,
  entry_id uuid NOT NULL,
  batch_id uuid NOT NULL,
  PRIMARY KEY (company_id, entry_id),
  FOREIGN KEY (company_id, entry_id) REFERENCES journal_entries,
  FOREIGN KEY (company_id, batch_id) REFERENCES journal_batches
);
`;
