import { on, type Person } from '@defray/server/testing';
import { FOUNDED, type Purchase, type Scene } from '../demo';
import { banquet, flight, hotel, supplies, taxi, train } from '../purchases';

const policyWith = (hotelLimit: string) => `Spend the company’s money as you would your own, and claim within 30 days.

## Before you travel
1. Raise a travel request, and wait for its approval.
2. Compare fares, and give a reason if you do not take the lowest.
3. Ask for an advance if the trip will cost more than ¥3,000.

## Hotels and meals
- Hotels are paid up to **${hotelLimit} a night**.
- Meals are paid up to **¥300 a day**.
- When you pay for colleagues, name them on the expense.

## Receipts
- Ask for an e-invoice made out to Lanting Instruments.
- A photo is enough. There is no need to hand in paper.`;

/** Grades, two versions of the policy, split claims, and two projects that are running out of money. */
export const control: Scene = (demo) => {
  const { admin, colleague, technician, salesperson, leader, salesLeader, accountant, director } = demo.people;
  const targets = new Map<string, { targetType: 'dept' | 'project'; targetId: string }>();
  const split = (ratios: Record<string, number>) =>
    [...targets].flatMap(([name, target]) => (ratios[name] ? { ...target, ratio: ratios[name] } : []));

  demo.at(FOUNDED - 2, async () => {
    await admin.publishPolicy({ body: { body: policyWith('¥1,200') } });
    for (const [name, budget] of Object.entries({ 'Lab refit': 6000, 'Guangzhou expo': 4000 }))
      targets.set(name, {
        targetType: 'project',
        targetId: (await admin.createProject({ body: { name, budget } })).id,
      });
    for (const { id, name } of (await admin.listDepartments()).items)
      targets.set(name, { targetType: 'dept', targetId: id });

    const grade = async (name: string, people: { id: string }[]) =>
      (await admin.createGrade({ body: { name, memberIds: people.map(({ id }) => id) } })).id;
    const managers = await grade('Manager', [leader, salesLeader, accountant]);
    const directors = await grade('Director', [director]);
    const hotels = { [managers]: { perItemLimit: 1800 }, [directors]: { perItemLimit: 2400 } };
    await admin.updateExpenseType(on(await demo.typeNamed('Hotel'), { gradeLimits: hotels }));
    const meals = {
      gradeLimits: { [directors]: { perDayLimit: 500 } },
      personLimits: { [technician.id]: { perDayLimit: 360 } },
    };
    await admin.updateExpenseType(on(await demo.typeNamed('Meals'), meals));
  });
  demo.at(4, () => admin.publishPolicy({ body: { body: policyWith('¥1,500'), summary: 'Hotel limits changed' } }));

  const splitClaim = (filer: Person, title: string, ratios: Record<string, number>, purchases: Purchase[]) => () =>
    demo.draft(filer, { title, allocations: split(ratios) }, purchases);
  demo.file(
    20,
    colleague,
    splitClaim(colleague, 'Lab benches', { 'Lab refit': 100 }, [supplies('Antistatic benches', 4200)]),
  );
  demo.file(
    14,
    salesperson,
    splitClaim(salesperson, '广州展位物料', { 'Guangzhou expo': 100 }, [supplies('展板、画册', 3300)]),
  );

  const survey = [train('Shanghai–Hefei', 412), hotel('Swan Lake Inn', 688), supplies('Probe set', 1000)];
  demo.file(
    1,
    colleague,
    splitClaim(colleague, 'Hefei supplier audit', { Engineering: 60, 'Lab refit': 40 }, survey),
    leader,
  );
  const expo = [flight('Shanghai–Guangzhou', 1180), taxi(96)];
  const setUp = splitClaim(salesperson, 'Guangzhou expo set-up', { 'Guangzhou expo': 100 }, expo);
  demo.file(1, salesperson, setUp, salesLeader);
  const visit = [banquet('Pearl River House', 860), supplies('Test leads', 340)];
  demo.at(0, splitClaim(colleague, 'Calibration workshop', { Engineering: 50, Sales: 30, 'Lab refit': 20 }, visit));
};
