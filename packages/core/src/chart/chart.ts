import type { Refusal } from '../refusals';
import { chainFrom } from '../tree';
import type { Control, ExpenseType, Subject } from './contract';

export const SUBJECT_DEFAULTS = { parentId: null, control: null, exportUnderParent: false, archived: false };

const MAX_LEVELS = 12;

/** Ends the code of a starter subject that gave its own code up to an imported account. */
export const SET_ASIDE = '-OLD';

/** A company's expense types and its tree of subjects, with the rules that keep them one to one. */
export class Chart<Type extends Pick<ExpenseType, 'id' | 'name' | 'subjectId'> = ExpenseType> {
  readonly types: ReadonlyMap<string, Type>;
  private readonly byId = new Map<string, Subject>();
  private readonly holders: ReadonlyMap<string, Type>;
  private readonly controls = new Map<Control | null, string>();
  /** Counts only the sub-subjects that are not archived. */
  private readonly childCounts = new Map<string | null, number>();

  /** The subjects of the company's paying accounts. */
  readonly paidFrom: readonly string[];

  constructor(types: readonly Type[], subjects: Iterable<Subject>, paidFrom: readonly string[] = []) {
    this.paidFrom = paidFrom;
    this.types = new Map(types.map((type) => [type.id, type]));
    this.holders = new Map(types.map((type) => [type.subjectId, type]));
    for (const subject of subjects) this.put(subject);
  }

  get subjects(): ReadonlyMap<string, Subject> {
    return this.byId;
  }

  /** A chart to try changes on with `put`, which leaves this one as it is. */
  copy(): Chart<Type> {
    return new Chart([...this.types.values()], this.byId.values(), this.paidFrom);
  }

  put(subject: Subject): void {
    this.countChild(this.byId.get(subject.id), -1);
    this.countChild(subject, 1);
    this.byId.set(subject.id, subject);
    this.controls.set(subject.control, subject.id);
  }

  controlSubjectId(control: Control): string {
    const id = this.controls.get(control);
    if (!id) throw new Error(`The chart has no ${control} subject`);
    return id;
  }

  /** An archived type still holds its subject, so that it can be restored. */
  holderOf(subjectId: string): Type | undefined {
    return this.holders.get(subjectId);
  }

  /** The subjects that were set aside and are still posted to. */
  postedToAside(): Subject[] {
    return [...this.byId.values()].filter(
      ({ id, code, control }) => code.endsWith(SET_ASIDE) && (control ?? this.holders.has(id)),
    );
  }

  childCountOf(subjectId: string): number {
    return this.childCounts.get(subjectId) ?? 0;
  }

  /** A subject and those above it, nearest first. */
  chainOf(subjectId: string | null): string[] {
    return chainFrom(subjectId, (id) => this.byId.get(id)?.parentId);
  }

  isPairable({ id, control, archived }: Subject): boolean {
    return !archived && !control && !this.paidFrom.includes(id) && this.childCountOf(id) === 0;
  }

  mayBePaidFrom(subject: Subject): boolean {
    return subject.control === 'bank' || this.paidFrom.includes(subject.id) || this.isFree(subject);
  }

  isFree(subject: Subject): boolean {
    return this.isPairable(subject) && !this.holders.has(subject.id);
  }

  /** Only a leaf is posted to, so a subject that is posted to takes no sub-subjects. */
  mayBeParent({ id, control, archived }: Subject): boolean {
    return !archived && !control && !this.paidFrom.includes(id) && !this.holders.has(id);
  }

  /** `letsGo` tells whether the subject's holder gives it up in the same change. */
  refusalOfPairing(subjectId: string, letsGo?: (holder: Type) => boolean): Refusal | undefined {
    const field = 'subjectId';
    const subject = this.byId.get(subjectId);
    if (!subject || subject.archived) return { code: 'subject_unknown', field };
    if (!this.isPairable(subject)) return { code: 'subject_not_pairable', field };
    const holder = this.holders.get(subjectId);
    if (!holder || letsGo?.(holder)) return undefined;
    return { code: 'subject_taken', field, params: { holder: holder.name, holderId: holder.id } };
  }

  /** Why the chart cannot take this new or changed subject. Unpaid claims will post to the `awaited` subjects. */
  refusalOfSubject(after: Subject, awaited: ReadonlySet<string>): Refusal | undefined {
    const before = this.byId.get(after.id);
    const arrives = after.parentId !== before?.parentId || (before.archived && !after.archived);
    const refusal = arrives ? this.refusalOfParent(after, awaited) : undefined;
    if (refusal || !before) return refusal;

    const takesControl = after.control !== null && after.control !== before.control;
    const leaves = after.archived && !before.archived;
    if (takesControl && !this.isPairable(before)) return { code: 'subject_not_for_control' };
    if (takesControl && !this.isFree(before)) return this.refusalOfPairing(after.id);
    if (leaves && (takesControl || !this.isFree(before))) return { code: 'subject_in_use' };
    if ((takesControl || leaves) && awaited.has(after.id))
      return { code: 'subject_awaits_payment', params: { code: before.code } };
    return undefined;
  }

  private refusalOfParent({ id, parentId, archived }: Subject, awaited: ReadonlySet<string>): Refusal | undefined {
    if (parentId === null) return undefined;
    const field = 'parentId';
    const parent = this.byId.get(parentId);
    const chain = this.chainOf(parentId);
    if (chain.includes(id)) return { code: 'subject_cycle', field };
    if (!parent || (parent.archived && !archived)) return { code: 'subject_parent_unknown', field };
    if (chain.length >= MAX_LEVELS) return { code: 'subject_too_deep', field, params: { levels: MAX_LEVELS } };
    if (archived) return undefined;
    const about = { field, params: { code: parent.code } };
    if (!this.mayBeParent(parent)) return { code: 'subject_parent_in_use', ...about };
    return awaited.has(parentId) ? { code: 'subject_awaits_payment', ...about } : undefined;
  }

  private countChild(child: Subject | undefined, step: number) {
    if (child && !child.archived)
      this.childCounts.set(child.parentId, (this.childCounts.get(child.parentId) ?? 0) + step);
  }
}

const SHORTEST_PARENT = 4;
const SHORTEST_SUFFIX = 2;

/** The codes under which charts file this one, nearest first: 6602 for `6602.01`, and 5602 among those for `5602013`. */
export function parentCodesOf(code: string): string[] {
  const isPlain = /^\d+$/.test(code);
  const endsAt = (length: number) =>
    isPlain ? length >= SHORTEST_PARENT && length <= code.length - SHORTEST_SUFFIX : code[length] === '.';
  return Array.from({ length: code.length }, (_, index) => code.length - index)
    .filter(endsAt)
    .map((length) => code.slice(0, length));
}
