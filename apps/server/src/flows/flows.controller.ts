import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { FlowsService } from './flows.service';

@Controller()
export class FlowsController {
  constructor(private readonly flows: FlowsService) {}

  @Serves('listFlows')
  async list(@Input() { caller }: Call<'listFlows'>): Reply<'listFlows'> {
    return { items: await this.flows.list(caller), nextCursor: null };
  }

  @Serves('saveFlow')
  async save(@Input() { caller, params: { docType }, body, change }: Call<'saveFlow'>): Reply<'saveFlow'> {
    await change(() => this.flows.save(caller, docType, body));
    return this.flows.of(caller, docType);
  }
}
