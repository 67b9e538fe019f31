export const cashier = `
CREATE TABLE settlements (
  company_id uuid NOT NULL,
  entry_id uuid NOT NULL,
  advance_id uuid NOT NULL,
  kind text NOT NULL,
  amount bigint NOT NULL CHECK (amount >= 0),
  due_change bigint NOT NULL,
  method text,
  reference text NOT NULL,
  reversed boolean NOT NULL,
  PRIMARY KEY (company_id, entry_id, advance_id),
  FOREIGN KEY (company_id, entry_id) REFERENCES journal_entries,
  FOREIGN KEY (company_id, advance_id) REFERENCES documents
);
CREATE INDEX ON settlements (company_id, advance_id);

CREATE TABLE pay_runs (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  number integer NOT NULL,
  status text NOT NULL,
  pay_on date NOT NULL,
  paying_account_id uuid,
  items jsonb NOT NULL,
  refused_ids uuid[] NOT NULL,
  count integer NOT NULL,
  total bigint NOT NULL,
  created_by_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, number),
  FOREIGN KEY (company_id, paying_account_id) REFERENCES paying_accounts,
  FOREIGN KEY (company_id, created_by_id) REFERENCES members
);

CREATE TABLE direct_payments (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  vendor text NOT NULL,
  vendor_key text NOT NULL,
  amount bigint NOT NULL CHECK (amount > 0),
  tax_amount bigint,
  type_id uuid NOT NULL,
  dept_id uuid NOT NULL,
  project_id uuid,
  travel_request_id uuid,
  paid_at date NOT NULL,
  method text NOT NULL,
  paying_account_id uuid,
  invoice_no text,
  invoice_key text,
  note text NOT NULL,
  receipts jsonb NOT NULL,
  recorded_by_id uuid NOT NULL,
  entry_id uuid NOT NULL,
  reversed boolean NOT NULL,
  CONSTRAINT direct_payments_id PRIMARY KEY (company_id, id),
  UNIQUE (company_id, entry_id),
  FOREIGN KEY (company_id, type_id) REFERENCES expense_types,
  FOREIGN KEY (company_id, dept_id) REFERENCES departments,
  FOREIGN KEY (company_id, project_id) REFERENCES projects,
  FOREIGN KEY (company_id, travel_request_id) REFERENCES documents,
  FOREIGN KEY (company_id, paying_account_id) REFERENCES paying_accounts,
  FOREIGN KEY (company_id, recorded_by_id) REFERENCES members,
  FOREIGN KEY (company_id, entry_id) REFERENCES journal_entries
);
CREATE INDEX ON direct_payments (company_id, paid_at, id);
CREATE INDEX ON direct_payments (company_id, vendor_key, paid_at);
CREATE INDEX ON direct_payments (company_id, travel_request_id) WHERE travel_request_id IS NOT NULL;
CREATE UNIQUE INDEX direct_payments_invoice ON direct_payments (company_id, invoice_key) WHERE invoice_key IS NOT NULL;
CREATE INDEX ON direct_payments USING gin (receipts jsonb_path_ops) WHERE receipts <> '[]';

-- Whether another expense or a vendor payment has the same merchant, date and amount, or the same file.
CREATE FUNCTION possible_duplicate(line expense_lines) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
DECLARE
  receipt jsonb;
BEGIN
  IF line.merchant <> '' AND line.amount <> 0 THEN
    PERFORM FROM expense_lines twin
    WHERE twin.company_id = line.company_id AND twin.date = line.date AND twin.amount = line.amount
      AND twin.merchant <> '' AND lower(twin.merchant) = lower(line.merchant) AND twin.currency = line.currency
      AND twin.id <> line.id LIMIT 1;
    IF FOUND THEN RETURN true; END IF;
    PERFORM FROM direct_payments payment
    WHERE payment.company_id = line.company_id AND payment.paid_at = line.date AND payment.amount = line.home_amount
      AND lower(payment.vendor) = lower(line.merchant) AND NOT payment.reversed LIMIT 1;
    IF FOUND THEN RETURN true; END IF;
  END IF;
  FOR receipt_index IN 0 .. jsonb_array_length(line.receipts) - 1 LOOP
    receipt := jsonb_build_array(jsonb_build_object('fingerprint', line.receipts -> receipt_index -> 'fingerprint'));
    PERFORM FROM expense_lines twin
    WHERE twin.company_id = line.company_id AND twin.receipts <> '[]' AND twin.receipts @> receipt AND twin.id <> line.id;
    IF FOUND THEN RETURN true; END IF;
    PERFORM FROM direct_payments payment
    WHERE payment.company_id = line.company_id AND payment.receipts <> '[]' AND payment.receipts @> receipt
      AND NOT payment.reversed;
    IF FOUND THEN RETURN true; END IF;
  END LOOP;
  RETURN false;
END $$;

-- Extends the unique index of invoice numbers over both tables that hold them.
CREATE FUNCTION hold_invoice_once() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(hashtext(NEW.company_id || NEW.invoice_key));
  IF EXISTS (
    SELECT FROM direct_payments JOIN expense_lines USING (company_id, invoice_key)
    WHERE company_id = NEW.company_id AND invoice_key = NEW.invoice_key
  ) THEN
    RAISE unique_violation USING CONSTRAINT = TG_TABLE_NAME || '_invoice';
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER invoice_once AFTER INSERT OR UPDATE OF invoice_key ON expense_lines
  FOR EACH ROW WHEN (NEW.invoice_key IS NOT NULL) EXECUTE FUNCTION hold_invoice_once();
CREATE TRIGGER invoice_once AFTER INSERT OR UPDATE OF invoice_key ON direct_payments
  FOR EACH ROW WHEN (NEW.invoice_key IS NOT NULL) EXECUTE FUNCTION hold_invoice_once();
`;
