import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { MissingRates } from './missing-rates';
import { RatesService } from './rates.service';

@Controller()
export class RatesController {
  constructor(
    private readonly rates: RatesService,
    private readonly missing: MissingRates,
  ) {}

  @Serves('getRate')
  async find(@Input() { caller, query }: Call<'getRate'>): Reply<'getRate'> {
    const { from, to = caller.company.homeCurrency, date = caller.today } = query;
    return (await this.rates.find(caller.companyId, from, to, date)) ?? { from, to, date: null, rate: null };
  }

  @Serves('getCurrentRates')
  async current(@Input() { caller }: Call<'getCurrentRates'>): Reply<'getCurrentRates'> {
    return { date: caller.today, items: await this.rates.current(caller) };
  }

  @Serves('getMissingRates')
  async listMissing(@Input() { caller }: Call<'getMissingRates'>): Reply<'getMissingRates'> {
    return { items: await this.missing.list(caller) };
  }

  @Serves('listRates')
  list(@Input() { caller, query }: Call<'listRates'>): Reply<'listRates'> {
    return this.rates.list(caller, query);
  }

  @Serves('saveRate')
  async save(@Input() { caller, body, change }: Call<'saveRate'>): Reply<'saveRate'> {
    const { from, to = caller.company.homeCurrency, date = caller.today, rate } = body;
    await change(() => this.rates.save(caller, { from, to, date, rate }));
    return this.rates.view(caller, { from, to, date });
  }

  @Serves('removeRate')
  async remove(@Input() { caller, query, change }: Call<'removeRate'>): Reply<'removeRate'> {
    await change(() => this.rates.remove(caller, query));
  }
}
