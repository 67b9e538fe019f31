import { Controller, Ip } from '@nestjs/common';
import { CompaniesService } from '../companies/companies.service';
import { MembersService } from '../members/members.service';
import { AttemptLimit } from '../platform/http/attempt-limit';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { AdministrationService } from './administration.service';

@Controller()
export class AdministrationController {
  private readonly guessesByUser = new AttemptLimit(10);
  private readonly guessesByAddress = new AttemptLimit(500);

  constructor(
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
    const companyId = await this.guessesByUser.countFailure(userId, () =>
      this.guessesByAddress.countFailure(address, () =>
        change(() => this.administration.join(userId, body.inviteCode)),
      ),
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
