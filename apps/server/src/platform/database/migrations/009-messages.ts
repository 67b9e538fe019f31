export const messages = `
CREATE TABLE reminders (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  sent_at timestamptz NOT NULL
);

CREATE TABLE codes (
  purpose text NOT NULL,
  holder text NOT NULL,
  fingerprint text NOT NULL,
  payload text NOT NULL,
  tries_left integer NOT NULL,
  expires_at timestamptz NOT NULL,
  issues integer NOT NULL,
  counted_from timestamptz NOT NULL,
  PRIMARY KEY (purpose, holder)
);

CREATE TABLE deliveries (
  id uuid PRIMARY KEY,
  company_id uuid REFERENCES companies,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  channel text NOT NULL,
  sealed text NOT NULL,
  attempts integer NOT NULL,
  run_at timestamptz,
  last_error text,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON deliveries (channel, run_at);

CREATE TABLE messages (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  document_id uuid NOT NULL,
  position integer NOT NULL,
  sender_id uuid NOT NULL,
  text text,
  image jsonb,
  line jsonb,
  question boolean NOT NULL,
  confidential boolean NOT NULL CHECK (NOT confidential OR (text IS NULL AND image IS NULL)),
  reader_ids uuid[] NOT NULL,
  read_by uuid[] NOT NULL,
  created_at timestamptz NOT NULL,
  CONSTRAINT messages_id PRIMARY KEY (company_id, id),
  UNIQUE (company_id, document_id, position),
  FOREIGN KEY (company_id, document_id) REFERENCES documents ON DELETE CASCADE,
  FOREIGN KEY (company_id, sender_id) REFERENCES members
);
CREATE INDEX ON messages (company_id, (image ->> 'id')) WHERE image IS NOT NULL;

CREATE TABLE confidential_copies (
  company_id uuid NOT NULL,
  message_id uuid NOT NULL,
  reader_id uuid NOT NULL,
  sealed text NOT NULL,
  PRIMARY KEY (company_id, message_id, reader_id),
  FOREIGN KEY (company_id, message_id) REFERENCES messages ON DELETE CASCADE,
  FOREIGN KEY (company_id, reader_id) REFERENCES members
);
`;
