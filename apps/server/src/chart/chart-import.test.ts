import type { ImportKind } from '@defray/core';
import iconv from 'iconv-lite';
import { beforeEach, describe, expect, test } from 'vitest';
import { foundCompany, on, signUp } from '../../test';
import { startServer } from '../../test/server';

const server = await startServer();
const admin = await signUp(server.url, 'Ada Moreno');
beforeEach(() => foundCompany(admin));

const csv = (...rows: string[]) => Buffer.from(rows.join('\n'));
const preview = (kind: ImportKind, body: unknown) => admin.previewImport({ query: { kind }, body });
const apply = (kind: ImportKind, body: unknown) => admin.applyImport({ query: { kind }, body });
const verdicts = async (kind: ImportKind, body: Buffer) =>
  Object.fromEntries(
    (await preview(kind, body)).rows.map(({ row, status, problems }) => [
      row,
      [status, ...problems.map(({ code }) => code)].join(' '),
    ]),
  );
const types = async () => Object.fromEntries((await admin.listExpenseTypes()).items.map((type) => [type.name, type]));

async function subjects() {
  const { items } = await admin.listSubjects();
  return Object.fromEntries(
    items.map((subject) => [
      subject.code,
      { ...subject, parent: items.find(({ id }) => id === subject.parentId)?.code },
    ]),
  );
}

describe('subjects', () => {
  test('a GBK file from Chinese Excel finds its tree from the codes, and imports once', async () => {
    const rows = [
      '科目余额表',
      '科目编码,科目名称,余额方向',
      '6602001,管理费用-差旅费,借',
      '6602,管理费用,借',
      '6603.01,手续费,借',
      '6603,财务费用,借',
      '0410,办公设备,借',
    ];
    const file = iconv.encode(rows.join('\r\n'), 'gbk');
    await apply('subjects', file);

    const imported = await subjects();
    expect(imported).toMatchObject({
      '6602001': { name: '管理费用-差旅费', parent: '6602' },
      '6603.01': { parent: '6603' },
      '0410': { name: '办公设备', parentId: null },
    });
    expect((await preview('subjects', file)).counts).toMatchObject({ unchanged: 5, new: 0, changed: 0 });
    await apply('subjects', file);
    expect(await subjects()).toEqual(imported);
  });

  test('the preview lists a renamed subject before the new ones', async () => {
    await apply('subjects', csv('Code,Name', '7100,Rent'));
    const { rows } = await preview('subjects', csv('Code,Name', '7000,Energy', '7100,Premises'));
    expect(rows.map(({ status }) => status)).toEqual(['changed', 'new']);
  });

  test('the preview tells new, changed, unchanged, skipped and conflicting rows apart', async () => {
    const file = csv(
      '*Code,*Name,Parent',
      '7000,Rent,',
      '6110,Food,6100',
      '6120,Local transport,6100',
      ',Savings,',
      '7000,Lease,',
      '7100,Power,Nowhere',
      '8000,One,8100',
      '8100,Two,8000',
      '1400,Fixed assets,',
    );
    expect(await verdicts('subjects', file)).toEqual({
      2: 'new',
      3: 'new subject_set_aside',
      4: 'unchanged',
      5: 'skipped subject_code_missing',
      6: 'conflict listed_twice',
      7: 'error subject_parent_unclear',
      8: 'new',
      9: 'conflict subject_cycle',
      10: 'new subject_set_aside',
    });
    await expect(apply('subjects', file)).rejects.toMatchObject({ code: 'import_has_errors' });
    expect(await subjects()).not.toHaveProperty('7000');
  });

  test('nothing comes to post to an account that only shares a starter code', async () => {
    const before = await subjects();
    const file = csv('Code,Name', '6120,Depreciation Expense', '1010,Petty cash', '6130,Travel:Lodging');
    await apply('subjects', file);

    const after = await subjects();
    expect(after).toMatchObject({
      '6120-OLD': { id: (await types()).Taxi.subjectId, name: 'Local transport' },
      '1010-OLD': { id: before[1010].id, control: 'bank' },
      6120: { name: 'Depreciation Expense' },
      1010: { name: 'Petty cash', control: null },
      6130: { id: before[6130].id, name: 'Travel:Lodging' },
    });
    await apply('subjects', file);
    expect(await subjects()).toEqual(after);
  });

  test('a subject that the company named itself is renamed, with a word on what posts to it', async () => {
    const before = await subjects();
    await admin.updateSubject(on(before[6120], { name: 'Cabs' }));
    await admin.updateSubject(on(before[1010], { name: 'ICBC' }));
    expect(await verdicts('subjects', csv('Code,Name', '6120,Cab fares', '1010,ICBC current'))).toEqual({
      2: 'changed subject_renamed_paired',
      3: 'changed subject_renamed_control',
    });
  });

  test('parents may be named, and a row meant for a paired subject goes beside it', async () => {
    const file = csv(
      'Account Name,Parent Account,Account Number',
      'Stock,,14',
      'Stock,,15',
      'Parts,Stock,15.1',
      'Lunch,Travel meals,6111',
    );
    await apply('subjects', file);
    expect(await subjects()).toMatchObject({ '15.1': { parent: '15' }, 6111: { parent: '6100' } });
    expect((await verdicts('subjects', file))[5]).toBe('unchanged subject_placed_beside');
  });

  test('a point and a zero on every code is dropped, and on some of them is kept', async () => {
    await apply('subjects', csv('Code,Name', '7000.0,Rent', '7100.0,Power', 'PACK,Packing'));
    await apply('subjects', csv('Code,Name', '8.0,Staff', '8.1,Wages'));
    expect(Object.keys(await subjects())).toEqual(expect.arrayContaining(['7000', '7100', 'PACK', '8.0', '8.1']));
  });

  test('a file can turn a branch upside down', async () => {
    await apply('subjects', csv('Code,Name,Parent', 'A,Upper,', 'B,Lower,A'));
    await apply('subjects', csv('Code,Name,Parent', 'A,Upper,B', 'B,Lower,'));
    expect(await subjects()).toMatchObject({ A: { parent: 'B' }, B: { parentId: null } });
  });

  test('left-out columns stay as they are, and codes that a spreadsheet stripped of zeros are found', async () => {
    await apply(
      'subjects',
      csv('Code,Name,Parent,Export under parent', '0410,Desks,6300,yes', '6300.10,Lamps,6300,no'),
    );
    await apply('subjects', csv('Code,Name', '410,Furniture', '6300.1,Lamps'));
    const after = await subjects();
    expect(after['0410']).toMatchObject({ name: 'Furniture', parent: '6300', exportUnderParent: true });
    expect([after['410'], after['6300.1']]).toEqual([undefined, undefined]);
  });
});

