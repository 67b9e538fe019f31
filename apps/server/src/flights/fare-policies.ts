import { DEFAULT_FARE_POLICY, type FarePolicy } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { RevisionCache, Revisions } from '../companies/revisions';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import type { Caller } from '../platform/http/caller';
import { FarePolicyEntity } from './flights.entity';

@Injectable()
export class FarePolicies {
  private readonly cache = new RevisionCache(async (companyId): Promise<FarePolicy> => {
    const { cabin, marginPercent } =
      (await this.db.manager.findOneBy(FarePolicyEntity, { companyId })) ?? DEFAULT_FARE_POLICY;
    return { cabin, marginPercent };
  });

  constructor(
    private readonly db: Database,
    private readonly events: Events,
    private readonly revisions: Revisions,
  ) {}

  of({ company }: Caller): Promise<FarePolicy> {
    return this.cache.of(company);
  }

  async save(caller: Caller, policy: FarePolicy): Promise<string> {
    await this.revisions.renew(caller.company);
    const { companyId } = caller;
    const before = await this.of(caller);
    await this.db.manager.upsert(FarePolicyEntity, { companyId, ...policy }, ['companyId']);
    await this.events.recordChange(caller, 'fare_policy', companyId, before, policy);
    return companyId;
  }
}
