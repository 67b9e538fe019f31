import { hash } from 'node:crypto';
import { toDecimal, type Refusal } from '@defray/core';
import { groupBy } from 'es-toolkit';
import type { Values } from '../platform/tables';
import { folded } from '../platform/tables/spellings';
import { partyOf, type Deal, type Party, type ReadDeal } from './deal';
import { currencyMarked, isWonStage, type DEAL_COLUMNS } from './deal-columns';

export type DealValues = Values<typeof DEAL_COLUMNS>;
type Given = Parameters<typeof partyOf>[0];

/** Starts the id that is made up for a deal which came without one. */
export const MADE_UP = '~';

/** The accounts or the owners of earlier files, and of this one so far. */
class KnownParties {
  private readonly byId: Map<string | null, Party>;
  private readonly byName: Map<string, Party[]>;

  constructor(parties: Party[]) {
    this.byId = new Map(parties.map((party) => [party.id, party]));
    this.byName = new Map(Object.entries(groupBy(parties, ({ name }) => folded(name))));
  }

  withId = (id: string | null = null) => this.byId.get(id) ?? null;

  find(given: Given, storedId: string | null | undefined): Party | null {
    if (Object.values(given).every((value) => value === undefined)) return this.withId(storedId);
    const party = partyOf(given);
    if (!party) return null;
    const [known, namesake] = this.byName.get(folded(party.name)) ?? [];
    if (known && !namesake && !given.id && !given.email) return known;
    if (!known) this.byName.set(folded(party.name), [party]);
    if (given.name || !this.byId.has(party.id)) this.byId.set(party.id, party);
    return party;
  }
}

/** Turns the rows of one file into deals, and deals into rows. */
export class DealRows {
  private readonly accounts: KnownParties;
  private readonly owners: KnownParties;
  private readonly timesSeen = new Map<string, number>();

  constructor(
    readonly stored: ReadonlyMap<string, Deal>,
    parties: { accounts: Party[]; owners: Party[] },
    private readonly homeCurrency: string,
  ) {
    this.accounts = new KnownParties(parties.accounts);
    this.owners = new KnownParties(parties.owners);
  }

  read(values: DealValues): ReadDeal | Refusal {
    const id = values.id ?? this.makeUpId(values);
    const before = this.stored.get(id);
    const won = values.won ?? isWonStage(values.stage ?? '');
    const [amount = null, mark] = values.amount?.split(' ') ?? [];
    const currency =
      values.currency ?? (mark ? currencyMarked(mark, this.homeCurrency) : (before?.currency ?? this.homeCurrency));
    if (won && !currency) return { code: 'deal_currency_unclear', field: 'amount', params: { value: mark ?? '' } };
    return {
      id,
      name: values.name ?? '',
      won,
      account: this.accounts.find({ id: values.accountId, name: values.account }, before?.accountId),
      owner: this.owners.find({ id: values.ownerId, name: values.owner, email: values.ownerEmail }, before?.ownerId),
      closedOn: values.closedOn ?? null,
      amount,
      currency: currency ?? null,
    };
  }

  write(deal: Deal): DealValues {
    return {
      ...deal,
      id: deal.id.startsWith(MADE_UP) ? null : deal.id,
      stage: 'Won',
      amount: toDecimal(deal.amount, deal.currency),
      account: this.accounts.withId(deal.accountId)?.name ?? null,
      owner: this.owners.withId(deal.ownerId)?.name ?? null,
    };
  }

  private makeUpId({ name, account, closedOn }: DealValues) {
    const key = JSON.stringify([name, account ?? null, closedOn]);
    const count = (this.timesSeen.get(key) ?? 0) + 1;
    this.timesSeen.set(key, count);
    return MADE_UP + hash('sha1', `${key} ${count}`);
  }
}
