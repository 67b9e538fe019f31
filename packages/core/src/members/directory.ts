import type { Delegation } from '../delegations/contract';
import type { Department } from '../departments/contract';
import { foldText } from '../fold-text';
import type { Refusal } from '../refusals';
import { chainFrom } from '../tree';
import type { Member } from './contract';
import { hasAnyRole, type Role } from './roles';

type Unit = Pick<Department, 'id' | 'parentId' | 'headUserId' | 'archived'>;
type Grant = Pick<Delegation, 'ownerId' | 'delegateId' | 'endsOn'>;

/** Who is who in one company: all that routing and permissions need to know. */
export class Directory {
  readonly members: ReadonlyMap<string, Member>;
  readonly departments: ReadonlyMap<string, Unit>;
  private readonly delegations: readonly Grant[];
  private byEmail?: ReadonlyMap<string, Member>;
  private foldedNames?: readonly { userId: string; name: string }[];
  private readonly holders: Record<Role, string[]> = {
    employee: [],
    leader: [],
    accountant: [],
    cashier: [],
    admin: [],
  };

  constructor(members: readonly Member[], departments: readonly Unit[], delegations: readonly Grant[] = []) {
    this.members = new Map(members.map((member) => [member.userId, member]));
    this.departments = new Map(departments.map((department) => [department.id, department]));
    this.delegations = delegations;
    for (const { userId } of members) for (const role of this.rolesOf(userId)) this.holders[role].push(userId);
  }

  isActive(userId: string | null | undefined): boolean {
    return this.members.get(userId ?? '')?.status === 'active';
  }

  nameOf(userId: string): string {
    return this.members.get(userId)?.displayName ?? '';
  }

  /** Returns the ids of the members whose name, or its pinyin, contains `search`. */
  findIdsByName(search: string): string[] {
    const foldedSearch = foldText(search);
    this.foldedNames ??= [...this.members.values()].map(({ userId, displayName, pinyin }) => ({
      userId,
      name: foldText(`${displayName} ${pinyin}`),
    }));
    return this.foldedNames.filter(({ name }) => name.includes(foldedSearch)).map(({ userId }) => userId);
  }

  withEmail(email: string): Member | undefined {
    this.byEmail ??= new Map([...this.members.values()].map((member) => [member.email, member]));
    return email ? this.byEmail.get(email) : undefined;
  }

  rolesOf(userId: string): readonly Role[] {
    const member = this.members.get(userId);
    return member?.status === 'active' ? member.roles : [];
  }

  hasAnyRole(userId: string, wanted: readonly Role[]): boolean {
    return hasAnyRole(this.rolesOf(userId), wanted);
  }

  holdersOf(role: Role): readonly string[] {
    return this.holders[role];
  }

  /** A role that nobody holds falls to the admins. */
  actsAs(userId: string, role: Role): boolean {
    return this.rolesOf(userId).includes(this.holders[role].length > 0 ? role : 'admin');
  }

  /** A department and those above it, nearest first. */
  departmentChain(departmentId: string | null | undefined): string[] {
    return chainFrom(departmentId, (id) => this.departments.get(id)?.parentId);
  }

  /** A person's named leader, or else the nearest department head above them. */
  leaderOf(userId: string): string | undefined {
    const member = this.members.get(userId);
    const heads = this.departmentChain(member?.departmentId).map((id) => this.departments.get(id)?.headUserId);
    return [member?.leaderUserId, ...heads].find((id) => id !== userId && this.isActive(id)) ?? undefined;
  }

  /** Who approves for a person who is away. */
  standInOf(userId: string): string | undefined {
    const standInId = this.members.get(userId)?.standInId;
    return standInId && this.isActive(standInId) ? standInId : undefined;
  }

  /** The people for whom `delegateId` may file on `today`. */
  ownersServedBy(delegateId: string, today: string): string[] {
    return this.delegations
      .filter(
        (grant) => grant.delegateId === delegateId && (grant.endsOn ?? today) >= today && this.isActive(grant.ownerId),
      )
      .map(({ ownerId }) => ownerId);
  }

  refusalOfMember(userId: string, field: string, { mayHaveLeft = false } = {}): Refusal | undefined {
    const member = this.members.get(userId);
    if (!member) return { code: 'member_unknown', field };
    if (member.status === 'left' && !mayHaveLeft)
      return { code: 'member_left', field, params: { name: member.displayName } };
    return undefined;
  }

  refusalOfDepartment(departmentId: string, field: string): Refusal | undefined {
    return this.departments.get(departmentId)?.archived === false ? undefined : { code: 'department_unknown', field };
  }
}
