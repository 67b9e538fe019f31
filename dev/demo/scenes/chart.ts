import { randomUUID } from 'node:crypto';
import { customValue } from '@defray/core';
import { on } from '@defray/server/testing';
import { FOUNDED, type Scene } from '../demo';
import { hotel } from '../purchases';

const SUBJECTS = `Account code,Account name,Parent
6230,Trade fairs,6200
6240,Samples,6200
6340,Postage and couriers,6300
6350,Software subscriptions,6300
6400,Staff costs,
6410,Team events,6400
6420,Staff welfare,6400
1020,Second bank account,`;

/** The accountant brings in her chart, and shapes types of her own over the months. */
export const chart: Scene = (demo) => {
  const { accountant, admin, colleague, employee, leader } = demo.people;

  async function subjectId(code: string) {
    return (await accountant.listSubjects()).items.find((subject) => subject.code === code)?.id;
  }

  async function answers(typeName: string, ...values: unknown[]) {
    const { customFields } = await demo.typeNamed(typeName);
    return customFields.map((field, index) => customValue.parse({ ...field, value: values[index] }));
  }

  demo.at(FOUNDED - 1, async () => {
    await accountant.applyImport({ query: { kind: 'subjects' }, body: Buffer.from(SUBJECTS) });
    const departments = (await accountant.listDepartments()).items;
    await accountant.createExpenseType({
      body: {
        name: 'Team meals',
        icon: 'coffee',
        colour: 'violet',
        subjectId: await subjectId('6420'),
        hint: 'The most senior person at the table pays',
        perItemLimit: 120,
        customFields: [
          { label: 'Occasion', kind: 'choice', choices: ['Late shift', 'Project milestone', 'Welcome or farewell'] },
        ],
      },
    });
    await accountant.createExpenseType({
      body: {
        name: 'Samples',
        icon: 'package',
        colour: 'warning',
        subjectId: await subjectId('6240'),
        invoiceNoAbove: 500,
        departmentIds: departments.filter(({ name }) => name === 'Sales').map(({ id }) => id),
      },
    });
    await accountant.createExpenseType({
      body: { name: 'Couriers', icon: 'package', subjectId: await subjectId('6340') },
    });
  });

  demo.at(90, async () => accountant.updateExpenseType(on(await demo.typeNamed('Couriers'), { archived: true })));
  demo.at(45, async () =>
    accountant.updateExpenseType(on(await demo.typeNamed('Team meals'), { subjectId: await subjectId('6410') })),
  );
  demo.at(12, async () =>
    admin.updateExpenseType(on(await demo.typeNamed('Team meals'), { perItemLimit: 150, receiptAbove: 0 })),
  );

  async function siteTest() {
    const claim = await demo.draft(colleague, { title: 'Jiaxing site test' }, [
      { ...hotel('South Lake Inn', 876), line: { days: 2 } },
      {
        type: 'Team meals',
        merchant: 'Canal Kitchen',
        items: { 'Dinner for three': '396.00' },
        line: {
          sharedWithIds: [employee.id, demo.people.technician.id],
          customValues: await answers('Team meals', 'Project milestone'),
        },
      },
    ]);
    const drive = await colleague.saveLine({
      params: { id: randomUUID() },
      body: {
        date: demo.date(-1),
        typeId: (await demo.typeNamed('Mileage')).id,
        quantity: '196',
        customValues: await answers('Mileage', 'Shanghai to Jiaxing and back'),
      },
    });
    return colleague.saveClaim({
      body: { id: claim.id, title: claim.title, lineIds: [...claim.lines, drive].map(({ id }) => id) },
    });
  }
  demo.file(1, colleague, siteTest, leader);
};
