import { Injectable } from '@nestjs/common';
import { PackInstaller } from '../chart/pack-installer';
import { PACKS } from '../chart/starter-packs';
import { CompaniesService } from '../companies/companies.service';
import { DepartmentsService } from '../departments/departments.service';
import { FlowsService } from '../flows/flows.service';
import { MembersService, type MemberChanges } from '../members/members.service';
import type { Call } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';
import { Moves } from '../workflow/moves';

/** Changes to a company and its membership that reach across features. */
@Injectable()
export class AdministrationService {
  constructor(
    private readonly companies: CompaniesService,
    private readonly departments: DepartmentsService,
    private readonly members: MembersService,
    private readonly packs: PackInstaller,
    private readonly flows: FlowsService,
    private readonly moves: Moves,
  ) {}

  async createCompany(userId: string, { starterPack, ...settings }: Call<'createCompany'>['body']): Promise<string> {
    const company = await this.companies.create(userId, settings);
    await this.departments.createDefault(company, PACKS[starterPack].department);
    await this.members.add(company, userId, ['employee', 'admin']);
    await this.packs.install(company, starterPack);
    await this.flows.installDefaults(company.id);
    return company.id;
  }

  async join(userId: string, inviteCode: string): Promise<string> {
    const company = await this.companies.withInviteCode(inviteCode);
    await this.members.add(company, userId, ['employee']);
    return company.id;
  }

  async changeMember(caller: Caller, userId: string, changes: MemberChanges): Promise<string> {
    await this.members.update(caller, userId, changes);
    await this.moves.rerouteAll(caller);
    return userId;
  }
}
