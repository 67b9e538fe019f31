import { ADMINS, MAX_OPEN_INVITATIONS, type Language } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DepartmentsService } from '../departments/departments.service';
import type { Terms } from '../invitations/invitation.entity';
import { InvitationsService } from '../invitations/invitations.service';
import { Directories } from '../members/directories';
import type { MemberChanges } from '../members/members.service';
import type { Caller } from '../platform/http/caller';
import { refuse } from '../platform/refused';
import { Imports, nameIn } from '../platform/tables';
import { GradesService } from '../standards/grades.service';
import { STAFF_COLUMNS, type StaffRow } from './staff-columns';
import { cellsOf, StaffList } from './staff-list';
import { Units } from './units';
import { Staffing } from './staffing';

function examples(language: Language): StaffRow['values'][] {
  const word = (english: string, chinese: string) => nameIn(language, [english, chinese]);
  const leader = word('Alex Doe', '张三');
  return [
    {
      name: leader,
      email: 'first@example.com',
      department: word('Sales', '销售部'),
      grade: word('Senior', '高级'),
      roles: ['leader'],
    },
    {
      name: word('Sam Roe', '李四'),
      email: 'second@example.com',
      department: word('Sales / North', '销售部 / 华北'),
      leader,
      roles: ['employee'],
    },
  ];
}

/** A staff list invites those who are new, changes those who are members, and creates the departments and grades it names. */
@Injectable()
export class StaffImport implements OnModuleInit {
  constructor(
    private readonly imports: Imports,
    private readonly directories: Directories,
    private readonly departments: DepartmentsService,
    private readonly grades: GradesService,
    private readonly invitations: InvitationsService,
    private readonly staffing: Staffing,
  ) {}

  onModuleInit() {
    this.imports.register({
      kind: 'staff',
      roles: ADMINS,
      columns: STAFF_COLUMNS,
      examples: (_, language) => examples(language),
      lock: (caller) => this.directories.renew(caller),
      plan: async (caller, rows) => {
        const list = await this.load(caller);
        if (rows.filter(({ values }) => !list.people.has(values.email)).length > MAX_OPEN_INVITATIONS)
          refuse('too_many_invitations', { params: { limit: MAX_OPEN_INVITATIONS } });
        return { rows: list.plan(rows, caller.userId), apply: () => this.apply(caller, list) };
      },
      current: async (caller) => [...(await this.load(caller)).people.values()].map(cellsOf),
    });
  }

  private async load(caller: Caller) {
    const invitations = await this.invitations.stored(caller.companyId);
    return new StaffList({
      directory: caller.directory,
      departments: new Units(await this.departments.list(caller)),
      grades: new Units(await this.grades.list(caller)),
      invitations: invitations.filter((invitation) => invitation.usedById || this.invitations.isOpen(invitation)),
    });
  }

  private async apply(caller: Caller, { company: { departments, grades, invitations }, changed }: StaffList) {
    for (const unit of departments.toCreate)
      unit.id = await this.departments.create(caller, { name: unit.name, parentId: unit.parent?.id ?? null });
    for (const unit of grades.toCreate) unit.id = await this.grades.save(caller, null, { name: unit.name });

    const memberIdOf = (email = '') => {
      const member = caller.directory.withEmail(email);
      return member?.status === 'active' ? member.userId : null;
    };
    const changes = new Map<string, MemberChanges>();
    const wasInvited = new Set(invitations.map(({ email }) => email));
    const invited: Terms[] = [];
    for (const { department, grade, ...person } of changed) {
      const [userId, leaderUserId] = [memberIdOf(person.email), memberIdOf(person.leaderEmail)];
      const leaderEmail = (!leaderUserId && person.leaderEmail) || null;
      const settings = { roles: person.roles, gradeId: grade?.id ?? null };
      if (userId)
        changes.set(userId, { ...settings, departmentId: department?.id, ...(leaderUserId && { leaderUserId }) });
      if (!userId || leaderEmail || wasInvited.has(person.email))
        invited.push({ ...person, ...settings, departmentId: department?.id ?? null, leaderUserId, leaderEmail });
    }
    await this.staffing.change(caller, changes);
    await this.invitations.issue(caller, invited);
  }
}
