import { blankReading, filePathOf } from '@defray/core';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { readUnsent } from '@/lib/files/file-store';
import { newId } from '@/lib/ids';
import { usePreferences } from '@/lib/preferences';
import { queryClient } from '@/lib/query';
import { storage } from '@/lib/storage';
import { queueOf, stopQueues } from '@/lib/sync/queues';
import { fakeCompany, fakeFiling, lineWith, typeWith } from '@/test/fake-filing';
import { answer, COMPANY, ME, refusal, signInAs } from '@/test/fake-server';
import { Providers } from '@/test/render';
import { ExpenseScreen } from './expense-screen';
import { NewExpenseScreen } from './new-expense-screen';
import { useRecoveredPhotos } from './use-recovered-photos';

jest.unmock('expo-router');
jest.mock('expo-image-picker');
jest.mock('expo-document-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const ROUTES = { index: () => null, 'expenses/new': NewExpenseScreen, 'expenses/[id]': ExpenseScreen };

async function open(initialUrl = '/expenses/new') {
  renderRouter(ROUTES, { initialUrl, wrapper: Providers });
  await screen.findByText('Hotel');
}

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const getQueue = () => queueOf({ userId: ME.id, companyId: COMPANY.id });
const queued = () => [...getQueue().store.snapshot().values()];

function fileWith(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

let server;

beforeEach(async () => {
  usePreferences.setState({ recent: {} });
  await signInAs();
  fakeCompany();
  server = fakeFiling();
});

test('an expense over its standard needs a reason, and the next one remembers its type', async () => {
  await open();
  await type('Amount', '650');
  await press('Hotel');
  expect(screen.getByText('¥150.00 over the Hotel standard of ¥500.00')).toBeOnTheScreen();
  await press('Save and next');
  await screen.findByText('Give a reason for going over the standard');

  await type('Reason (required)', 'Fair week');
  await press('Save and next');
  await waitFor(() => expect(server.lines.size).toBe(1));
  await type('Amount', '４２0,5');
  await press('Save');
  await waitFor(() =>
    expect([...server.lines.values()]).toMatchObject([
      { amount: '650', typeId: 'hotel', overReason: 'Fair week' },
      { amount: '420.5', typeId: 'hotel', overReason: '' },
    ]),
  );
});

describe('a daily limit', () => {
  async function enterSecondMeal(firstMeal) {
    fakeCompany([typeWith('meals', 'Meals', { perDayLimit: '150.00' })]);
    server.lines.set('lunch', lineWith({ typeId: 'meals', amount: '100.00', ...firstMeal }));
    server.lines.set('dinner', lineWith({ typeId: 'meals' }));
    await open('/expenses/dinner');
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    await type('Amount', '160');
  }

  test('counts the owner’s other unfiled expenses', async () => {
    await enterSecondMeal({ ownerId: ME.id });
    expect(await screen.findByText(/This day’s total is ¥110\.00 over/)).toBeOnTheScreen();
  });

  test('ignores the unfiled expenses of another owner', async () => {
    await enterSecondMeal({ ownerId: 'omar' });
    expect(await screen.findByText(/This day’s total is ¥10\.00 over/)).toBeOnTheScreen();
  });
});

test.each([
  [{ rate: '7.2', date: '2020-09-01' }, /¥720\.00 at 7\.20 · rate of 1 Sep 2020/],
  [{ rate: null, date: null }, /Rate pending/],
])('USD 100 with the rate %j says so', async (rate, text) => {
  answer('getRate', rate);
  server.lines.set('a', lineWith({ amount: '100.00', currency: 'USD' }));
  await open('/expenses/a');
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test.each([
  ['2020-09-02', /¥720\.00 at 7\.20 · rate of 1 Sep 2020/],
  ['2020-09-05', /¥720\.00 at about 7\.20/],
])('when the server cannot be asked, USD 100 of %s converts by the rates that the device has', async (date, text) => {
  answer('getCurrentRates', {
    date: '2020-09-03',
    items: [{ from: 'USD', to: 'CNY', rate: '7.2', date: '2020-09-01' }],
  });
  server.lines.set('a', lineWith({ amount: '100.00', currency: 'USD', date, rate: null, rateDate: null }));
  await open('/expenses/a');
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a photo is made smaller and kept with its expense at once, offline and before Save', async () => {
  fakeFiling(() => Promise.reject(new Error('down')));
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({
    assets: [{ uri: 'file:///IMG_1.HEIC', fileName: 'IMG_1.HEIC', width: 4000, height: 4000 }],
  });
  const image = { release: jest.fn(), saveAsync: async () => ({ uri: fileWith('small.jpg', 'small').uri }) };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);

  await open('/expenses/new?capture=camera');
  await screen.findByText('IMG_1.jpg');
  expect(context.resize).toHaveBeenCalledWith({ width: 2000 });
  const [file, line] = queued();
  expect(line.state).toMatchObject({ amount: '0', receipts: [{ id: file.id, mimeType: 'image/jpeg' }] });
  expect(Buffer.from(await readUnsent(file.id)).toString()).toBe('small');
});

test('a photo that was taken as Android ended the app becomes an expense at the next start', async () => {
  getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///IMG_2.jpg', width: 600, height: 800 }] });
  const image = { release: jest.fn(), saveAsync: async () => ({ uri: fileWith('found.jpg', 'found').uri }) };
  ImageManipulator.manipulate.mockReturnValue({ release: jest.fn(), renderAsync: async () => image });

  const Start = () => useRecoveredPhotos();
  renderRouter({ index: Start }, { wrapper: Providers });
  await screen.findByText('The photo you were taking is saved as an expense');
  await waitFor(() =>
    expect([...server.lines.values()]).toMatchObject([{ amount: '0', receiptPaths: [expect.any(String)] }]),
  );
  expect([...server.files.values()].map((bytes) => Buffer.from(bytes).toString())).toEqual(['found']);
});

test('with the camera denied, Settings is offered and a file is still attached byte for byte', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const assets = [fileWith('empty.pdf', ''), fileWith('invoice.xml', '<Invoice/>')];
  getDocumentAsync.mockResolvedValue({ assets: assets.map(({ uri, name }) => ({ uri, name })) });
  await open();
  await press('Take a photo');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await press('Attach a file');
  await screen.findByText('empty.pdf was not attached. This file is empty');
  await waitFor(() =>
    expect([...server.files.values()].map((bytes) => Buffer.from(bytes).toString())).toEqual(['<Invoice/>']),
  );
});

test('every file that fails to attach is named', async () => {
  const assets = ['first.pdf', 'second.pdf'].map((name) => ({ uri: fileWith(name, '').uri, name }));
  getDocumentAsync.mockResolvedValue({ assets });
  await open();
  await press('Attach a file');
  expect(await screen.findByText(/second\.pdf was not attached/)).toHaveTextContent(/first\.pdf was not attached/);
});

test('typing that was left unsaved comes back', async () => {
  await open();
  await type('Merchant', 'Bund View');
  await waitFor(() => expect(storage.getAllKeys().join()).toContain('unsaved-expense'));
  screen.unmount();

  await open();
  expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('Bund View');
  await press('Discard');
  expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('');
});

test('an offline edit does not put an expense back on the claim that it was taken off', async () => {
  async function syncRecord(kind, id, state) {
    getQueue().save(kind, id, state);
    await getQueue().flush(id);
  }
  await syncRecord('line', 'a', lineWith({ amount: '10.00' }));
  await syncRecord('claim', 'claim', { fields: { applicantId: ME.id, lineIds: ['a'] } });
  await syncRecord('line', 'a', lineWith({ amount: '20.00' }));
  await syncRecord('claim', 'claim', { fields: { applicantId: ME.id, lineIds: [] } });
  for (const route of ['getLine', 'saveLine', 'saveClaim']) answer(route, () => Promise.reject(new Error('offline')));

  await open('/expenses/a');
  await type('Amount', '30');
  await press('Save');
  expect(queued().map(({ kind }) => kind)).toEqual(['line']);
});

describe('unsaved typing that is restored after a restart', () => {
  async function attachReceipt() {
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: fileWith('a.pdf', 'receipt').uri, name: 'a.pdf' }] });
    await press('Attach a file');
    await waitFor(() => expect([...server.lines.values()]).toMatchObject([{ receiptPaths: [expect.any(String)] }]));
    await waitFor(() => expect(queued()).toEqual([]));
  }

  function closeApp() {
    screen.unmount();
    stopQueues();
  }

  test('does not overwrite an edit from another device', async () => {
    await open();
    await attachReceipt();
    await type('Amount', '15');
    await press('Taxi');
    closeApp();
    const [id] = server.lines.keys();
    server.lines.set(id, lineWith({ amount: '20.00', version: 2 }));

    await open(`/expenses/${id}`);
    await press('Save');
    await waitFor(() => expect(queued()).toMatchObject([{ version: 1, refusal: { code: 'stale_version' } }]));
  });

  test('does not conflict with the receipt that the same form attached', async () => {
    server.lines.set('a', lineWith({}));
    await open('/expenses/a');
    await attachReceipt();
    await type('Merchant', 'Fjord');
    closeApp();

    await open('/expenses/a');
    await press('Save');
    await waitFor(() => expect(server.lines.get('a').merchant).toBe('Fjord'));
  });
});

