import { z } from 'zod';
import { id, page, referencePageQuery } from '../http/fields';
import { defineRoutes } from '../http/route';
import { ADMINS, ROLES } from './roles';

const roles = z.array(z.enum(ROLES));

const member = z.object({
  userId: id,
  displayName: z.string(),
  pinyin: z.string().describe('A Chinese name’s reading, for search: "zhang wei zhangwei zw". Empty for other names'),
  email: z.string().describe('Empty once the account is deleted'),
  emailVerified: z.boolean().optional(),
  roles,
  departmentId: id,
  leaderUserId: id.nullable(),
  standInId: id.nullish().describe('Who approves for them today, while they are away'),
  gradeId: id.nullable(),
  status: z.enum(['active', 'left']),
  removed: z.boolean().optional().describe('By an admin, so that no invite code lets them back in'),
});
export type Member = z.infer<typeof member>;

const params = z.object({ userId: id });

export const memberRoutes = defineRoutes({
  listMembers: {
    method: 'GET',
    path: '/members',
    summary: 'List the members, those who left included',
    access: 'member',
    query: referencePageQuery,
    reply: page(member),
  },
  updateMember: {
    method: 'PATCH',
    path: '/members/:userId',
    summary: 'Set a member’s roles, department, leader or grade, or let them back in',
    access: ADMINS,
    params,
    body: z
      .object({
        roles: roles.max(20),
        departmentId: id,
        leaderUserId: id.nullable(),
        gradeId: id.nullable(),
        status: z.literal('active'),
      })
      .partial(),
    reply: member,
  },
  updateMembers: {
    method: 'PATCH',
    path: '/members',
    summary: 'Change several members alike, all of them or none',
    access: ADMINS,
    body: z.object({
      userIds: z.array(id).min(1).max(5000),
      addRoles: roles.max(20).default([]),
      removeRoles: roles.max(20).default([]),
      departmentId: id.optional(),
      leaderUserId: id.nullish(),
      gradeId: id.nullish(),
    }),
  },
  removeMember: {
    method: 'DELETE',
    path: '/members/:userId',
    summary: 'Remove a member and route their steps again',
    access: ADMINS,
    params,
  },
});
