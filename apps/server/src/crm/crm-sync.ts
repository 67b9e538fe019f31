import { randomUUID } from 'node:crypto';
import type { CrmResult } from '@defray/core';
import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { isEqual } from 'es-toolkit';
import sql, { empty } from 'sql-template-tag';
import { Revisions } from '../companies/revisions';
import { Directories } from '../members/directories';
import { Clock, HOUR_MS, MINUTE_MS } from '../platform/clock';
import { Database } from '../platform/database/database';
import type { Office } from '../platform/http/caller';
import { BackgroundLoop } from '../platform/jobs/background-loop';
import { Keys } from '../platform/keys';
import { runWithTimeout } from '../platform/run-with-timeout';
import { CrmLinkEntity } from './crm-link.entity';
import { CrmReader } from './crm-reader';
import { earningsIn, type ReadDeal } from './deal';
import { DealStore } from './deal-store';
import { Parties } from './parties';

const SYNC_TIMEOUT_MS = 5 * MINUTE_MS;
const LEASE_MS = 2 * SYNC_TIMEOUT_MS;

type Claimed = CrmLinkEntity & { runId: string };

/** Syncs each link when it is due. It is no job of `Jobs`, where a slow CRM would hold up the others. */
@Injectable()
export class CrmSync implements OnModuleInit, OnModuleDestroy {
  private readonly stopping = new AbortController();
  private readonly underWay = new Set<Promise<void>>();
  private readonly loop = new BackgroundLoop('CRM', async () => {
    while (!this.stopping.signal.aborted && (await this.syncOneDue()));
  });

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly keys: Keys,
    private readonly revisions: Revisions,
    private readonly directories: Directories,
    private readonly reader: CrmReader,
    private readonly deals: DealStore,
    private readonly parties: Parties,
  ) {}

  onModuleInit() {
    this.loop.start(MINUTE_MS);
  }

  async onModuleDestroy() {
    this.stopping.abort();
    await Promise.all([this.loop.stop(), ...this.underWay]);
  }

  runDue(): Promise<void> {
    return this.loop.run();
  }

  /** Says whether a link was due. */
  async syncOneDue(companyId?: string): Promise<boolean> {
    const [link] = await this.db.rows<Claimed>(sql`
      UPDATE crm_links SET run_id = ${randomUUID()}, due_at = ${this.clock.after(LEASE_MS)}
      WHERE company_id = (
        SELECT company_id FROM crm_links
        WHERE due_at <= ${this.clock.now()} ${companyId ? sql`AND company_id = ${companyId}` : empty}
        ORDER BY due_at LIMIT 1 FOR UPDATE SKIP LOCKED
      ) RETURNING *`);
    if (!link) return false;
    const sync = this.sync(link).catch((error: Error) => Logger.error(error.message, error.stack, 'CRM'));
    this.underWay.add(sync);
    await sync;
    return this.underWay.delete(sync);
  }

  private async sync({ companyId, runId, kind, url, sealedKey, everyHours }: Claimed) {
    const key = sealedKey ? this.keys.unseal(sealedKey) : undefined;
    const readCrm = (signal: AbortSignal) => this.reader.read({ kind, url, key }, signal);
    const read = await runWithTimeout(readCrm, SYNC_TIMEOUT_MS, this.stopping.signal);

    const finish = (changes: Partial<CrmLinkEntity>) =>
      this.db.manager.update(CrmLinkEntity, { companyId, runId }, { runId: null, ...changes });
    if (this.stopping.signal.aborted) return void (await finish({ dueAt: this.clock.now() }));

    const office = await this.directories.officeOf(companyId);
    await this.db.transaction(async () => {
      await this.revisions.hold(office.company);
      const [isCurrent] = await this.db.rows(
        sql`SELECT run_id FROM crm_links WHERE company_id = ${companyId} AND run_id = ${runId} FOR UPDATE`,
      );
      if (!isCurrent) return;
      const now = this.clock.now();
      const at = now.toISOString();
      if ('cause' in read) return finish({ result: { ...read, at }, dueAt: this.clock.after(HOUR_MS) });
      const result: CrmResult = { ...(await this.store(office, read)), at };
      return finish({ result, syncedAt: now, dueAt: this.clock.after(everyHours * HOUR_MS) });
    });
  }

  private async store(office: Office, read: ReadDeal[]) {
    const { deals, reading } = earningsIn(read);
    const stored = await this.deals.all(office.companyId, 'link');
    const written = deals.filter((deal) => !isEqual(deal, stored.get(deal.id)));
    const changed = written.filter(({ id }) => stored.has(id)).length;
    for (const { id } of deals) stored.delete(id);
    await this.parties.note(office, 'link', read);
    await this.deals.write(office.company, 'link', written, [...stored.keys()]);
    return { ...reading, added: written.length - changed, changed, removed: stored.size };
  }
}
