import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { draftClaim, on, recordExpense } from '@defray/server/testing';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { attach, button, expectShown, fill, press, shown, visit } from './support/controls';
import { expect, test } from './support/test';

const OFFLINE = /ERR_INTERNET_DISCONNECTED/;

/** As a phone that was held upright saves it: on its side, with a note to turn it, and with where it was taken. */
async function photo(name: string, width = 400, height = 300) {
  const buffer = await sharp({ create: { width, height, channels: 3, background: 'white' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '31/1 14/1 0/1' } })
    .jpeg()
    .toBuffer();
  return { name, mimeType: 'image/jpeg', buffer };
}

async function expectStraightened(bytes: unknown) {
  const { width, height, exif } = await sharp(Buffer.from(bytes as ArrayBuffer)).metadata();
  expect(exif).toBeUndefined();
  expect(height).toBeGreaterThan(width);
  expect(width * height).toBeLessThan(4_010_000);
}

/** The app has copied itself into the browser, and so has the answer to `route`. */
async function untilKept(page: Page, route: string) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  const readCache = () =>
    new Promise((resolve) => {
      const opening = indexedDB.open('defray-cache');
      opening.onsuccess = () => {
        const reading = opening.result.transaction('queries').objectStore('queries').get('queries');
        reading.onsuccess = () => resolve(String(reading.result));
      };
    });
  await expect.poll(() => page.evaluate(readCache)).toContain(route);
}

test('acceptance check 3: a line and its photo outlive a closed page, and sync once online', async ({
  staff,
  open,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE);
  const { employee } = staff;
  const first = await open(employee, '/', { serviceWorkers: 'allow' });
  const device = first.context();
  await button(first, /^My drafts/).waitFor();
  await untilKept(first, 'listExpenseTypes');
  await device.setOffline(true);

  await press(first, 'New expense');
  await fill(first, 'Amount', '58');
  await press(first, 'Meals');
  await attach(first, 'Take a photo', await photo('lunch.jpg', 3200, 2400));
  await button(first, 'View lunch.jpg').waitFor();
  await first.close();

  const page = await device.newPage();
  await page.goto(`${employee.url}/app/`);
  await expectShown(page, /^Offline/);
  await press(page, /Meals.*on this device.*58\.00/i);
  await page.reload();
  await press(page, 'View lunch.jpg');
  await expect(button(page, 'Zoom in')).toBeVisible();
  expect((await employee.listLines()).items).toEqual([]);

  await device.setOffline(false);
  await expect
    .poll(async () => (await employee.listLines()).items)
    .toMatchObject([{ amount: '58.00', receipts: [{ name: 'lunch.jpg' }] }]);
  for (const receipt of (await employee.listLines()).items.flatMap(({ receipts }) => receipts))
    await expectStraightened(await employee.downloadFile(on(receipt)));
});

test('a usual expense takes its amount and two taps from Home', async ({ staff, open }) => {
  const { employee } = staff;
  const { typeId } = await recordExpense(employee, { typeId: staff.typeNamed('Meals').id });
  const page = await open(employee);
  await button(page, /^Meals/).waitFor();

  await press(page, 'New expense');
  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeFocused();
  await page.keyboard.type('42');
  await press(page, 'Save');

  await expect(button(page, /^Meals.*42\.00/)).toBeVisible();
  await expect
    .poll(async () => (await employee.listLines()).items)
    .toContainEqual(expect.objectContaining({ amount: '42.00', typeId }));
});

test('photos that are picked together become one expense each', async ({ staff, open }) => {
  const { employee } = staff;
  const page = await open(employee, '/expenses/new');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose photos')]);
  await chooser.setFiles(await Promise.all(['a.jpg', 'b.jpg', 'c.jpg'].map((name, index) => photo(name, 400 + index))));
  await expectShown(page, 'The other 2 photos are saved as expenses of their own');
  await attach(page, 'Attach a file', await photo('back.jpg'));

  const receipts = async () => (await employee.listLines()).items.map(({ receipts }) => receipts);
  await expect
    .poll(async () => (await receipts()).map((files) => files.map(({ name }) => name).join()).sort())
    .toEqual(['a.jpg,back.jpg', 'b.jpg', 'c.jpg']);
  for (const receipt of (await receipts()).flat()) await expectStraightened(await employee.downloadFile(on(receipt)));
});

test('an offline edit of an expense that was submitted meanwhile is kept and shown', async ({
  staff,
  open,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE, /status of 4(09|22)/);
  const { employee } = staff;
  const claim = await draftClaim(employee, {}, { amount: '45', merchant: 'Noodle House' });
  const page = await open(employee, `/claims/${claim.id}`);
  await press(page, /^Noodle House/);
  await fill(page, 'Amount', '54');
  await page.context().setOffline(true);
  await press(page, 'Save');
  await employee.submitDocument(on(claim));
  await page.context().setOffline(false);

  await visit(page, '/');
  await expectShown(page, /^Not sent/);
  await press(page, /^Noodle House.*54\.00/);
  await press(page, 'Discard my changes');
  await button(page, 'Discard my changes').last().click();
  await expect(button(page, 'Withdraw')).toBeVisible();
  await expect(shown(page, '54.00')).toBeHidden();
  expect(await employee.getDocument(on(claim))).toMatchObject({ amount: '45.00' });
});

test('a new release shows at once, and is the one that opens when the server is down', async ({
  url,
  open,
  expectedErrors,
}) => {
  expectedErrors.push(/status of 502/);
  let release: string | undefined = 'first';
  const proxy = createServer(async (request, reply) => {
    if (!release) return reply.writeHead(502).end();
    const answer = await fetch(url + request.url);
    const type = String(answer.headers.get('content-type'));
    reply.writeHead(answer.status, { 'Content-Type': type });
    if (type.includes('html')) return reply.end((await answer.text()).replace('<body>', `<body id="${release}">`));
    if (request.url?.endsWith('service-worker.js'))
      return reply.end((await answer.text()).replaceAll('revision:"', `revision:"${release}`));
    return reply.end(Buffer.from(await answer.arrayBuffer()));
  }).unref();
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const page = await open(`http://127.0.0.1:${(proxy.address() as AddressInfo).port}`, '/sign-in', {
    serviceWorkers: 'allow',
  });
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');

  release = 'second';
  await page.reload();
  await expect(page.locator('body')).toHaveId('second');
  const keptPages = async () => {
    const [name = ''] = await caches.keys();
    return (await (await caches.open(name)).keys())
      .map((kept) => kept.url)
      .filter((kept) => kept.includes('index.html'));
  };
  await expect.poll(() => page.evaluate(keptPages)).toEqual([expect.stringContaining('second')]);

  release = undefined;
  await page.reload();
  await expect(page.locator('body')).toHaveId('second');
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.close();
  proxy.close();
});
