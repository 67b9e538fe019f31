import assert from 'node:assert/strict';
import { api, readFlightNumber, readTypedAmount } from '@defray/core';
import Big from 'big.js';
import { range } from 'es-toolkit';
import { unzipSync, zipSync } from 'fflate';
import { readAirShopping, recordsOf } from '../../src/flights/ndc/response';
import { readXml } from '../../src/platform/xml';
import { recordExpense } from '../claims';
import { foundCompany } from '../company';
import { ciiXml, digitalPrint, digitalXml, INVOICE, ublXml, upload } from '../invoices';
import { NDC_REPLIES } from '../ndc';
import { pdfOf, type Printed } from '../pdf';
import { signUp, type Person } from '../person';
import { AWKWARD_STRINGS } from './awkward';
import type { Dice } from './dice';
import type { Outcomes } from './outcomes';

const PIECES = [
  ...AWKWARD_STRINGS,
  ...['&#0;', '&#xD800;', '&#x110000;', '<![CDATA[', '<a>', ',', ';', '\n', '\t', '(', '-'],
];
const ECB_XML = '<Envelope><Cube><Cube time="2027-01-04"><Cube currency="USD" rate="1.0876"/></Cube></Cube></Envelope>';
const RECEIPT = ['Corner Cafe', 'Date: 04/01/2027', 'Subtotal 10.00', 'Tax 0.80', 'Total $10.80', 'Cash 20.00'];

/** Mostly swaps whole values, which keeps the file well-formed. Otherwise it cuts, repeats or inserts anywhere. */
function mutate(text: string, { pick, below, oneIn }: Dice): string {
  return range(1 + below(3)).reduce((mutant) => {
    const values = [...mutant.matchAll(/<\w/.test(mutant) ? /(?<=>)[^<\s][^<]*|(?<==")[^"]+/g : /[^,\s]+/g)];
    const value = oneIn(5) ? undefined : pick(values);
    const start = value?.index ?? below(mutant.length + 1);
    const end = start + (value?.[0].length ?? below(20));
    const piece = oneIn(5)
      ? mutant
          .slice(start, end)
          .slice(0, 50)
          .repeat(pick([0, 2, 500]))
      : pick(PIECES);
    return mutant.slice(0, start) + piece + mutant.slice(end);
  }, text);
}

async function fuzzInvoice(person: Person, dice: Dice, outcomes: Outcomes) {
  const print = dice.pick([digitalPrint(INVOICE), RECEIPT.map((text, row): Printed => [text, 40, 40 + 20 * row])]);
  const input = dice.oneIn(2)
    ? mutate(String(dice.pick([digitalXml, ublXml, ciiXml])(INVOICE)), dice)
    : print.map(([text, ...place]): Printed => [dice.oneIn(4) ? mutate(text, dice) : text, ...place]);
  await outcomes.of('invoices', input, async () => {
    const file = await upload(person, typeof input === 'string' ? Buffer.from(input) : pdfOf([input]));
    // A reading that cannot be stored stays pending.
    for (let asked = 0; (await person.getFileReading({ params: file })).kind === 'pending'; asked++) assert(asked < 3);
    await recordExpense(person, { receiptPaths: [file.path] });
  });
}

async function fuzzTable(admin: Person, dice: Dice, outcomes: Outcomes) {
  const kind = dice.pick(api.previewImport.query.shape.kind.options);
  const format = dice.pick(['csv', 'xlsx'] as const);
  const template = (await admin.downloadImportTemplate({ query: { kind, format } })) as Buffer;
  const parts = format === 'xlsx' ? unzipSync(template) : undefined;
  const part = dice.pick(Object.keys(parts ?? {}).filter((name) => /sheet1|sharedStrings/.test(name)));
  const clean =
    kind === 'rates' && !parts && dice.oneIn(2) ? ECB_XML : Buffer.from(parts?.[part] ?? template).toString();
  const input = mutate(clean.replaceAll(',,CNY', ',7.2,CNY'), dice);
  const body = parts ? zipSync({ ...parts, [part]: Buffer.from(input) }) : Buffer.from(input);
  await outcomes.of(`${kind} as ${format}`, input, async () => {
    await admin.previewImport({ query: { kind }, body });
    await admin.applyImport({ query: { kind }, body });
    await admin.exportTable({ query: { kind, format } });
  });
}

/** Gives `times` damaged inputs each to the readers of invoices, tables, airlines' replies and typed values. */
export async function fuzzParsers(url: string, dice: Dice, outcomes: Outcomes, times: number): Promise<void> {
  const { admin } = await foundCompany(await signUp(url, 'Ada Moreno'));
  for (let time = 0; time < times; time++) {
    await fuzzInvoice(admin, dice, outcomes);
    await fuzzTable(admin, dice, outcomes);

    const reply = mutate(dice.pick(Object.values(NDC_REPLIES)), dice);
    await outcomes.of('fares', reply, () => {
      const read = readAirShopping(readXml(Buffer.from(reply)));
      return read && recordsOf(read);
    });

    const typed = mutate(dice.pick(['1,234.50', '-1 234,5', '１２．５', 'CA 1501']), dice);
    await outcomes.of('typed values', typed, () => [Big(readTypedAmount(typed, 2) ?? 0), readFlightNumber(typed)]);
  }
}
