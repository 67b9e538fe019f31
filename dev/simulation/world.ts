import type { Role } from '@defray/core';
import { Clock } from '@defray/server';
import { accountNumber, foundCompany, signUp, type Person } from '@defray/server/testing';
import { Database } from '../../apps/server/src/platform/database/database';
import { scratchDatabase } from '../../apps/server/test/scratch-database';
import { startStandIn } from '../stand-in/stand-in';
import { prepareInvariants } from './checks';
import { Dice } from './dice';
import { Firm } from './firm';
import { Network } from './network';
import { takeSnapshot } from './snapshot';

const NAMES = ['Ada', 'Bo', 'Cy', 'Di', 'Ed', 'Flo', 'Gus'];

/** A full office, one where roles fall to the admin, and one of two. Each is founded by the next person, so all overlap. */
const COMPANIES: { homeCurrency: string; timeZone: string; staff: Role[] }[] = [
  { homeCurrency: 'CNY', timeZone: 'Asia/Shanghai', staff: ['leader', 'leader', 'accountant', 'cashier', 'employee'] },
  { homeCurrency: 'JPY', timeZone: 'Pacific/Auckland', staff: ['leader', 'accountant'] },
  { homeCurrency: 'KWD', timeZone: 'America/Los_Angeles', staff: ['employee'] },
];

/** It starts just before a new year, and moves only when it is told to. */
class SimulatedClock extends Clock {
  ms = Date.parse('2030-12-10T02:10:00Z');

  override now() {
    return new Date(this.ms);
  }
}

async function found([admin, ...others]: Person[], { staff, ...settings }: (typeof COMPANIES)[number]) {
  if (!admin) throw new Error('There are more companies than people');
  const { company, admit, typeNamed } = await foundCompany(admin, settings);
  const sales = await admin.createDepartment({ body: { name: 'Sales', budgetAnnual: 2000 } });
  const north = await admin.createDepartment({ body: { name: 'North', parentId: sales.id } });
  const atlas = await admin.createProject({ body: { name: 'Atlas', budget: 1000 } });
  const beacon = await admin.createProject({ body: { name: 'Beacon' } });
  for (const [index, person] of others.slice(0, staff.length).entries()) {
    await admit(person, { roles: staff.slice(index, index + 1), departmentId: index % 2 ? sales.id : north.id });
    await person.addBankAccount({ body: { number: accountNumber() } });
  }
  await admin.updateExpenseType({ params: typeNamed('Train'), body: { taxDeductible: true } });
  return {
    ...{ ...settings, id: company.id, inviteCode: company.inviteCode ?? '' },
    typeIds: ['Meals', 'Taxi', 'Train'].map((name) => typeNamed(name).id),
    departmentIds: [sales.id, north.id],
    projectIds: [atlas.id, beacon.id],
  };
}

async function populate({ url, app }: Awaited<ReturnType<typeof startStandIn>>, dice: Dice, clock: SimulatedClock) {
  const db = app.get(Database);
  const people = await Promise.all(NAMES.map((name) => signUp(url, name)));
  const userIds = people.map(({ id }) => id);
  const firms: Firm[] = [];
  for (const [index, company] of COMPANIES.entries()) {
    const fixtures = await found(people.slice(index * 2), company);
    firms.push(new Firm({ ...fixtures, userIds }, dice, clock, await takeSnapshot(db, fixtures.id)));
  }
  const network = new Network(url, people);
  return { app, db, dice, clock, firms, network, checkInvariants: await prepareInvariants(db) };
}

export type World = Awaited<ReturnType<typeof populate>>;

/** A server and a database of their own, with three companies, for as long as `work` takes. */
export async function withWorld(seed: number, work: (world: World) => Promise<void>): Promise<void> {
  const database = await scratchDatabase();
  const clock = new SimulatedClock();
  const environment = { DATABASE_URL: database?.url, DEFRAY_RATE_MODULE: '' };
  const server = await startStandIn(environment, { clock, inMemory: !database });
  try {
    await work(await populate(server, new Dice(seed), clock));
  } finally {
    await server.stop();
    await database?.drop();
  }
}
