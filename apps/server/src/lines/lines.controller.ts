import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { LineInvoices } from './line-invoices';
import { LinesService } from './lines.service';

@Controller()
export class LinesController {
  constructor(
    private readonly lines: LinesService,
    private readonly invoices: LineInvoices,
  ) {}

  @Serves('listLines')
  list(@Input() { caller, query }: Call<'listLines'>): Reply<'listLines'> {
    return this.lines.listUnfiled(caller, query);
  }

  @Serves('getHabits')
  habits(@Input() { caller }: Call<'getHabits'>): Reply<'getHabits'> {
    return this.lines.habits(caller);
  }

  @Serves('getLine')
  view(@Input() { caller, params }: Call<'getLine'>): Reply<'getLine'> {
    return this.lines.view(caller, params.id);
  }

  @Serves('saveLine')
  async save(@Input() { caller, params, body, change }: Call<'saveLine'>): Reply<'saveLine'> {
    const saving = change(() => this.lines.save(caller, params.id, body));
    return this.lines.view(caller, await saving.catch((error: unknown) => this.invoices.explain(error, caller, body)));
  }

  @Serves('deleteLine')
  async remove(@Input() { caller, params, query, change }: Call<'deleteLine'>): Reply<'deleteLine'> {
    await change(() => this.lines.remove(caller, params.id, query.version));
  }
}
