import { fareFlags, faresTotal, MAX_MINOR, mayRead, refusalOfTrip, screenshotsOf, toDecimal } from '@defray/core';
import type { Leg, Minor, TravelRequest, TripChanges } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { compact, pick } from 'es-toolkit';
import sql from 'sql-template-tag';
import { BudgetChecks } from '../budgets/budget-checks';
import { readHomeAmount } from '../companies/home-amount';
import { DocumentViews } from '../documents/document-views';
import type { DocumentEntity } from '../documents/document.entity';
import { DocumentsService } from '../documents/documents.service';
import { DraftsService, type DraftTarget } from '../documents/drafts.service';
import type { KindHandler, Submitted } from '../documents/kind-handler';
import { presentRow } from '../documents/present-row';
import { FilesService } from '../files/files.service';
import { Database } from '../platform/database/database';
import type { Caller } from '../platform/http/caller';
import { enforce, refuse } from '../platform/refused';
import { ProjectsService } from '../projects/projects.service';
import { TravelRequestEntity } from './travel-request.entity';
import { chargesOf, citiesOf, departmentOf, planOf, travellersAfter } from './trip-facts';
import { SPENT_ON_TRIP, TripShares } from './trip-shares';

const BLANK = {
  cities: [],
  legs: [],
  otherCosts: 0,
  deptId: null,
  deptByHand: false,
  projectId: null,
  screenshotIds: [],
};

@Injectable()
export class TravelRequestsService implements KindHandler, OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly files: FilesService,
    private readonly projects: ProjectsService,
    private readonly documents: DocumentsService,
    private readonly drafts: DraftsService,
    private readonly views: DocumentViews,
    private readonly budgets: BudgetChecks,
    private readonly shares: TripShares,
  ) {}

  onModuleInit() {
    this.files.addHolder(async (caller, fileId) => {
      const trips = await this.db.rows<DocumentEntity>(sql`
        SELECT d.* FROM documents d JOIN travel_requests USING (company_id, id)
        WHERE company_id = ${caller.companyId} AND screenshot_ids <> '{}' AND screenshot_ids @> ${[fileId]}`);
      return trips.some((trip) => mayRead(caller, trip));
    });
  }

  async stored({ companyId, id }: Pick<DocumentEntity, 'companyId' | 'id'>) {
    const [trip] = await this.db.rows<TravelRequestEntity & { spent: Minor }>(
      sql`SELECT *, ${SPENT_ON_TRIP} AS spent FROM travel_requests WHERE company_id = ${companyId} AND id = ${id}`,
    );
    return trip ?? { ...BLANK, companyId, id, spent: 0 };
  }

  /** `newLegs` come from `TripLegs`, never from a client. */
  save(caller: Caller, target: Omit<DraftTarget, 'kind'>, changes: TripChanges, newLegs?: Leg[]): Promise<string> {
    const { homeCurrency } = caller.company;
    return this.drafts.save(caller, { ...target, kind: 'travel_request' }, changes, async (draft, before) => {
      const { spent, ...trip } = await this.stored(draft);
      const legs = newLegs ?? trip.legs;
      const legDates = compact(changes.legs?.map(({ date }) => date) ?? []);
      const {
        purpose = draft.title,
        start = legDates[0] ?? draft.startsOn,
        end = compact([legDates.at(-1), draft.endsOn])
          .sort()
          .at(-1) ?? null,
        deptId = trip.deptByHand ? trip.deptId : null,
        projectId = trip.projectId,
      } = changes;
      // One that was archived since it was chosen blocks submitting, but not the saving of other edits.
      await this.checkTargets(
        caller,
        deptId === trip.deptId ? null : deptId,
        projectId === trip.projectId ? null : projectId,
      );

      const travellerIds = travellersAfter(caller, before, draft.applicantId, changes.travellerIds);
      const fares = faresTotal({ legs, travellerIds }, homeCurrency);
      const estCost = readHomeAmount(caller, changes.estCost ?? null, 'estCost');
      const otherCosts =
        readHomeAmount(caller, changes.otherCosts ?? null, 'otherCosts') ??
        (estCost === null ? trip.otherCosts : Math.max(0, estCost - fares));
      if (fares + otherCosts > MAX_MINOR) refuse('amount_too_large', { field: 'otherCosts' });

      const cities = changes.legs ? await citiesOf(legs) : (changes.cities ?? trip.cities);
      const screenshotIds = screenshotsOf(legs).map(({ id }) => id);
      await this.db.manager.upsert(
        TravelRequestEntity,
        { ...trip, cities, legs, otherCosts, deptId, deptByHand: deptId !== null, projectId, screenshotIds },
        ['companyId', 'id'],
      );
      return {
        title: purpose,
        typedTitle: purpose,
        startsOn: start,
        endsOn: end,
        travellerIds,
        amount: fares + otherCosts,
        flags: fareFlags(legs, homeCurrency),
      };
    });
  }

  async view(caller: Caller, document: DocumentEntity): Promise<TravelRequest> {
    const [trip, linked] = await Promise.all([this.stored(document), this.documents.linkedTo(document)]);
    const base = await this.views.base(caller, { ...document, linked });
    const isUndecided = document.status === 'submitted' || document.status === 'in_approval';
    const [choice] = trip.legs.flatMap((leg) => leg.choice ?? []);
    return {
      ...base,
      ...planOf(caller, document, trip),
      ...pick(trip, ['cities', 'deptByHand', 'projectId']),
      kind: 'travel_request',
      deptId: departmentOf(caller, document, trip),
      estCost: base.amount,
      budgets: isUndecided ? await this.budgets.of(caller, chargesOf(caller, document, trip)) : [],
      flightChoice: choice
        ? {
            ...pick(choice.flight, ['carrier', 'flightNo', 'depart']),
            ...pick(choice.offer, ['platform', 'price', 'currency']),
          }
        : null,
      actual: toDecimal(trip.spent, caller.company.homeCurrency),
      linked: linked.filter((other) => mayRead(caller, other)).map((other) => presentRow(caller, other)),
    };
  }

  async submit(caller: Caller, document: DocumentEntity): Promise<Submitted> {
    const trip = await this.stored(document);
    const deptId = departmentOf(caller, document, trip);
    enforce(refusalOfTrip(planOf(caller, document, trip), caller.directory));
    await this.checkTargets(caller, deptId, trip.projectId);
    await this.db.manager.update(TravelRequestEntity, pick(trip, ['companyId', 'id']), { deptId });
    await this.shares.refresh(caller, { ...document, status: 'submitted', finished: false });
    return { charges: chargesOf(caller, document, trip), finished: false };
  }

  moved(caller: Caller, document: DocumentEntity): Promise<void> {
    return this.shares.refresh(caller, document);
  }

  private async checkTargets(caller: Caller, deptId: string | null, projectId: string | null) {
    if (deptId) enforce(caller.directory.refusalOfDepartment(deptId, 'deptId'));
    await this.projects.checkActive(caller, projectId);
  }
}
