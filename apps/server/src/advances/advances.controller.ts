import { randomUUID } from 'node:crypto';
import { Controller } from '@nestjs/common';
import { DocumentsService } from '../documents/documents.service';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { AdvancesService } from './advances.service';
import { Balances } from './balances';

@Controller()
export class AdvancesController {
  constructor(
    private readonly documents: DocumentsService,
    private readonly advances: AdvancesService,
    private readonly balances: Balances,
  ) {}

  @Serves('listAdvances')
  list(@Input() { caller, query }: Call<'listAdvances'>): Reply<'listAdvances'> {
    return this.balances.list(caller, query);
  }

  @Serves('saveAdvance')
  async save(@Input() { caller, body, change }: Call<'saveAdvance'>): Reply<'saveAdvance'> {
    const id = await change(() => this.advances.save(caller, { id: body.id ?? randomUUID(), mayCreate: true }, body));
    return this.advances.view(caller, await this.documents.read(caller, id));
  }

  @Serves('updateAdvance')
  async update(@Input() { caller, params: { id }, body, change }: Call<'updateAdvance'>): Reply<'updateAdvance'> {
    await change(() => this.advances.save(caller, { id, mayCreate: false }, body));
    return this.advances.view(caller, await this.documents.read(caller, id));
  }
}
