import { Controller } from '@nestjs/common';
import { MembersService } from '../members/members.service';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { Departures } from './departures';
import { Staffing } from './staffing';

@Controller()
export class StaffingController {
  constructor(
    private readonly members: MembersService,
    private readonly staffing: Staffing,
    private readonly departures: Departures,
  ) {}

  @Serves('updateMember')
  async update(@Input() { caller, params, body, change }: Call<'updateMember'>): Reply<'updateMember'> {
    return this.members.view(caller, await change(() => this.staffing.changeOne(caller, params.userId, body)));
  }

  @Serves('updateMembers')
  async updateSeveral(@Input() { caller, body, change }: Call<'updateMembers'>): Reply<'updateMembers'> {
    await change(() => this.staffing.changeAlike(caller, body));
  }

  @Serves('removeMember')
  async remove(@Input() { caller, params, change }: Call<'removeMember'>): Reply<'removeMember'> {
    await change(() => this.departures.remove(caller, params.userId));
  }

  @Serves('getDeparture')
  departure(@Input() { caller }: Call<'getDeparture'>): Reply<'getDeparture'> {
    return this.departures.of(caller);
  }

  @Serves('leaveCompany')
  async leave(@Input() { caller, change }: Call<'leaveCompany'>): Reply<'leaveCompany'> {
    await change(() => this.departures.leave(caller));
  }
}
