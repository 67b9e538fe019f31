import { accountNumber, foundCompany, on } from '@defray/server/testing';
import { CAST, COMPANY_NAME, PART_NAMES, type DepartmentName } from '../cast';
import { FOUNDED, HOME_CURRENCY, TIME_ZONE, type Scene } from '../demo';

const DEPARTMENTS: { name: DepartmentName; parent?: DepartmentName; budgetAnnual: number }[] = [
  { name: 'Head office', budgetAnnual: 600_000 },
  { name: 'Finance', parent: 'Head office', budgetAnnual: 20_000 },
  { name: 'Sales', parent: 'Head office', budgetAnnual: 260_000 },
  { name: 'Export sales', parent: 'Sales', budgetAnnual: 120_000 },
  { name: 'Engineering', parent: 'Head office', budgetAnnual: 150_000 },
  { name: 'Field service', parent: 'Engineering', budgetAnnual: 45_000 },
];

const PROJECTS = [
  { name: 'Shenzhen Metro sensors', budget: 80_000, crmAccountId: 'ACC-1042' },
  { name: 'Hannover trade fair', budget: 60_000 },
  { name: '成都水务二期', budget: 35_000, crmAccountId: 'ACC-0877' },
  { name: 'Ningbo port pilot', budget: 18_000, active: false },
];

export const company: Scene = (demo) => {
  const { people } = demo;
  const { admin, employee, leaver } = people;

  demo.at(FOUNDED, async () => {
    const { admit } = await foundCompany(admin, {
      name: COMPANY_NAME,
      homeCurrency: HOME_CURRENCY,
      timeZone: TIME_ZONE,
    });
    const [first] = (await admin.listDepartments()).items;
    const ids = new Map<DepartmentName | undefined, string>();
    for (const { parent, ...body } of DEPARTMENTS) {
      const department = await (first && !parent
        ? admin.updateDepartment(on(first, body))
        : admin.createDepartment({ body: { ...body, parentId: ids.get(parent) } }));
      ids.set(body.name, department.id);

      for (const part of PART_NAMES.filter((name) => CAST[name].department === body.name)) {
        const [person, { roles, heads, bank }] = [people[part], CAST[part]];
        if (person !== admin) await admit(person, { roles, departmentId: department.id });
        if (heads) await admin.updateDepartment(on(department, { headUserId: person.id }));
        if (bank) await person.addBankAccount({ body: { bank: bank[0], number: accountNumber(bank[1]) } });
      }
    }
    await employee.addBankAccount({ body: { bank: 'CMB', number: accountNumber('0562') } });
    for (const body of PROJECTS) await admin.createProject({ body });
  });

  demo.at(FOUNDED - 1, async () => {
    await admin.updateExpenseType(on(await demo.typeNamed('Hotel'), { perItemLimit: 1500 }));
    await admin.updateExpenseType(on(await demo.typeNamed('Meals'), { perDayLimit: 300 }));
  });

  demo.at(60, () => admin.removeMember({ params: { userId: leaver.id } }));
};
