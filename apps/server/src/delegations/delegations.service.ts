import { randomUUID } from 'node:crypto';
import type { Delegation } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { omit } from 'es-toolkit';
import { Directories } from '../members/directories';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import type { Call } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';
import { enforce, refuse } from '../platform/refused';
import { DelegationEntity } from './delegation.entity';

@Injectable()
export class DelegationsService {
  constructor(
    private readonly db: Database,
    private readonly events: Events,
    private readonly directories: Directories,
  ) {}

  async list({ companyId, userId, directory, today }: Caller): Promise<Delegation[]> {
    const all = await this.db.manager.find(DelegationEntity, {
      where: { companyId },
      order: { ownerId: 'ASC', delegateId: 'ASC' },
    });
    return all
      .filter(
        ({ ownerId, delegateId, endsOn }) =>
          (endsOn ?? today) >= today && directory.isActive(ownerId) && directory.isActive(delegateId),
      )
      .filter(
        ({ ownerId, delegateId }) => userId === ownerId || userId === delegateId || directory.actsAs(userId, 'admin'),
      )
      .map(({ companyId, ...delegation }) => delegation);
  }

  async view(caller: Caller, id: string): Promise<Delegation> {
    return (await this.list(caller)).find((delegation) => delegation.id === id) ?? refuse('not_found');
  }

  async give(
    caller: Caller,
    { ownerId = caller.userId, delegateId, endsOn }: Call<'giveDelegation'>['body'],
  ): Promise<string> {
    await this.directories.renew(caller);
    const { companyId, userId, directory, today } = caller;
    if (ownerId !== userId && !directory.actsAs(userId, 'admin')) refuse('not_allowed');
    enforce(directory.refusalOfMember(ownerId, 'ownerId') ?? directory.refusalOfMember(delegateId, 'delegateId'));
    if (ownerId === delegateId) refuse('delegation_to_self', { field: 'delegateId' });
    if (endsOn && endsOn < today) refuse('delegation_in_past', { field: 'endsOn' });

    const delegation = { id: randomUUID(), ownerId, delegateId, endsOn, givenById: userId };
    await this.db.manager.delete(DelegationEntity, { companyId, ownerId, delegateId });
    await this.db.manager.insert(DelegationEntity, { ...delegation, companyId });
    await this.events.recordChange(caller, 'delegation', delegation.id, null, delegation);
    return delegation.id;
  }

  /** Ends those that the caller gave or was given, also with a removed member. The caller has renewed the directory. */
  async endAllOf(caller: Caller): Promise<void> {
    const { companyId, userId } = caller;
    const own = await this.db.manager.findBy(DelegationEntity, [
      { companyId, ownerId: userId },
      { companyId, delegateId: userId },
    ]);
    for (const delegation of own)
      if ((delegation.endsOn ?? caller.today) >= caller.today)
        await this.removeDelegation(caller, omit(delegation, ['companyId']));
  }

  async end(caller: Caller, id: string): Promise<string> {
    await this.directories.renew(caller);
    await this.removeDelegation(caller, await this.view(caller, id));
    return id;
  }

  private async removeDelegation(caller: Caller, before: Delegation) {
    await this.db.manager.delete(DelegationEntity, { companyId: caller.companyId, id: before.id });
    await this.events.append(caller, { subject: 'delegation', subjectId: before.id, type: 'removed', before });
  }
}
