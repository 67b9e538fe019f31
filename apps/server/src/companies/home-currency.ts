import { minorDigits } from '@defray/core';
import sql, { raw } from 'sql-template-tag';
import type { Database } from '../platform/database/database';
import type { CallerCompany } from '../platform/http/caller';
import { refuse } from '../platform/refused';

const has = (companyId: string, table: string, condition = sql`true`) =>
  sql`EXISTS (SELECT FROM ${raw(table)} WHERE company_id = ${companyId} AND (${condition}))`;

export const isCurrencyFixed = (companyId: string) =>
  sql`(${has(companyId, 'documents', sql`round > 0`)} OR ${has(companyId, 'journal_entries')})`;

/** Nothing is converted. Budgets and limits keep their figures, which they can only if the decimal places stay. */
export async function checkNewCurrency(db: Database, { id, homeCurrency }: CallerCompany, currency: string) {
  const { fixed, drafts, amounts } = await db.row<Record<'fixed' | 'drafts' | 'amounts', boolean>>(sql`SELECT
    ${isCurrencyFixed(id)} AS fixed,
    ${has(id, 'documents')} OR ${has(id, 'expense_lines')} AS drafts,
    ${has(id, 'departments', sql`budget_annual > 0`)} OR ${has(id, 'projects', sql`budget > 0`)}
      OR ${has(id, 'budget_openings', sql`amount > 0`)} OR ${has(id, 'approval_flows', sql`jsonb_path_exists(steps, '$[*].above')`)}
      OR ${has(id, 'expense_types', sql`greatest(per_item_limit, per_day_limit, receipt_above, invoice_no_above) > 0`)}
      OR ${has(id, 'expense_types', sql`grade_limits || person_limits <> '{}'`)} AS amounts`);
  const field = 'homeCurrency';
  if (fixed) refuse('currency_fixed', { field });
  if (drafts) refuse('currency_has_drafts', { field, params: { currency: homeCurrency } });
  if (amounts && minorDigits(currency) !== minorDigits(homeCurrency))
    refuse('currency_has_amounts', { field, params: { currency } });
}
