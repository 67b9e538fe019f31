import { dateIn, shiftDate, type DocumentKind, type Role, type Status } from '@defray/core';
import type { Clock } from '@defray/server';
import type { Dice } from './dice';
import { Model, written } from './model';
import type { Snapshot, StoredDocument } from './snapshot';

interface Fixtures {
  id: string;
  homeCurrency: string;
  timeZone: string;
  inviteCode: string;
  /** Everyone in the simulation, member or not. */
  userIds: string[];
  typeIds: string[];
  departmentIds: string[];
  projectIds: string[];
}

/** How often, in percent, a move goes to the wrong person, the wrong document or an old version. */
const SLIPS = 6;

/** One simulated company, and the choices that its moves share. */
export class Firm {
  readonly model: Model;

  constructor(
    readonly has: Fixtures,
    readonly dice: Dice,
    private readonly clock: Clock,
    public stored: Snapshot,
  ) {
    this.model = new Model(has.homeCurrency);
  }

  day(daysAhead = 0): string {
    return shiftDate(dateIn(this.has.timeZone, this.clock.now()), daysAhead);
  }

  home(minor: number): string {
    return written(minor, this.has.homeCurrency);
  }

  holds(userId: string, ...roles: Role[]): boolean {
    const member = this.stored.members.find((candidate) => candidate.userId === userId);
    return member?.status === 'active' && roles.some((role) => member.roles.includes(role));
  }

  /** One of these people, but now and then anyone at all. */
  oneOf(userIds: readonly string[]): string {
    const fitting = this.has.userIds.filter((id) => userIds.includes(id) && this.holds(id, 'employee'));
    if (this.dice.chance(SLIPS)) return this.dice.pick(this.has.userIds);
    return fitting.length > 0 ? this.dice.pick(fitting) : this.holder('accountant');
  }

  /** Someone with the role who has no part in the document, or else an admin. */
  holder(role: Role, document?: StoredDocument): string {
    const holders = (held: Role) => this.has.userIds.filter((id) => this.holds(id, held));
    const isFree = (id: string) => !document || !this.isOwn(id, document);
    const free = [role, 'admin' as const].map((held) => holders(held).filter(isFree)).find(({ length }) => length > 0);
    return this.oneOf(free ?? holders('admin'));
  }

  author({ filedById, applicantId }: StoredDocument): string {
    return this.oneOf([filedById, applicantId]);
  }

  isOwn(userId: string, { filedById, applicantId, payeeId, submittedById }: StoredDocument): boolean {
    return [filedById, applicantId, payeeId, submittedById].includes(userId);
  }

  /** Only an admin with nobody else to turn to does a role's work on their own document. */
  mayActAs(userId: string, role: Role, document: StoredDocument): boolean {
    if (!this.isOwn(userId, document)) return this.holds(userId, role, 'admin');
    const others = this.has.userIds.filter((id) => this.holds(id, role, 'admin') && !this.isOwn(id, document));
    return this.holds(userId, 'admin') && others.length === 0;
  }

  documents(statuses: readonly Status[], ...kinds: DocumentKind[]): StoredDocument[] {
    return this.stored.documents.filter(
      ({ status, kind }) => statuses.includes(status) && (kinds.length === 0 || kinds.includes(kind)),
    );
  }

  /** One of those documents, but now and then any. `fits` says whether it is one, and is seen as it stands. */
  document(statuses: readonly Status[], ...kinds: DocumentKind[]) {
    const fitting = this.documents(statuses, ...kinds);
    const meant = this.dice.pick(fitting);
    const document = this.dice.chance(SLIPS) ? this.dice.pick(this.stored.documents) : meant;
    const isStale = this.dice.chance(SLIPS);
    return {
      document,
      params: { id: document.id },
      version: document.version - Number(isStale),
      fits: fitting.includes(document) && !isStale && !document.payRunId,
    };
  }

  /** A split of `total` over departments and projects, by ratio or by amount. */
  split(total: number) {
    const { dice, has } = this;
    const targets = dice.some([...has.departmentIds, ...has.projectIds], 3);
    const byRatio = dice.chance(50);
    let left = byRatio ? 10_000 : Math.abs(total);
    return targets.map((targetId, index) => {
      const part = index === targets.length - 1 ? left : dice.between(0, left);
      left -= part;
      const targetType = has.projectIds.includes(targetId) ? ('project' as const) : ('dept' as const);
      return { targetType, targetId, ...(byRatio ? { ratio: part / 100 } : { amount: this.home(part) }) };
    });
  }

  /** Mostly today. `isOpen` says whether the books take an entry on it. */
  bookingDay() {
    const date = this.day(this.dice.maybe(20, () => this.dice.between(-12, 1)));
    return { date, isOpen: date > this.model.closedThrough && date <= this.day() };
  }
}
