import type { People } from '../documents/people';
import type { Directory } from '../members/directory';
import type { Role } from '../members/roles';
import { chainFrom } from '../tree';
import type { Step } from './contract';

export interface Parties extends People {
  submittedById: string | null;
}

export type StepRule = Pick<Step, 'kind' | 'basis' | 'personId' | 'role'>;
type Assignment = Pick<Step, 'approverIds' | 'approverId' | 'pool' | 'own'>;

function assigned(approverIds: readonly string[], pool: Role | null, own = false): Assignment {
  const [first = null, second] = approverIds;
  return { approverIds: [...approverIds], approverId: second ? null : first, pool, own };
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

function assignLeader(personId: string, parties: Parties, directory: Directory): Assignment {
  const leaders = chainFrom(personId, (userId) => directory.leaderOf(userId)).slice(1);
  const leader = leaders.find((userId) => !isInvolved(userId, parties));
  return leader ? assigned([leader], null) : assignRole('leader', parties, directory);
}

export function assign({ kind, personId, role }: StepRule, parties: Parties, directory: Directory): Assignment {
  if (!personId) return assignRole(role ?? 'admin', parties, directory);
  if (kind === 'approve') return assignLeader(personId, parties, directory);
  return directory.isActive(personId) ? assigned([personId], null) : assignRole('admin', parties, directory);
}

/** After a change of members: a step given by name stays while its holder does, and one given to a role follows it. */
export function reassign(step: Step, parties: Parties, directory: Directory): Step {
  const holds = step.decision !== 'pending' || (step.pool === null && directory.isActive(step.approverId));
  return holds ? step : { ...step, ...assign(step, parties, directory) };
}
