import sql, { empty, raw, type Sql } from 'sql-template-tag';

const HAS_CASE_BEYOND_ASCII = /(?![A-Za-z])\p{Cased}/u;

/** Whether `text` holds `search`, in any letter case. Folding only ASCII, where that is enough, halves a long search. */
export function contains(text: Sql, search: string): Sql {
  const collation = HAS_CASE_BEYOND_ASCII.test(search) ? empty : raw('COLLATE "C"');
  return sql`strpos(lower((${text}) ${collation}), lower(${search}::text ${collation})) > 0`;
}
