import type { NewPolicy, PageQuery, Policy } from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { RevisionCache, Revisions } from '../companies/revisions';
import { Clock } from '../platform/clock';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import type { Reply } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';
import { pageOf, readCursor } from '../platform/http/paging';
import { checkVersion } from '../platform/http/versions';
import { refuse } from '../platform/refused';
import { PolicyEntity } from './policy.entity';

const present = ({ companyId, publishedAt, ...policy }: PolicyEntity): Policy => ({
  ...policy,
  publishedAt: publishedAt.toISOString(),
});

@Injectable()
export class PolicyService {
  private readonly cache = new RevisionCache(async (companyId) => ({
    latest: await this.db.manager.findOne(PolicyEntity, { where: { companyId }, order: { version: 'DESC' } }),
  }));

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly revisions: Revisions,
  ) {}

  async versionInForce({ company }: Caller): Promise<number | null> {
    return (await this.cache.of(company)).latest?.version ?? null;
  }

  async inForce({ company, userId }: Caller): Reply<'getPolicy'> {
    const { latest } = await this.cache.of(company);
    if (!latest) return { policy: null, unread: false };
    const reads = await this.db.rows(sql`
      SELECT version FROM policy_reads
      WHERE company_id = ${company.id} AND user_id = ${userId} AND version >= ${latest.version}`);
    return { policy: present(latest), unread: reads.length === 0 };
  }

  async view({ companyId }: Caller, version: number): Promise<Policy> {
    return present((await this.db.manager.findOneBy(PolicyEntity, { companyId, version })) ?? refuse('not_found'));
  }

  async list({ companyId }: Caller, { limit, cursor }: PageQuery): Reply<'listPolicyVersions'> {
    const last = readCursor(z.int32(), cursor);
    const rows = await this.db.rows<PolicyEntity>(sql`
      SELECT version, summary, published_by_id, published_at FROM policies
      WHERE company_id = ${companyId} ${last ? sql`AND version < ${last}` : empty} ORDER BY version DESC LIMIT ${limit + 1}`);
    return pageOf(rows.map(present), limit, ({ version }) => version);
  }

  async publish(caller: Caller, { body, summary, replaces }: NewPolicy): Promise<string> {
    const { companyId, company, userId } = caller;
    await this.revisions.renew(company);
    const { latest } = await this.cache.of(company);
    checkVersion(replaces, latest?.version ?? 0);
    if (body === latest?.body) refuse('policy_unchanged', { field: 'body' });

    const version = (latest?.version ?? 0) + 1;
    const policy = { companyId, version, summary, body, publishedById: userId, publishedAt: this.clock.now() };
    await this.db.manager.insert(PolicyEntity, policy);
    await this.markRead(caller, version);
    const subjectId = String(version);
    await this.events.append(caller, { subject: 'policy', subjectId, type: 'published', after: { version, summary } });
    return subjectId;
  }

  async markRead({ companyId, userId }: Caller, version: number): Promise<void> {
    const marked = await this.db.rows(sql`
      INSERT INTO policy_reads (company_id, user_id, version)
      SELECT company_id, ${userId}, version FROM policies WHERE company_id = ${companyId} AND version = ${version}
      ON CONFLICT (company_id, user_id) DO UPDATE SET version = greatest(policy_reads.version, excluded.version)
      RETURNING version`);
    if (marked.length === 0) refuse('not_found');
  }
}
