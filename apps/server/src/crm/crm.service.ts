import { setTimeout } from 'node:timers/promises';
import type { Crm, CrmConnection } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { pick } from 'es-toolkit';
import sql, { raw } from 'sql-template-tag';
import { Directories } from '../members/directories';
import { Clock } from '../platform/clock';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import type { Caller } from '../platform/http/caller';
import { Keys } from '../platform/keys';
import { enforce, refuse } from '../platform/refused';
import { CrmLinkEntity } from './crm-link.entity';
import { CrmReader } from './crm-reader';
import { CrmSync } from './crm-sync';
import { countedSource, earningsIn, type DealSource } from './deal';
import { DealStore } from './deal-store';

// The app gives up on any call after 15 s.
const TEST_DEADLINE_MS = 12_000;
const SYNC_WAIT_MS = 3000;

const shown = (link: Pick<CrmLinkEntity, 'kind' | 'url' | 'everyHours' | 'sealedKey'>) => ({
  ...pick(link, ['kind', 'url', 'everyHours']),
  hasKey: link.sealedKey !== null,
});

@Injectable()
export class CrmService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly keys: Keys,
    private readonly events: Events,
    private readonly directories: Directories,
    private readonly reader: CrmReader,
    private readonly sync: CrmSync,
    private readonly deals: DealStore,
  ) {}

  async view({ companyId }: Caller): Promise<Crm> {
    const link = await this.linkOf(companyId);
    const counted = sql`WHERE company_id = ${companyId} AND source = ${countedSource(companyId)}`;
    const [unconverted, counts] = await Promise.all([
      this.deals.unconvertedAmong(sql`deals ${counted}`),
      this.db.row<Pick<Crm, 'deals' | 'accounts' | 'owners'>>(sql`
        SELECT (SELECT count(*) FROM deals ${counted}) AS deals,
          (SELECT json_build_object('all', count(*), 'matched', count(user_id)) FROM crm_owners ${counted}) AS owners,
          (SELECT json_build_object('all', count(*), 'matched', count(*) FILTER (
            WHERE id IN (SELECT crm_account_id FROM projects WHERE company_id = ${companyId})
          )) FROM crm_accounts ${counted}) AS accounts`),
    ]);
    return {
      ...counts,
      unconverted,
      canLink: this.reader.allowsAny,
      link: link && {
        ...shown(link),
        syncing: link.runId !== null,
        syncedAt: link.syncedAt?.toISOString() ?? null,
        result: link.result,
      },
    };
  }

  async test({ companyId }: Caller, asked: CrmConnection) {
    const connection = this.checked(asked, await this.linkOf(companyId));
    const read = await this.reader.read(connection, AbortSignal.timeout(TEST_DEADLINE_MS), { firstPage: true });
    return 'cause' in read ? read : earningsIn(read).reading;
  }

  async save(caller: Caller, { everyHours, ...asked }: CrmConnection & { everyHours: number }): Promise<string> {
    const { companyId } = caller;
    await this.directories.renew(caller);
    const before = await this.linkOf(companyId);
    const { key, ...address } = this.checked(asked, before);
    const link = { ...address, companyId, everyHours, sealedKey: key ? this.keys.seal(key) : null };
    await this.db.manager.upsert(CrmLinkEntity, { ...link, dueAt: this.clock.now(), runId: null, result: null }, [
      'companyId',
    ]);
    await this.events.recordChange(caller, 'crm', companyId, before && shown(before), shown(link));
    return companyId;
  }

  async remove(caller: Caller): Promise<string> {
    const { companyId } = caller;
    await this.directories.renew(caller);
    const before = shown((await this.linkOf(companyId)) ?? refuse('not_found'));
    await this.db.manager.delete(CrmLinkEntity, { companyId });
    return this.forget(caller, 'link', before);
  }

  async removeImported(caller: Caller): Promise<string> {
    await this.directories.renew(caller);
    return this.forget(caller, 'file');
  }

  /** A sync that is under way is left to finish. */
  async syncNow(caller: Caller): Promise<Crm> {
    const { companyId } = caller;
    await this.db.rows(
      sql`UPDATE crm_links SET due_at = ${this.clock.now()} WHERE company_id = ${companyId} AND run_id IS NULL`,
    );
    await Promise.race([this.sync.syncOneDue(companyId), setTimeout(SYNC_WAIT_MS, false, { ref: false })]);
    const crm = await this.view(caller);
    return crm.link ? crm : refuse('not_found');
  }

  private async forget(caller: Caller, source: DealSource, before?: object) {
    const { companyId } = caller;
    for (const table of ['deals', 'crm_accounts', 'crm_owners'])
      await this.db.rows(sql`DELETE FROM ${raw(table)} WHERE company_id = ${companyId} AND source = ${source}`);
    await this.events.append(caller, { subject: 'crm', subjectId: companyId, type: 'removed', before });
    return companyId;
  }

  private linkOf(companyId: string) {
    return this.db.manager.findOneBy(CrmLinkEntity, { companyId });
  }

  /** A stored key goes only to the address that it was given for. */
  private checked(asked: CrmConnection, stored: CrmLinkEntity | null): CrmConnection {
    const sealedKey = stored?.url === asked.url ? stored.sealedKey : null;
    const connection = { ...asked, key: asked.key ?? (sealedKey ? this.keys.unseal(sealedKey) : undefined) };
    enforce(this.reader.refusalOf(connection));
    return connection;
  }
}
