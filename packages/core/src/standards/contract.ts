import { z } from 'zod';
import { byId, decimal, decimalInput, id, name, page, referencePageQuery } from '../http/fields';
import { defineRoutes } from '../http/route';
import { ADMINS } from '../members/roles';

const MAX_LIMITS = 5000;

export const limitsById = z.record(id, z.object({ perItemLimit: decimal.nullable(), perDayLimit: decimal.nullable() }));

const limit = decimalInput.nullable().default(null);

export const limitChanges = z
  .record(id, z.strictObject({ perItemLimit: limit, perDayLimit: limit }))
  .refine((all) => Object.keys(all).length <= MAX_LIMITS, `Expected at most ${MAX_LIMITS} entries`)
  .describe('Sets these entries and keeps the others. One with neither limit is removed');

const grade = z.object({ id, name: z.string() });
export type Grade = z.infer<typeof grade>;

const changes = z
  .object({ name, memberIds: z.array(id).max(MAX_LIMITS).describe('Exactly these members will have it') })
  .partial();
export type GradeChanges = z.output<typeof changes>;

export const gradeRoutes = defineRoutes({
  listGrades: {
    method: 'GET',
    path: '/grades',
    summary: 'List the grades, oldest first',
    access: 'member',
    query: referencePageQuery,
    reply: page(grade),
  },
  createGrade: {
    method: 'POST',
    path: '/grades',
    summary: 'Create a grade',
    access: ADMINS,
    creates: true,
    body: changes.required({ name: true }),
    reply: grade,
  },
  updateGrade: {
    method: 'PATCH',
    path: '/grades/:id',
    summary: 'Rename a grade, or say who has it',
    access: ADMINS,
    params: byId,
    body: changes,
    reply: grade,
  },
  deleteGrade: {
    method: 'DELETE',
    path: '/grades/:id',
    summary: 'Delete a grade together with its limits',
    access: ADMINS,
    params: byId,
  },
});
