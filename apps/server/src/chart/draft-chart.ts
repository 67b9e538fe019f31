import { randomUUID } from 'node:crypto';
import { parentCodesOf, SET_ASIDE, SUBJECT_DEFAULTS, type Refusal, type Subject } from '@defray/core';
import { compact, isEqual } from 'es-toolkit';
import type { BeforeAndAfter } from '../platform/events/events';
import type { Chart } from './charts';

/** What a spreadsheet makes of a code that looks like a number: `0410` becomes `410`, and `5602.10` `5602.1`. */
const asNumber = (code: string) => (/^\d+(\.\d+)?$/.test(code) ? String(Number(code)) : code);

/** The subjects as an import would leave them. */
export class DraftChart {
  readonly chart;
  private readonly idsByCode = new Map<string, string>();

  /** A code that lost its zeros still finds its subject, unless the file also has the code whole. */
  constructor(
    readonly stored: Chart,
    private readonly awaited: ReadonlySet<string>,
    codesInFile: ReadonlySet<unknown>,
  ) {
    this.chart = stored.copy();
    const subjects = [...stored.subjects.values()];
    for (const { code, id } of subjects) if (!codesInFile.has(code)) this.idsByCode.set(asNumber(code), id);
    for (const { code, id } of subjects) this.idsByCode.set(code, id);
  }

  withCode(code: string): Subject | undefined {
    return this.chart.subjects.get(this.idsByCode.get(code) ?? '');
  }

  /** Gives the subject with this code the fields, or adds it at the top level. */
  set(code: string, fields: Pick<Subject, 'name'> & Partial<Subject>): Subject {
    const subject = { ...(this.withCode(code) ?? { ...SUBJECT_DEFAULTS, id: randomUUID(), code }), ...fields };
    this.idsByCode.set(subject.code, subject.id);
    this.chart.put(subject);
    return subject;
  }

  /** Frees a subject's code. It keeps its name, its place and whatever posts to it. */
  setAside(subject: Subject): Subject {
    let code = subject.code;
    while (this.withCode(code)) code += SET_ASIDE;
    const moved = { ...subject, code };
    this.idsByCode.delete(subject.code);
    this.idsByCode.set(code, subject.id);
    this.chart.put(moved);
    return moved;
  }

  /** The subjects that a code points to as its parent, nearest first. */
  parentsByCode(code: string): Subject[] {
    return compact(parentCodesOf(code).map((parentCode) => this.withCode(parentCode)));
  }

  takesChildren(subject: Subject): boolean {
    return this.chart.mayBeParent(subject) && !this.awaited.has(subject.id);
  }

  move(subject: Subject, parent: Subject | undefined): Refusal | undefined {
    const moved = { ...subject, parentId: parent?.id ?? null };
    const refusal = this.chart.refusalOfSubject(moved, this.awaited);
    if (!refusal) this.chart.put(moved);
    return refusal;
  }

  revisions(): BeforeAndAfter<Subject>[] {
    return [...this.chart.subjects.values()]
      .map((after) => ({ before: this.stored.subjects.get(after.id) ?? null, after }))
      .filter(({ before, after }) => !isEqual(before, after));
  }
}
