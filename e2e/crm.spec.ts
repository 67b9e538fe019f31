import { approvedClaim, on, opportunity, staffedCompany, startCrm } from '@defray/server/testing';
import { launch, scratchFolder } from '../dev/servers';
import { attach, expectShown, fill, press, sheet, visit } from './support/controls';
import { expect, test } from './support/test';

test('an admin imports deals and matches their owner, who then sees earning beside spending', async ({
  staff,
  open,
}) => {
  await staff.cashier.payDocument(on(await approvedClaim(staff, staff.employee, '500')));
  await staff.admin.createProject({ body: { name: 'Quay' } });
  const page = await open(staff.admin, '/settings/crm');
  await expectShown(page, /DEFRAY_CRM_ORIGINS/);
  await press(page, /^Import deals/);
  const rows = [
    'Gauges,Won,20000,CNY,2026-03-04,Harbour,L. Wu',
    'Pumps,Won,100,AED,2026-03-05,Gulf,Jun Park',
    'Valves,Proposal,100,CNY,2026-03-05,Gulf,Jun Park',
  ];
  const buffer = Buffer.from(['Deal,Stage,Amount,Currency,Date,Account,Owner', ...rows].join('\n'));
  await attach(page, 'Choose a file', { name: 'deals.csv', mimeType: 'text/csv', buffer });
  await press(page, 'Import 2 rows');
  await expectShown(page, /no AED rate/);

  await press(page, /^Owners and members/);
  await press(page, /^L\. Wu/);
  await sheet(page)
    .getByRole('radio', { name: /Lin Wu/ })
    .click();
  await expectShown(page, 'Counts for Lin Wu');
  await page.getByRole('tab', { name: /^Accounts/ }).click();
  await press(page, /^Harbour/);
  await sheet(page).getByRole('checkbox', { name: /Quay/ }).click();
  await press(page, 'Done');
  await expectShown(page, 'Project: Quay');

  const own = await open(staff.employee, '/reports?report=sales&period=all');
  await expectShown(own, '¥20,000.00', /2\.5%/);
  await expect(own.getByText(/AED/)).toHaveCount(0);
  await press(own, /^Lin Wu/);
  await expectShown(own, 'Gauges');
  await own.getByRole('tab', { name: 'Spending' }).click();
  await expectShown(own, /^CL-/);
});

test('an admin tests, links, syncs and disconnects EspoCRM', async ({ open }) => {
  const crm = await startCrm();
  const server = await launch({ DEFRAY_DATA_DIR: scratchFolder(), DEFRAY_CRM_ORIGINS: crm.origin });
  try {
    crm.opportunities = [opportunity('a'), opportunity('b')];
    const page = await open((await staffedCompany(server.url)).admin, '/settings/crm');
    await press(page, /^Connect a CRM/);
    await fill(page, 'Address', crm.url);
    await fill(page, 'API key', 'mistyped');
    await press(page, 'Test');
    await expectShown(sheet(page), /did not accept the key/);
    await fill(page, 'API key', crm.key);
    await press(page, 'Test');
    await expectShown(sheet(page), /2 won deals/);
    await press(page, 'Save and sync');
    await expectShown(page, /2 new/);

    crm.opportunities.pop();
    await press(page, 'Sync now');
    await expectShown(page, /1 no longer won/);
    crm.stop();
    await press(page, 'Sync now');
    await expectShown(page, /could not be reached/);

    await visit(page, '/settings/crm');
    await press(page, /^EspoCRM/);
    await press(page, 'Disconnect');
    await press(sheet(page), 'Disconnect');
    await expectShown(page, 'Connect a CRM');
    await page.close();
  } finally {
    crm.stop();
    await server.stop();
  }
});
