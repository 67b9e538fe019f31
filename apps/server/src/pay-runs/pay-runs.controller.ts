import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { BankFiles } from './bank-files';
import { PayRunViews } from './pay-run-views';
import { PayRunsService } from './pay-runs.service';

@Controller()
export class PayRunsController {
  constructor(
    private readonly runs: PayRunsService,
    private readonly views: PayRunViews,
    private readonly files: BankFiles,
  ) {}

  @Serves('listPayRuns')
  list(@Input() { caller, query }: Call<'listPayRuns'>): Reply<'listPayRuns'> {
    return this.views.list(caller, query);
  }

  @Serves('getPayRun')
  view(@Input() { caller, params }: Call<'getPayRun'>): Reply<'getPayRun'> {
    return this.views.view(caller, params.id);
  }

  @Serves('createPayRun')
  async create(@Input() { caller, body, change }: Call<'createPayRun'>): Reply<'createPayRun'> {
    return this.views.view(caller, await change(() => this.runs.create(caller, body)));
  }

  @Serves('downloadBankFile')
  download(@Input() { caller, params, query }: Call<'downloadBankFile'>): Reply<'downloadBankFile'> {
    return this.files.of(caller, params.id, query);
  }

  @Serves('markPayRunPaid')
  async markPaid(@Input() { caller, params, body, change }: Call<'markPayRunPaid'>): Reply<'markPayRunPaid'> {
    return this.views.view(caller, await change(() => this.runs.markPaid(caller, params.id, body)));
  }

  @Serves('cancelPayRun')
  async cancel(@Input() { caller, params, change }: Call<'cancelPayRun'>): Reply<'cancelPayRun'> {
    return this.views.view(caller, await change(() => this.runs.cancel(caller, params.id)));
  }
}