describe('types with their subjects', () => {
  test('a file makes pairs and swaps them, and leaves alone what it does not name', async () => {
    const before = await types();
    await admin.updateExpenseType(on(before.Taxi, { hint: 'Airport runs', perDayLimit: 90, perItemLimit: 50 }));
    const file = csv(
      'Category;GL Code;Limit per item;Rate;Unit',
      'taxi;6110;;;',
      'Meals;6120;1.250,50;;',
      'Bicycle;6100.07;;0,25;km',
    );
    await apply('expense-types', file);

    const bicycle = (await subjects())['6100.07'];
    expect(bicycle).toMatchObject({ name: 'Bicycle', parent: '6100' });
    expect(await types()).toMatchObject({
      Taxi: { subjectId: before.Meals.subjectId, hint: 'Airport runs', perDayLimit: '90.00', perItemLimit: null },
      Meals: { subjectId: before.Taxi.subjectId, perItemLimit: '1250.50' },
      Bicycle: { subjectId: bicycle.id, entry: 'quantity', unitRate: '0.25', unit: 'km' },
    });
    expect((await preview('expense-types', file)).counts.unchanged).toBe(3);
  });

  test('rows that would break one to one are conflicts', async () => {
    const file = csv(
      'Expense type,Code,Limit per day',
      'Cabs,6120,',
      'Fuel,7000,',
      'Petrol,7000,',
      'Trips,6100,',
      'FUEL,7001,',
      'Tolls,,',
      'Tips,7002,1.005',
    );
    expect(await verdicts('expense-types', file)).toEqual({
      2: 'conflict subject_taken',
      3: 'new',
      4: 'conflict subject_taken',
      5: 'conflict subject_not_pairable',
      6: 'conflict listed_twice',
      7: 'error subject_required',
      8: 'error amount_precision',
    });
  });
});

test.each([
  ['csv', 'en'],
  ['xlsx', 'zh-CN'],
] as const)('a %s export in %s imports back unchanged, and sets up another company alike', async (format, language) => {
  await admin.createExpenseType({
    body: {
      name: '=Odd, "name"',
      subject: { code: '007.10', name: '-Odd' },
      receiptAbove: 0,
      taxDeductible: true,
      icon: 'fuel',
    },
  });
  const exported = (kind: ImportKind) => admin.exportTable({ query: { kind, format, language } });
  const files = { subjects: await exported('subjects'), 'expense-types': await exported('expense-types') };
  const kinds = ['subjects', 'expense-types'] as const;
  for (const kind of kinds)
    expect(new Set((await preview(kind, files[kind])).rows.map(({ status }) => status))).toEqual(
      new Set(['unchanged']),
    );

  const asCsv = () =>
    Promise.all(kinds.map(async (kind) => String(await admin.exportTable({ query: { kind, format: 'csv' } }))));
  const original = await asCsv();
  await foundCompany(admin);
  for (const kind of kinds) await apply(kind, files[kind]);
  expect(await asCsv()).toEqual(original);
});
