import { z } from 'zod';
import { byId, calendarDate, id, page, referencePageQuery } from '../http/fields';
import { defineRoutes } from '../http/route';

const delegation = z.object({
  id,
  ownerId: id.describe('The person filed for'),
  delegateId: id.describe('The person who may file'),
  endsOn: calendarDate.nullable().describe('Its last day'),
  givenById: id,
});
export type Delegation = z.infer<typeof delegation>;

export const delegationRoutes = defineRoutes({
  listDelegations: {
    method: 'GET',
    path: '/delegations',
    summary: 'List the running delegations that the caller gave or holds; for an admin, all',
    access: 'member',
    query: referencePageQuery,
    reply: page(delegation),
  },
  giveDelegation: {
    method: 'POST',
    path: '/delegations',
    summary: 'Let someone file for the caller, or as an admin for anyone. Giving it again changes its end',
    access: 'member',
    creates: true,
    body: z.object({ ownerId: id.optional(), delegateId: id, endsOn: calendarDate.nullable().default(null) }),
    reply: delegation,
  },
  endDelegation: {
    method: 'DELETE',
    path: '/delegations/:id',
    summary: 'End a delegation',
    access: 'member',
    params: byId,
  },
});
