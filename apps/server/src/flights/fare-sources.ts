import type { FareSourceState } from '@defray/core';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { RevisionCache, Revisions } from '../companies/revisions';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import type { Caller } from '../platform/http/caller';
import { refuse } from '../platform/refused';
import { SETTINGS, type Settings } from '../platform/settings';
import { SourceSwitchEntity } from './flights.entity';
import { FareSheet } from './sheet/fare-sheet';
import { endpointSource } from './sources/endpoints';
import type { FareSource } from './sources/fare-source';
import { moduleSources } from './sources/module-sources';
import { SourceAnswers } from './sources/source-answers';

/** Until an admin says so, no search of the company's goes to an endpoint. */
const startsOn = ({ kind }: FareSource) => kind === 'sheet' || kind === 'module';

/** The sources that the server's settings name, and which of them each company has switched on. */
@Injectable()
export class FareSources implements OnModuleInit {
  private known: FareSource[] = [];
  private readonly switches = new RevisionCache((companyId) =>
    this.db.manager.findBy(SourceSwitchEntity, { companyId }),
  );

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly db: Database,
    private readonly events: Events,
    private readonly revisions: Revisions,
    private readonly answers: SourceAnswers,
    private readonly sheet: FareSheet,
  ) {}

  async onModuleInit(): Promise<void> {
    const { DEFRAY_FARE_SOURCES: endpoints, DEFRAY_FARE_MODULE: path } = this.settings;
    // The sheet is last, so that a live source's times win over a timetable that may be months old.
    this.known = [...endpoints.map(endpointSource), ...(path ? await moduleSources(path) : []), this.sheet];
  }

  find(caller: Caller, id: string): FareSource {
    return this.offeredTo(caller).find((source) => source.id === id) ?? refuse('not_found');
  }

  /** An empty fare sheet is no source. */
  async inUse(caller: Caller): Promise<FareSource[]> {
    const [isOn, sheetSize] = await Promise.all([this.switchesOf(caller), this.sheet.sizeOf(caller)]);
    return this.offeredTo(caller).filter((source) => isOn(source) && (source !== this.sheet || sheetSize > 0));
  }

  list(caller: Caller): Promise<FareSourceState[]> {
    return Promise.all(this.offeredTo(caller).map(({ id }) => this.view(caller, id)));
  }

  async view(caller: Caller, id: string): Promise<FareSourceState> {
    const source = this.find(caller, id);
    const isOn = await this.switchesOf(caller);
    const health = this.answers.healthOf(caller.companyId, source);
    return { id, name: source.name, kind: source.kind, enabled: isOn(source), health };
  }

  async switch(caller: Caller, sourceId: string, enabled: boolean): Promise<string> {
    await this.revisions.renew(caller.company);
    const before = await this.view(caller, sourceId);
    const { companyId } = caller;
    await this.db.manager.upsert(SourceSwitchEntity, { companyId, sourceId, enabled }, ['companyId', 'sourceId']);
    await this.events.recordChange(caller, 'fare_source', sourceId, before, { ...before, enabled });
    return sourceId;
  }

  private offeredTo({ companyId }: Caller) {
    return this.known.filter(({ companies }) => companies?.includes(companyId) ?? true);
  }

  private async switchesOf({ company }: Caller) {
    const switches = await this.switches.of(company);
    return (source: FareSource) => switches.find(({ sourceId }) => sourceId === source.id)?.enabled ?? startsOn(source);
  }
}