test('a conflict that names no version is sent again with the version that was edited', async () => {
  const network = jest.fn((handle) => handle()).mockRejectedValueOnce(refusal('stale_version'));
  server = fakeFiling(network);
  server.lines.set('a', lineWith({}));
  await open('/expenses/a');
  act(() => getQueue().save('line', 'a', lineWith({ amount: '30.00' }), { version: 1 }));

  await press('Keep my changes');
  await waitFor(() => expect(server.lines.get('a').amount).toBe('30.00'));
});

test('a full device is said at once, and the form stays', async () => {
  await open();
  await type('Amount', '86');
  await press('Taxi');
  const write = jest.spyOn(storage, 'set').mockImplementation(() => {
    throw new Error('No space left');
  });
  await press('Save');
  await screen.findByText(/This device is out of space/);
  write.mockRestore();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('86');
});

test('the usual types come first, and a known merchant sets the type until the user has', async () => {
  answer('getHabits', { typeIds: ['hotel'], merchants: [{ merchant: 'Bund View', typeId: 'hotel' }] });
  await open();
  const chips = () => screen.getAllByRole('button', { name: /^(Taxi|Hotel)$/ });
  await waitFor(() => expect(chips()[0]).toHaveTextContent('Hotel'));

  await type('Merchant', 'bund view');
  expect(chips()[0]).toBeSelected();
  await press('Taxi');
  await type('Merchant', 'Bund View');
  expect(chips()[1]).toBeSelected();
});

