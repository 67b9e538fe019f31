import { chainFrom, nameKeyOf, withEmployee, type Directory, type Refusal, type Role } from '@defray/core';
import { compact } from 'es-toolkit';
import type { InvitationEntity } from '../invitations/invitation.entity';
import { compareRow, type PlannedRow } from '../platform/tables';
import { readEmail, STAFF_COLUMNS, type StaffRow } from './staff-columns';
import type { Unit, Units } from './units';

/** A member, or someone who is invited. */
export interface Person {
  email: string;
  name: string;
  department?: Unit;
  grade?: Unit;
  leaderEmail?: string;
  roles: Role[];
}

export const cellsOf = ({ email, name, department, grade, leaderEmail, roles }: Person): StaffRow['values'] => ({
  ...{ email, name: name || null, roles },
  department: department?.path ?? null,
  leader: leaderEmail ?? null,
  grade: grade?.name ?? null,
});

/** The leader and the extra roles of a new person, as preview changes, so that an admin sees them before importing. */
function listGrants({ leaderEmail, roles }: Person): PlannedRow['changes'] {
  return compact([
    leaderEmail && { column: 'leader', before: null, after: leaderEmail },
    roles.some((role) => role !== 'employee') && { column: 'roles', before: null, after: roles },
  ]);
}

interface Company {
  directory: Directory;
  departments: Units;
  grades: Units;
  /** Those that are open, and those that were used. */
  invitations: readonly InvitationEntity[];
}

/** The company's people by email, and what a file would make of them. An empty cell changes nothing. */
export class StaffList {
  readonly people = new Map<string, Person>();
  readonly changed: Person[] = [];

  constructor(readonly company: Company) {
    const { directory, departments, grades, invitations } = company;
    const members = [...directory.members.values()].filter(({ status }) => status === 'active');
    const awaited = new Map(invitations.map(({ email, leaderEmail }) => [email, leaderEmail]));
    const known = [
      ...invitations.filter(({ usedById }) => !usedById),
      ...members.map((member) => ({ ...member, name: member.displayName })),
    ];
    for (const { email, name, roles, departmentId, gradeId, leaderUserId } of known) {
      const leader = directory.isActive(leaderUserId) ? directory.members.get(leaderUserId ?? '') : undefined;
      const units = { department: departments.of(departmentId), grade: grades.of(gradeId) };
      this.people.set(email, { email, name, roles, ...units, leaderEmail: awaited.get(email) ?? leader?.email });
    }
  }

  plan(rows: readonly StaffRow[], importerId: string): PlannedRow[] {
    const { directory, departments, grades } = this.company;
    const hasLeft = (email: string) => directory.withEmail(email)?.status === 'left' && !this.people.has(email);
    const findLeader = this.leaderFinder(rows.map(({ values }) => values).filter(({ email }) => !hasLeft(email)));
    const rowsByEmail = new Map<string, number>();

    const read = ({ row, values }: StaffRow): Person | Refusal => {
      const { email } = values;
      const earlier = rowsByEmail.get(email);
      if (earlier) return { code: 'listed_twice', field: 'email', params: { row: earlier } };
      rowsByEmail.set(email, row);
      const [member, before] = [directory.withEmail(email), this.people.get(email)];
      if (member && hasLeft(email)) return { code: 'member_left', params: { name: member.displayName } };

      const leaderEmail = values.leader ? findLeader(values.leader) : before?.leaderEmail;
      if (typeof leaderEmail === 'object') return leaderEmail;
      const department = (values.department && departments.at(values.department, 'department')) || before?.department;
      if (department && 'code' in department) return department;
      const roles = values.roles ?? before?.roles ?? [];
      return {
        ...{ email, department, leaderEmail },
        name: (member?.status === 'active' ? member.displayName : (values.name ?? before?.name)) ?? '',
        grade: values.grade ? grades.named(values.grade) : before?.grade,
        // A list from elsewhere seldom knows that whoever imports it is an admin here.
        roles: withEmployee(member?.userId === importerId ? [...roles, 'admin'] : roles),
      };
    };

    const outcomes = rows.map((row) => ({ ...row, outcome: read(row) }));
    const after = new Map(this.people);
    for (const { outcome } of outcomes) if (!('code' in outcome)) after.set(outcome.email, outcome);

    return outcomes.map(({ row, values: { name, email }, outcome }): PlannedRow => {
      const shown = { row, label: name ?? email };
      if ('code' in outcome)
        return { ...shown, status: outcome.code === 'member_left' ? 'skipped' : 'error', refusal: outcome };
      if (chainFrom(outcome.leaderEmail, (each) => after.get(each)?.leaderEmail).includes(email))
        return { ...shown, status: 'error', refusal: { code: 'leader_cycle', field: 'leader' } };
      const before = this.people.get(email);
      const comparison = compareRow(STAFF_COLUMNS, before && cellsOf(before), cellsOf(outcome));
      if (comparison.status !== 'unchanged') this.changed.push(outcome);
      const detail = compact([name && email, outcome.department?.path, outcome.grade?.name]).join(' · ');
      return { ...shown, detail, status: comparison.status, changes: comparison.changes ?? listGrants(outcome) };
    });
  }

  private leaderFinder(listed: readonly StaffRow['values'][]) {
    const emailsByKey = new Map<string, Set<string>>();
    for (const { name, email } of [...this.people.values(), ...listed])
      for (const key of compact([email, name && nameKeyOf(name)]))
        emailsByKey.set(key, (emailsByKey.get(key) ?? new Set<string>()).add(email));

    return (value: string): string | Refusal => {
      const [email, another] = emailsByKey.get(readEmail(value) ?? nameKeyOf(value)) ?? [];
      if (email && !another) return email;
      return { code: another ? 'holder_ambiguous' : 'leader_unknown', field: 'leader', params: { value } };
    };
  }
}
