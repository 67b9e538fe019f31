import sql from 'sql-template-tag';

export const isCurrencyFixed = (companyId: string) => sql`(
  EXISTS (SELECT FROM documents WHERE company_id = ${companyId} AND round > 0)
  OR EXISTS (SELECT FROM journal_entries WHERE company_id = ${companyId}))`;
