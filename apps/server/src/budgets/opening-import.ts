import { BOOKKEEPERS, refusalOfAmount, toDecimal, toMinor, type Bearer, type Minor, type Refusal } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { groupBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import { DepartmentsService } from '../departments/departments.service';
import { Directories } from '../members/directories';
import { Database } from '../platform/database/database';
import { rowsOf } from '../platform/database/rows-of';
import { Events } from '../platform/events/events';
import type { Caller } from '../platform/http/caller';
import { mapInSlices } from '../platform/slices';
import { cell, compareRow, Imports } from '../platform/tables';
import type { Columns, ImportPlan, PlannedRow, TableRow } from '../platform/tables';
import { folded } from '../platform/tables/spellings';
import { ProjectsService } from '../projects/projects.service';

const COLUMNS = {
  department: {
    names: ['Department', '部门', 'Dept', 'Cost centre', 'Cost center', '部门名称'],
    cell: cell.text(1000),
  },
  project: { names: ['Project', '项目', '项目名称'], cell: cell.text(100) },
  year: { names: ['Year', '年度', '年份', '预算年度'], cell: cell.text(20) },
  used: {
    names: ['Already used', '已用金额', 'Used', 'Spent', 'Actual', 'Amount', '已使用', '已用', '金额'],
    cell: cell.decimal(),
    required: 'heading',
  },
} satisfies Columns;

/** 2027, FY2027, 2027年 or 2027.0 */
const YEAR = /^\D*(2[01]\d\d)([.,]0+)?\D*$/;

type Row = TableRow<typeof COLUMNS>;
type Opening = Bearer & { year: number | null; amount: Minor };
type Named = Bearer & { name: string; path: string };

const keyOf = ({ departmentId, projectId, year }: Omit<Opening, 'amount'>) => `${departmentId ?? projectId} ${year}`;

/** Departments of one name are told apart by their path, such as "Sales / North". */
function finderOf(targets: Named[], field: 'department' | 'project') {
  const indexBy = (key: 'path' | 'name') => new Map(Object.entries(groupBy(targets, (one) => folded(one[key]))));
  const [byPath, byName] = [indexBy('path'), indexBy('name')];
  return (value: string): Named | Refusal => {
    const alike = byPath.get(folded(value)) ?? byName.get(folded(value)) ?? [];
    const [found, another] = alike.length > 1 ? alike.filter(({ path }) => path === value) : alike;
    if (found && !another) return found;
    return { code: alike.length > 1 ? 'opening_name_unclear' : 'opening_name_unknown', field, params: { value } };
  };
}

/** For a company that moves in during the year: what each budget had used before. It counts in budgets alone. */
@Injectable()
export class OpeningImport implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly imports: Imports,
    private readonly events: Events,
    private readonly directories: Directories,
    private readonly departments: DepartmentsService,
    private readonly projects: ProjectsService,
  ) {}

  onModuleInit() {
    this.imports.register({
      kind: 'budget-used',
      roles: BOOKKEEPERS,
      columns: COLUMNS,
      examples: ({ today }, language) => [
        { department: language === 'en' ? 'Sales' : '销售部', year: today.slice(0, 4), used: '48200' },
        { project: language === 'en' ? 'New website' : '官网改版', used: '12500' },
      ],
      lock: (caller) => this.directories.renew(caller),
      plan: (caller, rows) => this.plan(caller, rows),
      current: (caller) => this.current(caller),
    });
  }

  /** Every target has a row, so that the export is also the sheet to fill in. */
  private async current(caller: Caller): Promise<Row['values'][]> {
    const { targets, stored } = await this.load(caller);
    const thisYear = Number(caller.today.slice(0, 4));
    return targets.map((target) => {
      const year = target.projectId ? null : thisYear;
      const used = toDecimal(stored.get(keyOf({ ...target, year })) ?? null, caller.company.homeCurrency);
      return year ? { department: target.path, year: String(year), used } : { project: target.path, used };
    });
  }

  private async plan(caller: Caller, rows: Row[]): Promise<ImportPlan> {
    const { homeCurrency } = caller.company;
    const { targets, stored } = await this.load(caller);
    const { department = [], project = [] } = groupBy(targets, (one) => (one.projectId ? 'project' : 'department'));
    const [findDepartment, findProject] = [finderOf(department, 'department'), finderOf(project, 'project')];
    const rowsByKey = new Map<string, number>();

    function read({ row, values }: Row): Opening | Refusal {
      if (!values.department === !values.project) return { code: 'opening_one_target', field: 'department' };
      const target = values.project ? findProject(values.project) : findDepartment(values.department ?? '');
      if ('code' in target) return target;
      const year = YEAR.exec(values.year?.normalize('NFKC') ?? caller.today.slice(0, 4))?.[1];
      if (!year) return { code: 'opening_year', field: 'year', params: { value: values.year ?? '' } };
      const used = values.used ?? '0';
      const refusal = refusalOfAmount(used, homeCurrency, 'used');
      if (refusal || Number(used) < 0) return refusal ?? { code: 'amount_negative', field: 'used' };

      const { departmentId, projectId } = target;
      const opening = { departmentId, projectId, year: projectId ? null : Number(year) };
      const earlier = rowsByKey.get(keyOf(opening));
      if (earlier) return { code: 'listed_twice', params: { row: earlier } };
      rowsByKey.set(keyOf(opening), row);
      return { ...opening, amount: toMinor(used, homeCurrency) };
    }

    const changed: Opening[] = [];
    const planned = await mapInSlices(rows, ({ row, values }): PlannedRow => {
      const opening = read({ row, values });
      const shown = { row, label: values.department ?? values.project ?? '' };
      if ('code' in opening) return { ...shown, status: 'error', refusal: opening };
      const before = stored.get(keyOf(opening)) ?? (opening.amount === 0 ? 0 : undefined);
      const used = toDecimal(opening.amount, homeCurrency);
      const held = before === undefined ? undefined : { used: toDecimal(before, homeCurrency) };
      if (before !== opening.amount) changed.push(opening);
      const detail = [opening.year, `${used} ${homeCurrency}`].filter(Boolean).join(' · ');
      return { ...shown, detail, ...compareRow(COLUMNS, held, { used }) };
    });
    return { rows: planned, apply: () => this.store(caller, changed) };
  }

  private async store(caller: Caller, openings: Opening[]) {
    const { companyId } = caller;
    await this.db.rows(sql`
      INSERT INTO budget_openings (company_id, department_id, project_id, year, amount)
      SELECT ${companyId}, department_id, project_id, year, amount FROM ${rowsOf('budget_openings', openings)}
      ON CONFLICT (company_id, coalesce(department_id, project_id), coalesce(year, 0))
      DO UPDATE SET amount = excluded.amount`);
    await this.events.append(caller, {
      subject: 'budget',
      subjectId: companyId,
      type: 'imported',
      after: { openings },
    });
  }

  private async load(caller: Caller) {
    const departments = await this.departments.list(caller);
    const names = new Map(departments.map(({ id, name }) => [id, name]));
    const pathOf = (id: string) =>
      caller.directory
        .departmentChain(id)
        .map((each) => names.get(each))
        .reverse()
        .join(' / ');
    const projects = await this.projects.list(caller);
    const targets: Named[] = [
      ...departments.flatMap(({ id, name, archived }) =>
        archived ? [] : { departmentId: id, projectId: null, name, path: pathOf(id) },
      ),
      ...projects.flatMap(({ id, name, active }) =>
        active ? { departmentId: null, projectId: id, name, path: name } : [],
      ),
    ];
    const openings = await this.db.rows<Opening>(
      sql`SELECT * FROM budget_openings WHERE company_id = ${caller.companyId}`,
    );
    return { targets, stored: new Map(openings.map((opening) => [keyOf(opening), opening.amount])) };
  }
}
