import { api, fields, type Route } from '@defray/core';
import { isPlainObject, memoize, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { approvedClaim, paidAdvance } from '../advances';
import { draftClaim, on, recordExpense, submitClaim } from '../claims';
import { accountNumber, staffedCompany, type Staff } from '../company';
import { upload } from '../invoices';
import { send } from '../person';
import { AWKWARD_VALUES } from './awkward';
import type { Dice } from './dice';
import type { Outcomes } from './outcomes';
import { Values } from './values';

const FUZZED_ROUTES = Object.entries<Route>(api).filter(([, { events }]) => !events);

/** Reads come first and give real ids. What could end a session or a membership comes last. */
const turnOf = ({ method, path, params }: Route) =>
  method !== 'GET' && /^\/(auth|me|members|company|companies)\b/.test(path)
    ? 5 + Number(method === 'DELETE' || /leave|sign-out|delete/.test(path))
    : method === 'DELETE'
      ? 4
      : Number(method !== 'GET') + (params ? 2 : 0);

async function furnish(staff: Staff, values: Values) {
  const { employee, cashier } = staff;
  const claims = [
    await draftClaim(employee),
    await submitClaim(employee),
    await approvedClaim(staff, employee, '100'),
    await cashier.payDocument(on(await approvedClaim(staff, employee, '100'))),
  ];
  const advances = [await paidAdvance(staff, employee, '500'), await employee.saveAdvance()];
  const trip = await employee.saveTravelRequest();
  const file = await upload(employee, Buffer.from('receipt'));
  const codes = ['USD', 'CNY', 'JPY', 'PEK', 'SHA'];
  values.learn('', { claims, advances, 'travel-requests': trip, documents: [claims, advances, trip], files: file });
  values.learn('', { lines: await recordExpense(employee), receiptPaths: file.path, number: accountNumber() });
  values.learn('', { from: codes, to: codes, currency: ['USD', 'JPY', 'KWD'], flightNo: 'CA1501' });
}

const described = memoize((schema: z.ZodType) => z.toJSONSchema(schema, { io: 'input' }));

function requestFor(route: Route, values: Values, dice: Dice) {
  const make = (schema?: z.ZodType, name?: string) => schema && values.make(described(schema), name);
  const path = route.path.replace(/([\w-]+)\/:(\w+)/g, (_, collection: string, name: string) => {
    const schema = route.params?.shape[name];
    const fitting = schema === fields.id ? values.id(name === 'id' ? collection : name) : make(schema, name);
    const text = String(dice.oneIn(20) ? dice.pick(AWKWARD_VALUES) : fitting);
    return `${collection}/${encodeURIComponent(Buffer.from(text).toString()) || '%ff'}`;
  });
  const body = route.body === fields.bytes ? Buffer.from(String(dice.pick(AWKWARD_VALUES))) : make(route.body);
  const query = make(route.query);
  // A query string can only encode an object. Spreading a string would send one parameter per character.
  return { path, query: isPlainObject(query) ? query : {}, body };
}

/** Calls every route of the table `times` times in a new company. */
export async function fuzzRequests(url: string, dice: Dice, outcomes: Outcomes, times: number): Promise<void> {
  const staff = await staffedCompany(url);
  const values = new Values(dice);
  await furnish(staff, values);
  const turns = FUZZED_ROUTES.map(([name, route]) => ({ name, route, turn: turnOf(route), lot: dice.below(1000) }));
  for (const { name, route } of sortBy(turns, ['turn', 'lot']))
    for (let time = 0; time < times; time++) {
      const anyone = ['employee', 'employee', 'employee', 'leader', 'accountant', 'cashier', 'admin'] as const;
      const role = dice.pick(typeof route.access === 'string' ? anyone : route.access);
      const request = requestFor(route, values, dice);
      const reply = await outcomes.of(name, { role, ...request }, () => send(staff[role], { route, ...request }));
      values.learn(route.path.split('/').findLast((part) => !part.startsWith(':')) ?? '', reply);
    }
}
