import { attach, expectShown, fill, press, sheet, visit } from './support/controls';
import { expect, test } from './support/test';

test('an admin imports a fare sheet, tries it, switches the stub off and sets the policy', async ({ staff, open }) => {
  const page = await open(staff.admin, '/settings/fares');
  await press(page, /^Import fares/);
  const buffer = Buffer.from('出发地,目的地,航班号,起飞时间,含税价,平台\n北京,上海,ca 1501,8:00,"1,190",协议价');
  await attach(page, 'Choose a file', { name: 'fares.csv', mimeType: 'text/csv', buffer });
  await press(page, 'Import 1 row');
  await expectShown(page, '1 fare');

  await press(page, /^Fare sheet/);
  await press(page, 'Try a search');
  await expectShown(sheet(page), /1 price in/);
  await press(sheet(page), 'Close');

  await page.getByRole('switch', { name: 'Sample fares' }).click();
  await press(page, 'Edit');
  await fill(page, 'Above the lowest fare, in %', '15%');
  await press(page, 'Save');
  await expect(sheet(page)).toBeHidden();
  await visit(page, '/settings/fares');
  await expectShown(page, 'one above ¥1,150 needs a reason');

  const { items } = await staff.employee.searchFlights({ query: { from: 'BJS', to: 'SHA', date: '2030-03-04' } });
  expect(items).toMatchObject([{ flightNo: 'CA1501', offers: [{ platform: '协议价', price: 1190 }] }]);
});
