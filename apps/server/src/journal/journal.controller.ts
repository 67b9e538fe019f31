import { LAYOUT_FORMATS } from '@defray/core';
import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { tableFile } from '../platform/tables';
import { AccrualsService } from './accruals.service';
import { BatchesService } from './batches.service';
import { JournalService } from './journal.service';

@Controller()
export class JournalController {
  constructor(
    private readonly journal: JournalService,
    private readonly batches: BatchesService,
    private readonly accruals: AccrualsService,
  ) {}

  @Serves('listJournalEntries')
  entries(@Input() { caller, query }: Call<'listJournalEntries'>): Reply<'listJournalEntries'> {
    return this.journal.entries(caller, query);
  }

  @Serves('getJournalTotals')
  totals(@Input() { caller, query }: Call<'getJournalTotals'>): Reply<'getJournalTotals'> {
    return this.journal.totals(caller, query);
  }

  @Serves('listJournalBatches')
  listBatches(@Input() { caller, query }: Call<'listJournalBatches'>): Reply<'listJournalBatches'> {
    return this.batches.list(caller, query);
  }

  @Serves('createJournalBatch')
  async createBatch(@Input() { caller, body, change }: Call<'createJournalBatch'>): Reply<'createJournalBatch'> {
    return this.batches.view(caller, await change(() => this.batches.create(caller, body)));
  }

  @Serves('downloadJournalBatch')
  downloadBatch(@Input() { caller, params }: Call<'downloadJournalBatch'>): Reply<'downloadJournalBatch'> {
    return this.batches.file(caller, params.id);
  }

  @Serves('getClosing')
  async closing(@Input() { caller }: Call<'getClosing'>): Reply<'getClosing'> {
    return { closedThrough: caller.company.closedThrough };
  }

  @Serves('closeBooks')
  async close(@Input() { caller, body, change }: Call<'closeBooks'>): Reply<'closeBooks'> {
    await change(() => this.journal.close(caller, body.closedThrough));
    return body;
  }

  @Serves('getAccrual')
  accrual(@Input() { caller, query }: Call<'getAccrual'>): Reply<'getAccrual'> {
    return this.accruals.at(caller, query.asOf);
  }

  @Serves('downloadAccrual')
  async downloadAccrual(@Input() { caller, query }: Call<'downloadAccrual'>): Reply<'downloadAccrual'> {
    return tableFile(await this.accruals.table(caller, query), LAYOUT_FORMATS[query.layout]);
  }
}
