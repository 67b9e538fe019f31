import { joinLinkOf, type Invitation } from '@defray/core';
import { Controller } from '@nestjs/common';
import { Attempts } from '../platform/http/attempts';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { pageOfAll } from '../platform/http/paging';
import { nameIn, tableFile, tableOf } from '../platform/tables';
import { InvitationsService } from './invitations.service';

@Controller()
export class InvitationsController {
  constructor(
    private readonly attempts: Attempts,
    private readonly invitations: InvitationsService,
  ) {}

  @Serves('listInvitations')
  async list(@Input() { caller, query }: Call<'listInvitations'>): Reply<'listInvitations'> {
    return pageOfAll(await this.invitations.list(caller), query);
  }

  @Serves('invite')
  async invite(@Input() { caller, body, change }: Call<'invite'>): Reply<'invite'> {
    await this.attempts.count({ [`invitations by ${caller.userId}`]: 300 });
    await change(() => this.invitations.invite(caller, body));
    const items = (await this.invitations.list(caller)).filter(({ email }) => body.emails.includes(email));
    return { items, nextCursor: null };
  }

  @Serves('exportInvitations')
  async export(@Input() { caller, query }: Call<'exportInvitations'>): Reply<'exportInvitations'> {
    const open = (await this.invitations.list(caller)).filter(({ expired }) => !expired);
    const table = tableOf<Invitation>(
      [
        [nameIn(query.language, ['Name', '姓名']), ({ name }) => name],
        [nameIn(query.language, ['Email', '邮箱']), ({ email }) => email],
        [nameIn(query.language, ['Invite code', '邀请码']), ({ code }) => code],
        [nameIn(query.language, ['Link', '邀请链接']), ({ code }) => joinLinkOf(query.address, code)],
      ],
      open,
    );
    return tableFile(table, 'xlsx');
  }

  @Serves('renewInvitation')
  async renew(@Input() { caller, params, change }: Call<'renewInvitation'>): Reply<'renewInvitation'> {
    await this.attempts.count({ [`renewal of ${params.id} in ${caller.companyId}`]: 5 });
    return this.invitations.view(caller, await change(() => this.invitations.renew(caller, params.id)));
  }

  @Serves('withdrawInvitation')
  async withdraw(@Input() { caller, params, change }: Call<'withdrawInvitation'>): Reply<'withdrawInvitation'> {
    await change(() => this.invitations.withdraw(caller, params.id));
  }
}
