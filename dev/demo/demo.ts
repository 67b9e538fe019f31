import { randomUUID } from 'node:crypto';
import { dateIn, shiftDate, type Api, type DocumentDetail, type RequestOf } from '@defray/core';
import { on, type Person } from '@defray/server/testing';
import { drawReceipt, totalOf, type Receipt } from '../receipt';
import type { PartName } from './cast';
import type { StoryClock } from './story-clock';

export const HOME_CURRENCY = 'CNY';
export const TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** How many days ago the company was founded. Its settings are made on the day after. */
export const FOUNDED = 370;

export interface Purchase extends Pick<Receipt, 'merchant' | 'items'> {
  type: string;
  currency?: string;
  line?: Partial<RequestOf<Api['saveLine']>['body']>;
}

export type ClaimFields = NonNullable<RequestOf<Api['saveClaim']>['body']>;

/** One feature's part of the demo. It plans its steps with `demo.at`. */
export type Scene = (demo: Demo) => void;

export class Demo {
  constructor(
    readonly people: Record<PartName, Person>,
    private readonly clock: StoryClock,
  ) {}

  at(daysAgo: number, play: () => Promise<unknown>): void {
    this.clock.at(daysAgo, play);
  }

  /** The date of the step that is playing, moved by `days`. */
  date(days = 0): string {
    return shiftDate(dateIn(TIME_ZONE, this.clock.now()), days);
  }

  async typeNamed(name: string) {
    const type = (await this.people.admin.listExpenseTypes()).items.find((candidate) => candidate.name === name);
    if (!type) throw new Error(`The demo has no expense type named ${name}`);
    return type;
  }

  /** Records an expense with a picture of its receipt. */
  async spend(
    person: Person,
    { type, merchant, items, currency = HOME_CURRENCY, line }: Purchase,
    { ownerId = person.id, date = this.date() } = {},
  ) {
    const file = await person.uploadFile({
      params: { id: randomUUID() },
      query: { name: `receipt-${date}.jpg` },
      body: await drawReceipt({ merchant, items, currency, date }),
    });
    const typeId = (await this.typeNamed(type)).id;
    return person.saveLine({
      params: { id: randomUUID() },
      body: {
        ownerId,
        date,
        typeId,
        merchant,
        currency,
        amount: totalOf({ items, currency }),
        receiptPaths: [file.path],
        ...line,
      },
    });
  }

  /** A draft claim for purchases of the last few days. */
  async draft(filer: Person, fields: ClaimFields, purchases: Purchase[]) {
    const lines = await Promise.all(
      purchases.map((purchase, index) =>
        this.spend(filer, purchase, {
          ownerId: fields.applicantId,
          date: this.date(Math.floor((index - purchases.length) / 2)),
        }),
      ),
    );
    return filer.saveClaim({ body: { ...fields, lineIds: lines.map(({ id }) => id) } });
  }

  /** Submits a draft of any kind. It then moves one step a day, to its end or until it waits for `stopsAt`. */
  file(daysAgo: number, filer: Person, draft: () => Promise<{ id: string }>, stopsAt?: Person): void {
    this.at(daysAgo, async () => this.passOn(await filer.submitDocument(on(await draft())), daysAgo, stopsAt));
  }

  claim(daysAgo: number, filer: Person, fields: ClaimFields, purchases: Purchase[], stopsAt?: Person): void {
    this.file(daysAgo, filer, () => this.draft(filer, fields, purchases), stopsAt);
  }

  private passOn(document: DocumentDetail, daysAgo: number, stopsAt?: Person) {
    const next = Object.values(this.people).find(({ id }) => document.waitingOn.includes(id));
    if (!next || next === stopsAt || daysAgo === 0) return;
    this.at(daysAgo - 1, async () => this.passOn(await this.accept(next, document), daysAgo - 1, stopsAt));
  }

  private accept(person: Person, document: DocumentDetail) {
    if (document.status === 'submitted') return person.confirmDocument(on(document));
    if (document.status === 'in_approval') return person.approveDocument(on(document));
    const reference = document.payMethod === 'cash' ? '' : `TT${this.date().replaceAll('-', '')}`;
    return person.payDocument(on(document, { reference }));
  }
}
