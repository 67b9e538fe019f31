import { randomUUID } from 'node:crypto';
import { Controller } from '@nestjs/common';
import { DocumentsService } from '../documents/documents.service';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { TravelRequestsService } from './travel-requests.service';
import { TripLegs } from './trip-legs';
import { TripLinks } from './trip-links';

type SaveCall = Pick<Call<'updateTravelRequest'>, 'caller' | 'body' | 'change'>;

@Controller()
export class TravelRequestsController {
  constructor(
    private readonly documents: DocumentsService,
    private readonly trips: TravelRequestsService,
    private readonly legs: TripLegs,
    private readonly links: TripLinks,
  ) {}

  @Serves('listTravelRequests')
  list(@Input() { caller, query }: Call<'listTravelRequests'>): Reply<'listTravelRequests'> {
    return this.links.linkable(caller, query.applicantId ?? caller.userId, query);
  }

  @Serves('saveTravelRequest')
  create(@Input() call: Call<'saveTravelRequest'>): Reply<'saveTravelRequest'> {
    return this.save(call, call.body.id ?? randomUUID(), { mayCreate: true });
  }

  @Serves('updateTravelRequest')
  update(@Input() call: Call<'updateTravelRequest'>): Reply<'updateTravelRequest'> {
    return this.save(call, call.params.id, { mayCreate: false });
  }

  private async save({ caller, body, change }: SaveCall, id: string, { mayCreate }: { mayCreate: boolean }) {
    const stored = await this.trips.stored({ companyId: caller.companyId, id });
    const legs = await this.legs.after(caller, body, stored.legs);
    const savedId = await change(() => this.trips.save(caller, { id, mayCreate }, body, legs));
    return this.trips.view(caller, await this.documents.read(caller, savedId));
  }
}