test('an expense whose type was archived takes its custom values along to the new one', async () => {
  const field = (id) => ({ id, label: 'Guests', kind: 'text', required: true, choices: [] });
  const [old, current] = ['11111111-1111-4111-8111-111111111111', '22222222-2222-4222-8222-222222222222'];
  fakeCompany([
    typeWith('lunch', 'Lunch', { archived: true, customFields: [field(old)] }),
    typeWith('meals', 'Meals', { customFields: [field(current)] }),
  ]);
  const guests = { label: 'Guests', kind: 'text', value: 'Two buyers' };
  server.lines.set('line', lineWith({ typeId: 'lunch', customValues: [{ ...guests, id: old }] }));

  await open('/expenses/line');
  await screen.findByText('Lunch is no longer in use. Choose another type');
  await press('Meals');
  await press('Save');
  await waitFor(() =>
    expect(server.lines.get('line')).toMatchObject({
      typeId: 'meals',
      amount: '10.00',
      customValues: [{ ...guests, id: current }],
    }),
  );
});

describe('what was read in a file', () => {
  const stated = { total: '424.00', tax: '24.00', currency: 'CNY', date: '2026-11-03', seller: 'Fjord Hotel' };

  async function attachInvoice() {
    answer('getFileReading', () => ({ ...blankReading('e_invoice'), ...stated, invoiceNo: 'A108' }));
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: fileWith('a.xml', '<Invoice/>').uri, name: 'a.xml' }] });
    await press('Attach a file');
  }

  test('fills the form, and goes when the file does', async () => {
    await open();
    await attachInvoice();
    await screen.findByText('5 fields filled from it');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('424.00');
    expect(screen.getByLabelText('Invoice number')).toHaveDisplayValue('A108');
    await type('Merchant', 'Fjord');
    await press('Remove a.xml');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('Fjord');
    await attachInvoice();
    await screen.findByText('4 fields filled from it');
  });

  test('fills the sum of several invoices, and counts a copy once', async () => {
    const invoices = {
      'a.xml': { ...stated, invoiceNo: 'A108' },
      'a.pdf': { ...stated, invoiceNo: 'A108' },
      'b.xml': { ...stated, invoiceNo: 'A109', total: '106.00', tax: '6.00' },
    };
    answer('getFileReading', ({ params }) => {
      const content = Buffer.from(server.files.get(params.id)).toString();
      return { ...blankReading('e_invoice'), ...invoices[content] };
    });
    const assets = Object.keys(invoices).map((name) => ({ uri: fileWith(name, name).uri, name }));
    getDocumentAsync.mockResolvedValue({ assets });
    await open();
    await press('Attach a file');
    await waitFor(() => expect(screen.getAllByText('E-invoice')).toHaveLength(2));
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('530.00');
    expect(screen.getByLabelText('Tax included')).toHaveDisplayValue('30.00');
    expect(screen.getAllByText('The 2 e-invoices added up')).toHaveLength(2);
  });

  test.each([
    { rule: 'replaces the capture date of a photo-only expense', typeId: null, expectedDate: '2026-11-03' },
    { rule: 'keeps a saved date that the user may have chosen', typeId: 'hotel', expectedDate: '2020-01-06' },
  ])('$rule', async ({ typeId, expectedDate }) => {
    const fileId = newId();
    server.files.set(fileId, 'photo');
    server.lines.set(
      'a',
      lineWith({ amount: '0', date: '2020-01-06', typeId, receipts: [{ path: filePathOf(fileId) }] }),
    );
    answer('getFileReading', () => ({ ...blankReading('receipt'), ...stated }));
    await open('/expenses/a');
    await screen.findByDisplayValue('424.00');
    await press('Taxi');
    await press('Save');
    await waitFor(() => expect(server.lines.get('a')).toMatchObject({ amount: '424.00', date: expectedDate }));
  });

  test('replaces what was typed only when asked', async () => {
    await open();
    await type('Amount', '450');
    await press('Hotel');
    await attachInvoice();
    await screen.findByText('The amount is above the invoice’s ¥424.00');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('450');
    await press('Use it');
    await press('Save');
    await waitFor(() =>
      expect([...server.lines.values()]).toMatchObject([
        { amount: '424.00', taxAmount: '24.00', date: '2026-11-03', merchant: 'Fjord Hotel', invoiceNo: 'A108' },
      ]),
    );
  });
});
