import sql, { type Sql } from 'sql-template-tag';

const OUTSTANDING = sql`SELECT company_id, id, outstanding AS amount FROM documents`;

/** The records whose signed amounts do not cancel out. */
const unbalanced = (sides: Sql) => sql`SELECT id FROM (${sides}) sides GROUP BY company_id, id HAVING sum(amount) <> 0`;

/** What must hold of payments, advances and pay runs. */
export const MONEY_INVARIANTS: Record<string, Sql> = {
  'An advance’s outstanding amount is what was paid less what was settled': unbalanced(sql`${OUTSTANDING}
    UNION ALL SELECT d.company_id, d.id, -p.amount FROM payments p
      JOIN documents d ON d.company_id = p.company_id AND d.id = p.document_id WHERE d.kind = 'advance' AND NOT p.reversed
    UNION ALL SELECT d.company_id, d.id, CASE WHEN e.reverses_id IS NULL THEN -d.amount ELSE d.amount END
      FROM journal_entries e JOIN documents d ON d.company_id = e.company_id AND d.id = e.document_id WHERE e.kind = 'opening'
    UNION ALL SELECT company_id, advance_id, amount FROM settlements WHERE NOT reversed`),

  'An advance’s outstanding amount is its balance in the ledger': unbalanced(sql`${OUTSTANDING}
    UNION ALL SELECT company_id, advance_id, -amount FROM postings WHERE advance_id IS NOT NULL`),

  'An advance is paid exactly while something is outstanding': sql`
    SELECT id FROM documents WHERE outstanding < 0 OR (outstanding > 0) <> (kind = 'advance' AND status = 'paid')`,

  'A claim has one payment that is not reversed exactly if it is paid': sql`
    SELECT d.id FROM documents d
      LEFT JOIN payments p ON p.company_id = d.company_id AND p.document_id = d.id AND NOT p.reversed
    WHERE d.kind = 'claim' GROUP BY d.company_id, d.id HAVING count(p.id) <> (d.status = 'paid')::int`,

  'A paid claim’s total is its payment and its offsets': unbalanced(sql`
    SELECT company_id, id, amount FROM documents WHERE kind = 'claim' AND status = 'paid'
    UNION ALL SELECT e.company_id, e.document_id, -paid.amount FROM journal_entries e JOIN (
      SELECT company_id, entry_id, amount FROM payments WHERE NOT reversed
      UNION ALL SELECT company_id, entry_id, amount FROM settlements WHERE NOT reversed
    ) paid ON paid.company_id = e.company_id AND paid.entry_id = e.id WHERE e.kind = 'payment'`),

  'Paid shares sum to the claims and vendor payments that stand paid': unbalanced(sql`
    SELECT company_id, id, amount FROM documents WHERE kind = 'claim' AND status = 'paid'
    UNION ALL SELECT company_id, id, amount FROM direct_payments WHERE NOT reversed
    UNION ALL SELECT company_id, record_id, -amount FROM cost_shares WHERE stage = 'paid' AND source IN ('line', 'vendor')`),

  'An open pay run holds exactly its own approved documents': unbalanced(sql`
    SELECT company_id, pay_run_id AS id, CASE WHEN status = 'approved' THEN 1 ELSE 2 END AS amount
    FROM documents WHERE pay_run_id IS NOT NULL
    UNION ALL SELECT company_id, id, -count FROM pay_runs WHERE status = 'open'`),

  'What is reserved is what open pay runs will offset': unbalanced(sql`
    SELECT company_id, company_id AS id, reserved AS amount FROM documents
    UNION ALL SELECT company_id, company_id, -item."offset"
    FROM pay_runs, jsonb_to_recordset(items) AS item ("offset" bigint) WHERE status = 'open'`),
};
