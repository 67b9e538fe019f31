import { z } from 'zod';
import { byId, decimal, decimalInput, id, name, page, referencePageQuery } from '../http/fields';
import { defineRoutes } from '../http/route';
import { ADMINS } from '../members/roles';

const department = z.object({
  id,
  name: z.string(),
  parentId: id.nullable(),
  headUserId: id.nullable(),
  budgetAnnual: decimal.nullable(),
  archived: z.boolean(),
});
export type Department = z.infer<typeof department>;

const changes = z
  .object({
    name,
    parentId: id.nullable(),
    headUserId: id.nullable(),
    budgetAnnual: decimalInput.nullable(),
    archived: z.boolean(),
  })
  .partial();
export type DepartmentChanges = z.output<typeof changes>;

export const departmentRoutes = defineRoutes({
  listDepartments: {
    method: 'GET',
    path: '/departments',
    summary: 'List the departments',
    access: 'member',
    query: referencePageQuery,
    reply: page(department),
  },
  createDepartment: {
    method: 'POST',
    path: '/departments',
    summary: 'Create a department',
    access: ADMINS,
    creates: true,
    body: changes.required({ name: true }),
    reply: department,
  },
  updateDepartment: {
    method: 'PATCH',
    path: '/departments/:id',
    summary: 'Change, move or archive a department',
    access: ADMINS,
    params: byId,
    body: changes,
    reply: department,
  },
});
