import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { pageOfAll } from '../platform/http/paging';
import { DirectPaymentLists } from './direct-payment-lists';
import { DirectPaymentsService } from './direct-payments.service';

@Controller()
export class DirectPaymentsController {
  constructor(
    private readonly payments: DirectPaymentsService,
    private readonly lists: DirectPaymentLists,
  ) {}

  @Serves('listDirectPayments')
  list(@Input() { caller, query }: Call<'listDirectPayments'>): Reply<'listDirectPayments'> {
    return this.lists.page(caller, query);
  }

  @Serves('listVendors')
  async vendors(@Input() { caller, query }: Call<'listVendors'>): Reply<'listVendors'> {
    return pageOfAll(await this.lists.vendors(caller), query);
  }

  @Serves('getDirectPayment')
  view(@Input() { caller, params }: Call<'getDirectPayment'>): Reply<'getDirectPayment'> {
    return this.lists.view(caller, params.id);
  }

  @Serves('recordDirectPayment')
  async record(@Input() { caller, body, change }: Call<'recordDirectPayment'>): Reply<'recordDirectPayment'> {
    return this.lists.view(caller, await change(() => this.payments.record(caller, body)));
  }

  @Serves('updateDirectPayment')
  async update(@Input() { caller, params, body, change }: Call<'updateDirectPayment'>): Reply<'updateDirectPayment'> {
    return this.lists.view(caller, await change(() => this.payments.update(caller, params.id, body)));
  }

  @Serves('reverseDirectPayment')
  async reverse(
    @Input() { caller, params, body, change }: Call<'reverseDirectPayment'>,
  ): Reply<'reverseDirectPayment'> {
    return this.lists.view(caller, await change(() => this.payments.reverse(caller, params.id, body.comment)));
  }
}
