import { dateIn, shiftDate } from '@defray/core';
import { approvedTrip, draftTrip, on, recordExpense, staffedCompany } from '@defray/server/testing';
import type { Page } from '@playwright/test';
import { drawReceipt } from '../dev/receipt';
import { launch, scratchFolder } from '../dev/servers';
import { approve, namePerson, submit } from './support/claims';
import { attach, button, expectShown, fill, pick, press, sheet, visit } from './support/controls';
import { expect, test } from './support/test';

const DAY = shiftDate(dateIn('Asia/Shanghai', new Date()), 30);
const yuan = (price: string | null) => `¥${Number(price).toLocaleString('en')}`;

async function planOneWay(page: Page, date: string) {
  await fill(page, 'Purpose', 'Shanghai trade fair');
  await page.getByRole('tab', { name: 'One way' }).click();
  await pick(page, /^From/, /^Beijing PEK, PKX/, 'beijing');
  await pick(page, /^To/, /^Shanghai \w{3}, \w{3}/, '上海');
  await page.getByLabel('Leaves').fill(date);
  await press(page, /Choose flight/);
}

test('check 12: flights are listed with each platform’s price, and the chosen one is stored', async ({
  staff,
  open,
}) => {
  const { items } = await staff.employee.searchFlights({ query: { from: 'BJS', to: 'SHA', date: DAY } });
  const flight = items.find(({ flightNo }) => flightNo === 'CA1501');
  const offers = flight?.offers.filter(({ cabin, homePrice }) => cabin === 'economy' && homePrice) ?? [];
  expect(offers.length).toBeGreaterThan(1);

  const page = await open(staff.employee);
  await press(page, 'New');
  await press(sheet(page), /^Travel request/);
  await planOneWay(page, DAY);
  await press(page, /CA1501/);
  for (const { platform, homePrice } of offers)
    await expect(page.getByRole('radio', { name: new RegExp(`^${platform}.*${yuan(homePrice)}`) })).toBeVisible();
  await press(page, 'Choose');
  await page.reload();
  await expectShown(page, 'CA1501 · 08:00');

  expect(await staff.leader.getDocument(on(await submit(page)))).toMatchObject({
    estCost: offers[0]?.homePrice,
    flightChoice: {
      flightNo: 'CA1501',
      depart: `${DAY}T08:00`,
      platform: offers[0]?.platform,
      price: offers[0]?.price,
    },
  });
});

test('with no stub, a fare sheet and a quote carry a trip to its claim, the same in every time zone (C15)', async ({
  open,
}) => {
  const server = await launch({ DEFRAY_DATA_DIR: scratchFolder() });
  const { admin, employee, leader, typeNamed } = await staffedCompany(server.url);
  await admin.applyImport({
    query: { kind: 'fares' },
    body: Buffer.from('From,To,Flight,Departs,Arrives,Platform,Price\nPEK,SHA,CA1501,00:35,02:45,X,1260'),
  });
  const date = `${new Date().getFullYear() + 1}-03-04`;
  const chosen = [/Beijing → Shanghai · 4\sMar/, 'CA1501 · 00:35', 'Y · Self-reported', '¥1,190'];

  const page = await open(employee, '/travel-requests/new');
  await planOneWay(page, date);
  await press(page, 'Add a quote');
  await fill(page, 'Flight number', 'ca 1501');
  await fill(page, 'Leaves at', '0:35');
  await fill(page, 'Platform', 'Y');
  await fill(page, 'Price for one', '1,190');
  const buffer = await drawReceipt({ merchant: 'Y', date, currency: 'CNY', items: { CA1501: '1190.00' } });
  await attach(page, /^Add a screenshot/, { name: 'fare.jpg', mimeType: 'image/jpeg', buffer });
  await expectShown(page, 'fare.jpg');
  await press(page, 'Save');
  await expect(page.getByRole('radio', { name: /^X.*¥1,260/ })).toBeVisible();
  await press(page, 'Choose');
  await expectShown(page, ...chosen);
  const trip = await submit(page);

  const abroad = await open(leader, trip.path, { timezoneId: 'America/Los_Angeles' });
  await expectShown(abroad, ...chosen, 'The lowest of 2 prices');
  await expect(button(abroad, 'View fare.jpg').locator('img')).toBeVisible();
  await press(abroad, 'Check today’s price');
  await expectShown(abroad, 'Today it is ¥1,260 at X');
  await approve(abroad);

  await recordExpense(employee, { amount: 1240, merchant: 'CA1501', typeId: typeNamed('Flights').id });
  await recordExpense(employee, { amount: 86, merchant: 'Another day’s taxi', typeId: typeNamed('Taxi').id });
  await visit(page, trip.path);
  await press(page, 'Claim expenses');
  await expectShown(page, '¥50 above the quoted ¥1,190');
  expect(await employee.getDocument(on(await submit(page)))).toMatchObject({
    title: 'Shanghai trade fair',
    travelRequestId: trip.id,
    totalHome: '1240.00',
  });
  await Promise.all([page.close(), abroad.close()]);
  await server.stop();
});

