import sql, { type Sql } from 'sql-template-tag';
import { monthlyTotalsOf, TOTALS_KEY } from '../shares/monthly-totals';
import { SPENT_ON_TRIP } from '../travel-requests/trip-shares';
import { MONEY_INVARIANTS } from './money-invariants';

const BEYOND_DRAFT = sql`d.kind = 'claim' AND d.status NOT IN ('draft', 'closed')`;

/** What must hold in every database. Each query gives the `id` of each record that breaks it. */
export const INVARIANTS: Record<string, Sql> = {
  'Every journal entry balances': sql`
    SELECT entry_id AS id FROM postings GROUP BY company_id, entry_id HAVING sum(amount) <> 0`,

  ...MONEY_INVARIANTS,

  'Lines sum to their claim': sql`
    SELECT d.id FROM documents d LEFT JOIN expense_lines l ON l.company_id = d.company_id AND l.claim_id = d.id
    WHERE d.kind = 'claim' AND d.status <> 'closed'
    GROUP BY d.company_id, d.id HAVING coalesce(sum(l.home_amount), 0) <> d.amount`,

  'Shares sum to their line': sql`
    SELECT id FROM (
      SELECT l.company_id, l.id, l.home_amount AS amount
      FROM expense_lines l JOIN documents d ON d.company_id = l.company_id AND d.id = l.claim_id WHERE ${BEYOND_DRAFT}
      UNION ALL SELECT company_id, line_id, -amount FROM cost_shares WHERE source = 'line'
    ) both_sides GROUP BY company_id, id HAVING sum(amount) <> 0`,

  'A trip’s share is what is left of its estimate': sql`
    SELECT s.record_id AS id FROM cost_shares s
      JOIN documents d ON d.company_id = s.company_id AND d.id = s.record_id
      JOIN travel_requests ON travel_requests.company_id = d.company_id AND travel_requests.id = d.id
    WHERE d.finished OR d.status IN ('draft', 'closed') OR s.amount <> d.amount - ${SPENT_ON_TRIP}`,

  'An approved trip’s figures are its estimate and what was spent on it': sql`
    SELECT d.id FROM travel_requests JOIN documents d USING (company_id, id) LEFT JOIN trip_figures f USING (company_id, id)
    WHERE coalesce(f.approved, false) <> (d.status = 'approved')
      OR f.approved AND (f.estimate <> d.amount OR f.spent <> ${SPENT_ON_TRIP})`,

  'A deal in the home currency earns its own amount': sql`
    SELECT d.id FROM deals d JOIN companies c ON c.id = d.company_id AND c.home_currency = d.currency
    WHERE d.home_amount IS DISTINCT FROM d.amount`,

  'Monthly totals equal their shares': sql`
    SELECT concat_ws(' ', ${TOTALS_KEY}) AS id FROM (
      ${monthlyTotalsOf(sql`(SELECT *, -1 AS sign FROM cost_shares)`)}
      UNION ALL SELECT ${TOTALS_KEY}, amount FROM monthly_totals
    ) both_sides GROUP BY ${TOTALS_KEY} HAVING sum(amount) <> 0`,

  'Each day’s paid shares equal the ledger’s costs': sql`
    SELECT concat_ws(' ', company_id, date) AS id FROM (
      SELECT p.company_id, e.date, p.amount
      FROM postings p JOIN journal_entries e ON e.company_id = p.company_id AND e.id = p.entry_id
      WHERE p.department_id IS NOT NULL OR p.project_id IS NOT NULL
      UNION ALL SELECT company_id, paid_on, -amount FROM cost_shares WHERE stage = 'paid'
    ) both_sides GROUP BY company_id, date HAVING sum(amount) <> 0`,

  'A document counts its messages': sql`
    SELECT d.id FROM documents d LEFT JOIN messages m ON m.company_id = d.company_id AND m.document_id = d.id
    GROUP BY d.company_id, d.id HAVING count(m.id) <> coalesce((d.thread ->> 'count')::int, 0)`,

  'A confidential message has no copy for anyone who has read it': sql`
    SELECT m.id FROM confidential_copies c JOIN messages m ON m.company_id = c.company_id AND m.id = c.message_id
    WHERE c.reader_id = ANY(m.read_by) OR NOT c.reader_id = ANY(m.reader_ids)`,

  'No subject has two types': sql`
    SELECT subject_id AS id FROM expense_types GROUP BY company_id, subject_id HAVING count(*) > 1`,

  'No invoice number is held twice': sql`
    SELECT invoice_key AS id FROM (
      SELECT company_id, invoice_key FROM expense_lines UNION ALL SELECT company_id, invoice_key FROM direct_payments
    ) held WHERE invoice_key IS NOT NULL
    GROUP BY company_id, invoice_key HAVING count(*) > 1`,

  'An active member can act on every waiting document': sql`
    SELECT d.id FROM documents d
    WHERE (d.status IN ('submitted', 'in_approval') OR (d.status = 'approved' AND d.kind <> 'travel_request'))
      AND NOT EXISTS (
        SELECT FROM members m WHERE m.company_id = d.company_id AND m.user_id = ANY(d.waiting_on) AND m.status = 'active')`,

  'A document’s policy and a type’s grades are of their own company': sql`
    SELECT d.id FROM documents d WHERE d.policy_version IS NOT NULL
      AND NOT EXISTS (SELECT FROM policies p WHERE p.company_id = d.company_id AND p.version = d.policy_version)
    UNION ALL SELECT t.id FROM expense_types t, jsonb_object_keys(t.grade_limits) AS grade_id
    WHERE NOT EXISTS (SELECT FROM grades g WHERE g.company_id = t.company_id AND g.id = grade_id::uuid)`,

  'Every company has an admin': sql`
    SELECT id FROM companies EXCEPT SELECT company_id FROM members WHERE status = 'active' AND 'admin' = ANY(roles)`,

  'Every receipt is a file of its own company': sql`
    SELECT l.id FROM expense_lines l, jsonb_to_recordset(l.receipts) AS receipt (id uuid)
    WHERE NOT EXISTS (SELECT FROM files f WHERE f.company_id = l.company_id AND f.id = receipt.id)`,
};
