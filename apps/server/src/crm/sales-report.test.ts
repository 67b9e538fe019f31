import { describe, expect, test } from 'vitest';
import { approveAll, foundCompany, on, signUp, staffedCompany, submitClaim } from '../../test';
import { dealsFile, earned, sales, salesRows } from '../../test/sales';
import { startServer } from '../../test/server';

const server = await startServer();
const newAdmin = async () => (await foundCompany(await signUp(server.url, 'Lin Wu'))).admin;

describe('the sales report', () => {
  test('converts at the rate of the close date, and never counts a deal without one', async () => {
    const admin = await newAdmin();
    await admin.saveRate({ body: { from: 'USD', rate: '7.20', date: '2026-03-01' } });
    await admin.saveRate({ body: { from: 'USD', rate: '9', date: '2026-03-05' } });
    await admin.applyImport(
      dealsFile('Deal,Stage,Amount,Currency,Date', '=1+1,Won,100,USD,2026-03-04', 'B,Won,5000,JPY,2026-03-03'),
    );
    const unconverted = [{ currency: 'JPY', amount: '5000', deals: 1, since: '2026-03-03' }];
    expect(await sales(admin)).toMatchObject({ total: '720.00', unconverted });
    const exported = async (content) =>
      String(await admin.exportReport({ query: { report: 'sales', format: 'csv', content } }));
    expect(await exported('rows')).toMatch(/Not counted.*5,000/);
    expect(await exported('lines')).toMatch(/'=1\+1"?,720\.00,100\.00,USD.*B,,5000,JPY/s);

    await admin.saveRate({ body: { from: 'JPY', rate: '0.05', date: '2026-03-03' } });
    expect(await sales(admin)).toMatchObject({ total: '970.00', unconverted: [] });
    await admin.updateCompany({ body: { homeCurrency: 'USD' } });
    expect(await earned(admin)).toBe('134.72');
  });

  test('agrees with the spending report in every grouping, and shows each their own', async () => {
    const { admin, employee, leader, accountant, cashier } = await staffedCompany(server.url);
    const project = (name: string, crmAccountId?: string) => admin.createProject({ body: { name, crmAccountId } });
    const projects = [
      await project('Quay', 'H'),
      await project('Crane', 'H'),
      await project('Line 4', 'M'),
      await project('Fair'),
    ];
    for (const [index, target] of [...projects, undefined].entries()) {
      const allocations = target && [{ targetType: 'project', targetId: target.id, ratio: '100' }];
      const claim = await submitClaim(employee, { allocations }, { amount: String(2 ** index) });
      await cashier.payDocument(on(await approveAll(claim, [leader, accountant, admin])));
    }
    await admin.applyImport(
      dealsFile(
        'Deal,Account,Account ID,Owner,Amount,Stage,Date',
        ...['quay,Harbour,H,Lin Wu,4000', 'Spares,Harbour,H,Jun Park,2000', 'Signals,Metro,M,A. Silva,1000'].map(
          (row) => `${row},Won,2026-03-04`,
        ),
      ),
    );

    expect(await salesRows(admin, 'customer')).toEqual([
      ['Harbour', '6000.00', '3.00'],
      ['Metro', '1000.00', '4.00'],
      [null, '0.00', '24.00'],
    ]);
    expect((await salesRows(admin, 'project')).slice(0, 3)).toEqual([
      ['Quay', '4000.00', '1.00'],
      [null, '2000.00', '16.00'],
      ['Line 4', '1000.00', '4.00'],
    ]);
    const spending = await admin.getSpendingReport();
    for (const by of ['person', 'project', 'customer', 'month']) {
      const report = await sales(admin, { by });
      expect(report).toMatchObject({ total: '7000.00', against: spending.total });
      for (const { id, amount, against } of report.rows)
        for (const [side, figure] of Object.entries({ earning: amount, spending: against })) {
          const { items } = await admin.listReportLines({ query: { report: 'sales', by, side, row: id ?? '-' } });
          expect(items.reduce((sum, line) => sum + Number(line.amount), 0)).toBe(Number(figure));
        }
    }

    expect(await salesRows(employee, 'person')).toEqual([['Lin Wu', '4000.00', '31.00']]);
    expect((await employee.listReportLines({ query: { report: 'sales', row: leader.id } })).items).toEqual([]);
    expect([await earned(leader), await earned(cashier)]).toEqual(['6000.00', '0.00']);
    await admin.matchCrmOwner({ body: { id: 'A. Silva', userId: cashier.id } });
    expect(await earned(cashier)).toBe('1000.00');
  });
});
