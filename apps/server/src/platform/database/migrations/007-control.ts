export const control = `
CREATE TABLE budget_openings (
  company_id uuid NOT NULL,
  department_id uuid,
  project_id uuid CHECK ((project_id IS NULL) <> (department_id IS NULL)),
  year integer CHECK ((year IS NULL) = (department_id IS NULL)),
  amount bigint NOT NULL CHECK (amount >= 0),
  FOREIGN KEY (company_id, department_id) REFERENCES departments,
  FOREIGN KEY (company_id, project_id) REFERENCES projects
);
CREATE UNIQUE INDEX budget_openings_once ON budget_openings (company_id, coalesce(department_id, project_id), coalesce(year, 0));

CREATE TABLE policies (
  company_id uuid NOT NULL,
  version integer NOT NULL,
  summary text NOT NULL,
  body text NOT NULL,
  published_by_id uuid NOT NULL,
  published_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, version),
  FOREIGN KEY (company_id, published_by_id) REFERENCES members
);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON policies FOR EACH ROW EXECUTE FUNCTION refuse_rewrite();

CREATE TABLE policy_reads (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  version integer NOT NULL,
  PRIMARY KEY (company_id, user_id),
  FOREIGN KEY (company_id, user_id) REFERENCES members,
  FOREIGN KEY (company_id, version) REFERENCES policies
);
`;
