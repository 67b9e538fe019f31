import { z } from 'zod';
import { id, page, pageQuery, text, timestamp, version } from '../http/fields';
import { defineRoutes } from '../http/route';
import { ADMINS } from '../members/roles';

export const MAX_POLICY_LENGTH = 50_000;

const policy = z.object({
  version,
  summary: z.string(),
  body: z.string(),
  publishedById: id,
  publishedAt: timestamp,
});
export type Policy = z.infer<typeof policy>;

export const newPolicy = z.strictObject({
  body: text(MAX_POLICY_LENGTH).min(1).describe('Markdown. HTML in it is shown as text'),
  summary: text(120).default('').describe('What changed, for the banner'),
  replaces: version.optional().describe('The version that the author saw, or 0 if there was none'),
});
export type NewPolicy = z.output<typeof newPolicy>;

export const policyRoutes = defineRoutes({
  getPolicy: {
    method: 'GET',
    path: '/policy',
    summary: 'Read the expense policy in force',
    access: 'member',
    reply: z.object({ policy: policy.nullable(), unread: z.boolean() }),
  },
  publishPolicy: {
    method: 'POST',
    path: '/policy',
    summary: 'Publish the next version, which never changes afterwards',
    access: ADMINS,
    creates: true,
    body: newPolicy,
    reply: policy,
  },
  markPolicyRead: {
    method: 'POST',
    path: '/policy/read',
    summary: 'Record that the caller has read a version',
    access: 'member',
    body: z.object({ version }),
  },
  listPolicyVersions: {
    method: 'GET',
    path: '/policy/versions',
    summary: 'List the versions, newest first',
    access: 'member',
    query: pageQuery(200),
    reply: page(policy.omit({ body: true })),
  },
  getPolicyVersion: {
    method: 'GET',
    path: '/policy/versions/:version',
    summary: 'Read one version',
    access: 'member',
    params: z.object({ version: z.coerce.number<number>().pipe(version) }),
    reply: policy,
  },
});
