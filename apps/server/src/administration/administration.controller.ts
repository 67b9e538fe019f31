import { Controller, Ip } from '@nestjs/common';
import { CompaniesService } from '../companies/companies.service';
import { MembersService } from '../members/members.service';
import { Attempts } from '../platform/http/attempts';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { AdministrationService } from './administration.service';

@Controller()
export class AdministrationController {
  constructor(
    private readonly attempts: Attempts,
    private readonly administration: AdministrationService,
    private readonly companies: CompaniesService,
    private readonly members: MembersService,
  ) {}

  @Serves('createCompany')
  async createCompany(@Input() { caller: { userId }, body, change }: Call<'createCompany'>): Reply<'createCompany'> {
    return this.companies.view(userId, await change(() => this.administration.createCompany(userId, body)));
  }

  @Serves('joinCompany')
  async join(
    @Input() { caller: { userId }, body, change }: Call<'joinCompany'>,
    @Ip() address: string,
  ): Reply<'joinCompany'> {
    const limits = { [`invite code by ${userId}`]: 10, [`invite code from ${address}`]: 500 };
    const companyId = await this.attempts.countFailure(limits, () =>
      change(() => this.administration.join(userId, body.inviteCode)),
    );
    return this.companies.view(userId, companyId);
  }

  @Serves('updateMember')
  async updateMember(@Input() { caller, params, body, change }: Call<'updateMember'>): Reply<'updateMember'> {
    return this.members.view(caller, await change(() => this.administration.changeMember(caller, params.userId, body)));
  }

  @Serves('removeMember')
  async removeMember(@Input() { caller, params, change }: Call<'removeMember'>): Reply<'removeMember'> {
    await change(() => this.administration.changeMember(caller, params.userId, { status: 'left', roles: [] }));
  }
}
