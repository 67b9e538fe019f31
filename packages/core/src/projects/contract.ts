import { z } from 'zod';
import { byId, decimal, decimalInput, id, name, page, referencePageQuery, text } from '../http/fields';
import { defineRoutes } from '../http/route';
import { ADMINS } from '../members/roles';

const project = z.object({
  id,
  name: z.string(),
  budget: decimal.nullable(),
  crmAccountId: z.string().nullable(),
  active: z.boolean(),
});
export type Project = z.infer<typeof project>;

const changes = z
  .object({ name, budget: decimalInput.nullable(), crmAccountId: text(100).nullable(), active: z.boolean() })
  .partial();
export type ProjectChanges = z.output<typeof changes>;

export const projectRoutes = defineRoutes({
  listProjects: {
    method: 'GET',
    path: '/projects',
    summary: 'List the projects',
    access: 'member',
    query: referencePageQuery,
    reply: page(project),
  },
  createProject: {
    method: 'POST',
    path: '/projects',
    summary: 'Create a project',
    access: ADMINS,
    creates: true,
    body: changes.required({ name: true }),
    reply: project,
  },
  updateProject: {
    method: 'PATCH',
    path: '/projects/:id',
    summary: 'Change or close a project',
    access: ADMINS,
    params: byId,
    body: changes,
    reply: project,
  },
});
