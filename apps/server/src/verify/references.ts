import sql, { join, raw, type Sql } from 'sql-template-tag';

/** Each is an expression over a row, and gives the ids that the row names. */
type References = Record<string, Record<string, string[]>>;

const inJson = (column: string, path: string) => `(jsonb_path_query(${column}, '${path}') #>> '{}')::uuid`;
const keysOf = (column: string) => `jsonb_object_keys(${column})::uuid`;
const targets = (type: string) => inJson('allocations', `$[*] ? (@.targetType == "${type}").targetId`);

/** Foreign keys include the company. These are the references that none guards: by the table named, then naming. */
const REFERENCES: References = {
  members: {
    documents: ['unnest(traveller_ids)', inJson('steps', '$[*].approverIds[*]')],
    expense_lines: ['unnest(shared_with_ids)', inJson('custom_values', '$[*] ? (@.kind == "members").value[*]')],
    cost_shares: ['unnest(ARRAY[applicant_id, charge_to_id, payee_id])'],
    expense_types: [keysOf('person_limits')],
    approval_flows: [inJson('steps', '$[*].userId')],
    messages: ['unnest(reader_ids)'],
  },
  departments: {
    documents: [targets('dept'), inJson('default_bearer', '$.departmentId')],
    expense_lines: [targets('dept')],
    expense_types: ['unnest(department_ids)'],
  },
  projects: {
    documents: [targets('project'), inJson('default_bearer', '$.projectId')],
    expense_lines: [targets('project')],
  },
  grades: { expense_types: [keysOf('grade_limits')] },
  expense_types: { cost_shares: ['type_id'] },
  subjects: { cost_shares: ['subject_id'] },
  documents: { documents: [inJson('offsets', '$[*].advanceId')], pay_runs: [inJson('items', '$[*].id')] },
  pay_runs: { documents: ['pay_run_id'] },
  files: {
    expense_lines: [inJson('receipts', '$[*].id')],
    direct_payments: [inJson('receipts', '$[*].id')],
    payments: [inJson('proofs', '$[*].id')],
    travel_requests: ['unnest(screenshot_ids)'],
    messages: [inJson('image', '$.id')],
  },
};

function strays([target, sources]: [string, References[string]]): Sql {
  const named = Object.entries(sources).flatMap(([table, ids]) =>
    ids.map((id) => `SELECT company_id, ${id} AS id FROM ${table}`),
  );
  return raw(`SELECT concat('${target} ', id) AS id FROM (
    ${named.join(' UNION ALL ')} EXCEPT SELECT company_id, ${target === 'members' ? 'user_id' : 'id'} FROM ${target}
  ) strays WHERE id IS NOT NULL`);
}

/** Whatever a row names that its own company does not have. */
export const STRAY_REFERENCES = sql`${join(Object.entries(REFERENCES).map(strays), ' UNION ALL ')}
  UNION ALL SELECT concat('policies ', policy_version) FROM (
    SELECT company_id, policy_version FROM documents EXCEPT SELECT company_id, version FROM policies
  ) strays WHERE policy_version IS NOT NULL`;
