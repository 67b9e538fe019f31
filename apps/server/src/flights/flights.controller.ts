import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { pageOfAll } from '../platform/http/paging';
import { FarePolicies } from './fare-policies';
import { FareSources } from './fare-sources';
import { FlightsService } from './flights.service';
import { FareSheet } from './sheet/fare-sheet';

@Controller()
export class FlightsController {
  constructor(
    private readonly flights: FlightsService,
    private readonly policies: FarePolicies,
    private readonly sources: FareSources,
    private readonly sheet: FareSheet,
  ) {}

  @Serves('searchFlights')
  search(@Input() { caller, query }: Call<'searchFlights'>): Reply<'searchFlights'> {
    return this.flights.search(caller, query);
  }

  @Serves('getNeighbouringDays')
  async days(@Input() { caller, query }: Call<'getNeighbouringDays'>): Reply<'getNeighbouringDays'> {
    return { items: await this.flights.neighbouringDays(caller, query) };
  }

  @Serves('getFarePolicy')
  policy(@Input() { caller }: Call<'getFarePolicy'>): Reply<'getFarePolicy'> {
    return this.policies.of(caller);
  }

  @Serves('saveFarePolicy')
  async savePolicy(@Input() { caller, body, change }: Call<'saveFarePolicy'>): Reply<'saveFarePolicy'> {
    await change(() => this.policies.save(caller, body));
    return this.policies.of(caller);
  }

  @Serves('listFareSources')
  async listSources(@Input() { caller, query }: Call<'listFareSources'>): Reply<'listFareSources'> {
    return pageOfAll(await this.sources.list(caller), query);
  }

  @Serves('switchFareSource')
  async switchSource(@Input() { caller, body, change }: Call<'switchFareSource'>): Reply<'switchFareSource'> {
    return this.sources.view(caller, await change(() => this.sources.switch(caller, body.id, body.enabled)));
  }

  @Serves('checkFareSource')
  checkSource(@Input() { caller, body }: Call<'checkFareSource'>): Reply<'checkFareSource'> {
    return this.flights.check(caller, body.id, body);
  }

  @Serves('listSheetFares')
  listSheet(@Input() { caller, query }: Call<'listSheetFares'>): Reply<'listSheetFares'> {
    return this.sheet.list(caller, query);
  }

  @Serves('removeSheetFares')
  async removeFromSheet(@Input() { caller, query, change }: Call<'removeSheetFares'>): Reply<'removeSheetFares'> {
    await change(() => this.sheet.remove(caller, query.platform));
  }
}
