import sql, { type Sql } from 'sql-template-tag';
import { monthlyTotalsOf, TOTALS_KEY } from '../shares/monthly-totals';
import { SPENT_ON_TRIP } from '../travel-requests/trip-shares';
import { MONEY_INVARIANTS } from './money-invariants';
import { STRAY_REFERENCES } from './references';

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

  'A claim’s unpaid shares are at its own stage': sql`
    SELECT d.id FROM cost_shares s JOIN documents d ON d.company_id = s.company_id AND d.id = s.record_id
    WHERE s.stage <> 'paid' AND (s.stage = 'approved') <> (d.status = 'approved')`,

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

  'Every grouping has the same total': sql`
    SELECT concat_ws(' ', company_id, basis, stage, source, month) AS id FROM (
      SELECT company_id, basis, stage, source, month, sum(amount) AS total FROM monthly_totals
      GROUP BY company_id, basis, stage, source, month, dimension
    ) groupings GROUP BY company_id, basis, stage, source, month HAVING min(total) <> max(total)`,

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
    SELECT id FROM documents WHERE (waiting_on <> '{}')
      <> (status IN ('submitted', 'in_approval') OR (status = 'approved' AND kind <> 'travel_request'))
    UNION SELECT d.id FROM documents d CROSS JOIN unnest(d.waiting_on) awaited
      LEFT JOIN members m ON m.company_id = d.company_id AND m.user_id = awaited AND m.status = 'active'
    WHERE d.waiting_on <> '{}' AND (m.user_id IS NULL OR NOT CASE d.status
      WHEN 'approved' THEN m.roles && '{cashier,admin}'
      ELSE d.steps @> jsonb_build_array(
        jsonb_build_object('round', d.round, 'decision', 'pending', 'approverIds', ARRAY[awaited])) END)`,

  'Only an admin is ever asked to approve or pay their own document': sql`
    SELECT d.id FROM documents d JOIN members m ON m.company_id = d.company_id AND m.user_id = ANY(d.waiting_on)
    WHERE d.waiting_on <> '{}' AND d.status <> 'submitted' AND NOT 'admin' = ANY(m.roles)
      AND m.user_id IN (d.filed_by_id, d.applicant_id, d.payee_id)`,

  'No document has skipped approval': sql`
    SELECT id FROM documents WHERE status IN ('approved', 'paid', 'repaid') AND (
      steps @> jsonb_build_array(jsonb_build_object('round', round, 'decision', 'pending'))
      OR NOT steps @> jsonb_build_array(jsonb_build_object('round', round, 'decision', 'approved', 'kind', 'approve')))
    EXCEPT SELECT document_id FROM journal_entries WHERE kind = 'opening'`,

  'Every company has an admin': sql`
    SELECT id FROM companies EXCEPT SELECT company_id FROM members WHERE status = 'active' AND 'admin' = ANY(roles)`,

  'Whatever a row names is of its own company': STRAY_REFERENCES,
};
