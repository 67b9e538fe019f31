import type { People } from '../documents/people';
import type { Directory } from '../members/directory';
import type { Role } from '../members/roles';
import { chainFrom } from '../tree';
import type { Step } from './contract';

export interface Parties extends People {
  submittedById: string | null;
}

export type StepRule = Pick<Step, 'kind' | 'basis' | 'personId' | 'role'>;
type Assignment = Pick<Step, 'approverIds' | 'approverId' | 'standIns' | 'pool' | 'own'>;

function assigned(approverIds: readonly string[], pool: Role | null, own = false): Assignment {
  const [first = null, second] = approverIds;
  return { approverIds: [...approverIds], approverId: second ? null : first, standIns: [], pool, own };
}

/** Whoever gains from a document, or put it forward, has no say over it. */
export const isInvolved = (userId: string, { filedById, applicantId, payeeId, submittedById }: Parties) =>
  [filedById, applicantId, payeeId, submittedById].includes(userId);

/** Who may do a role's work on a document: its uninvolved holders, else uninvolved admins, else the admins anyway. */
export function assignRole(role: Role, parties: Parties, directory: Directory): Assignment {
  for (const pool of [role, 'admin'] as const) {
    const free = directory.holdersOf(pool).filter((userId) => !isInvolved(userId, parties));
    if (free.length > 0) return assigned(free, pool);
  }
  return assigned(directory.holdersOf('admin'), 'admin', true);
}

/** Whom a submitter may pick in a flexible flow. */
export const mayBeChosen = (userId: string, parties: Parties, directory: Directory) =>
  directory.hasAnyRole(userId, ['leader', 'accountant', 'admin']) && !isInvolved(userId, parties);

const leadersAbove = (personId: string, directory: Directory) =>
  chainFrom(personId, (userId) => directory.leaderOf(userId)).slice(1);

function assignLeader(personId: string, parties: Parties, directory: Directory): Assignment {
  const leader = leadersAbove(personId, directory).find((userId) => !isInvolved(userId, parties));
  return leader ? assigned([leader], null) : assignRole('leader', parties, directory);
}

function assignHolders({ kind, basis, personId, role }: StepRule, parties: Parties, directory: Directory): Assignment {
  if (!personId) return assignRole(role ?? 'admin', parties, directory);
  const isActive = directory.isActive(personId);
  if (kind === 'confirm') return isActive ? assigned([personId], null) : assignRole('admin', parties, directory);
  if (basis === 'leader' || basis === 'cost_owners') return assignLeader(personId, parties, directory);

  const decides =
    basis === 'chosen' ? mayBeChosen(personId, parties, directory) : isActive && !isInvolved(personId, parties);
  return decides ? assigned([personId], null) : assignLeader(personId, parties, directory);
}

/** Whoever is away keeps the step, and shares it with their stand-in. */
function withStandIns(held: Assignment, parties: Parties, directory: Directory): Assignment {
  const approverIds = [...held.approverIds];
  const standIns: Step['standIns'] = [];
  const isPresent = (userId: string) => !directory.standInOf(userId);
  function add(userId: string | undefined, forId: string) {
    if (!userId || approverIds.includes(userId) || isInvolved(userId, parties)) return;
    approverIds.push(userId);
    standIns.push({ userId, forId });
  }

  for (const forId of held.approverIds) add(directory.standInOf(forId), forId);
  if (held.own && standIns.length > 0)
    return { ...held, approverIds: standIns.map(({ userId }) => userId), standIns, own: false };

  // A stand-in's own document, or one whose stand-in is away too, goes up rather than wait for somebody's return.
  const [forId] = held.approverIds;
  if (forId && !held.own && !approverIds.some(isPresent)) {
    const above = [...leadersAbove(forId, directory), ...directory.holdersOf('admin')];
    const next = above.find((userId) => isPresent(userId) && !isInvolved(userId, parties));
    add(next, forId);
  }
  return { ...held, approverIds, standIns };
}

/** A confirmation is its person's own word, so no stand-in gives it. */
export function assign(rule: StepRule, parties: Parties, directory: Directory): Assignment {
  const held = assignHolders(rule, parties, directory);
  return rule.kind === 'confirm' ? held : withStandIns(held, parties, directory);
}

export const assignTo = (userId: string, parties: Parties, directory: Directory) =>
  withStandIns(assigned([userId], null), parties, directory);

/**
 * After a change of members or stand-ins. A step that an admin handed over, or that a leader holds by name, stays with
 * them. Any other follows its rule afresh, but never returns to a named person who lost it by leaving.
 */
export function reroute(step: Step, parties: Parties, directory: Directory): Step {
  const { kind, basis, personId, decision, pool, approverId, reassigned } = step;
  if (decision !== 'pending') return step;
  const stays =
    kind === 'approve' &&
    pool === null &&
    approverId !== null &&
    (reassigned ? directory.isActive(approverId) : directory.rolesOf(approverId).includes('leader'));
  if (stays) return { ...step, ...assignTo(approverId, parties, directory) };

  const isLostByPerson = (basis === 'member' || basis === 'department_head') && !reassigned && approverId !== personId;
  const rule: StepRule = isLostByPerson ? { ...step, basis: 'leader' } : step;
  return { ...step, ...assign(rule, parties, directory), ...(reassigned && { reassigned: false }) };
}
