export const travel = `
CREATE TABLE travel_requests (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  cities text[] NOT NULL,
  legs jsonb NOT NULL,
  other_costs bigint NOT NULL,
  dept_id uuid,
  project_id uuid,
  screenshot_ids uuid[] NOT NULL,
  dept_by_hand boolean NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, id) REFERENCES documents ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (company_id, dept_id) REFERENCES departments,
  FOREIGN KEY (company_id, project_id) REFERENCES projects
);
CREATE INDEX ON travel_requests USING gin (screenshot_ids) WHERE screenshot_ids <> '{}';

CREATE TABLE fare_policies (
  company_id uuid PRIMARY KEY REFERENCES companies,
  cabin text NOT NULL,
  margin_percent integer NOT NULL CHECK (margin_percent >= 0)
);

CREATE TABLE source_switches (
  company_id uuid NOT NULL REFERENCES companies,
  source_id text NOT NULL,
  enabled boolean NOT NULL,
  PRIMARY KEY (company_id, source_id)
);

CREATE TABLE sheet_fares (
  company_id uuid NOT NULL REFERENCES companies,
  position integer NOT NULL,
  "from" text NOT NULL,
  "to" text NOT NULL,
  flight_no text NOT NULL,
  operated_by text,
  depart_time text NOT NULL,
  arrive_time text,
  arrive_days integer,
  stops integer,
  valid_from date,
  valid_to date,
  weekdays text NOT NULL,
  platform text NOT NULL,
  price bigint NOT NULL CHECK (price > 0),
  currency text NOT NULL,
  cabin text NOT NULL,
  baggage text,
  refund text,
  PRIMARY KEY (company_id, position)
);
CREATE INDEX ON sheet_fares (company_id, "from", "to");

CREATE TABLE trip_figures (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  approved boolean NOT NULL,
  starts_on date NOT NULL,
  applicant_id uuid NOT NULL,
  charge_to_id uuid NOT NULL,
  department_id uuid,
  project_id uuid,
  estimate bigint NOT NULL,
  spent bigint NOT NULL,
  fares bigint NOT NULL,
  lowest_fares bigint NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, id) REFERENCES travel_requests ON DELETE CASCADE
);
CREATE INDEX ON trip_figures (company_id, starts_on, id);
`;