test('Back returns to the trip after its claim is submitted', async ({ staff, open }) => {
  const trip = await approvedTrip(staff.employee, [staff.leader]);
  await recordExpense(staff.employee, { date: trip.start });
  const page = await open(staff.employee, `/documents/${trip.id}`);
  await press(page, 'Claim expenses');
  await submit(page);

  await press(page, 'Back');

  await expect(page).toHaveURL(new RegExp(trip.id));
});

test('offline, Flight compare says so and takes an estimate, which syncs later', async ({
  staff,
  open,
  expectedErrors,
}) => {
  expectedErrors.push(/ERR_INTERNET_DISCONNECTED/);
  const trip = await draftTrip(staff.employee);
  const page = await open(staff.employee, `/travel-requests/${trip.id}`);
  await expect(button(page, /Choose flight/)).toBeVisible();
  await page.context().setOffline(true);

  await press(page, /Choose flight/);
  await expectShown(page, 'Fares unavailable offline');
  await press(page, 'Enter an estimate');
  await fill(page, 'For one traveller (CNY)', '1300');
  await press(page, 'Save');
  await expectShown(page, '¥1,300.00');

  await page.context().setOffline(false);
  await expect.poll(() => staff.employee.getDocument(on(trip))).toMatchObject({ estCost: '1300.00' });
});

test('a return trip is planned for a colleague, leg by leg, and a moved leg loses its fare', async ({
  staff,
  open,
}) => {
  const omar = await staff.hire('Omar Haddad', { leaderUserId: staff.leader.id });
  const page = await open(staff.employee, '/travel-requests/new');
  await press(page, 'Change');
  await namePerson(page, 'Applicant', 'Omar Haddad');
  await expectShown(page, 'Omar Haddad’s expense, charged to Omar Haddad (General).');
  await fill(page, 'Purpose', 'Chengdu handover');
  await pick(page, /^From/, /^Beijing PEK, PKX/, 'bj');
  await pick(page, /^To/, /^Chengdu \w{3}, \w{3}/, 'chengdu');
  await page.getByLabel('Leaves').fill(DAY);
  await page.getByLabel('Returns').fill(shiftDate(DAY, 2));

  await press(page, /^Beijing → Chengdu/);
  await press(page, /CA1885/);
  await press(page, 'Choose');
  await fill(sheet(page), 'Reason (required)', 'He teaches until five');
  await press(sheet(page), 'Choose');
  await expectShown(page, 'Leg 2 of 2', '¥3,070 in fares so far');
  await press(page, 'Choose');
  await expectShown(page, '¥3,070.00');

  await page.getByLabel('Returns').fill(shiftDate(DAY, 3));
  await expectShown(page, 'The fare for MU5152 was cleared', '¥1,890.00');
  await press(page, 'Undo');
  const trip = await submit(page);
  await expectShown(page, /CA1885 is ¥570 above the lowest comparable fare.*He teaches until five/);
  expect(await omar.getDocument(on(trip))).toMatchObject({
    filedById: staff.employee.id,
    applicantId: omar.id,
    travellerIds: [omar.id],
    end: shiftDate(DAY, 2),
    estCost: '3070.00',
  });
});

test('a double tap on Choose takes one leg’s fare only', async ({ staff, open }) => {
  const legs = [
    { from: 'BJS', to: 'SHA', date: DAY },
    { from: 'SHA', to: 'BJS', date: shiftDate(DAY, 2) },
  ];
  const trip = await staff.employee.saveTravelRequest({ body: { legs } });
  const page = await open(staff.employee, `/flights?trip=${trip.id}`);
  await button(page, 'Choose').dblclick({ delay: 80 });
  await expect(button(page, 'Choose')).toBeEnabled();
  await expectShown(page, 'Leg 2 of 2');
});

test('Claim all links the trip within which the expenses fall', async ({ staff: { employee, leader }, open }) => {
  const trip = await approvedTrip(employee, [leader]);
  await recordExpense(employee, { date: trip.start ?? '' });
  const page = await open(employee);
  await press(page, 'Claim all');
  await expectShown(page, `${trip.number}`);
  expect(await employee.getDocument(on(await submit(page)))).toMatchObject({ travelRequestId: trip.id });
});
