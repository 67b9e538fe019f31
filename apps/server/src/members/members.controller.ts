import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { pageOfAll } from '../platform/http/paging';

@Controller()
export class MembersController {
  @Serves('listMembers')
  async list(@Input() { caller, query }: Call<'listMembers'>): Reply<'listMembers'> {
    return pageOfAll([...caller.directory.members.values()], query);
  }
}
