import { z } from 'zod';

/**
 * A backup is a gzipped tar of, in this order: `manifest.json`; `tables/NAME/N.json`, each a list of rows in
 * PostgreSQL's own text form, which keeps every value exact; and `files/HASH`.
 */
export const FORMAT = 1;

export const manifest = z.object({
  format: z.int(),
  /** How many migrations the database had had. */
  schema: z.int(),
  version: z.string(),
  createdAt: z.string(),
  secret: z.string(),
});

export type Manifest = z.output<typeof manifest>;
