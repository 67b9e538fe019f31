import { blankReading } from '@defray/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { joinColleagues } from '@/test/documents';
import { fakeFiling } from '@/test/fake-filing';
import { answer } from '@/test/fake-server';
import { press, renderInApp } from '@/test/render';
import { DirectPaymentSheet } from './direct-payment-sheet';

jest.mock('expo-document-picker');

const INVOICE = { ...blankReading('e_invoice'), invoiceNo: 'INV-42', seller: 'Acme', currency: 'CNY', total: '424.00' };

const PROJECTS = [{ id: 'atlas', name: 'Atlas', active: true }];

const TRIPS = [
  { id: 'fair', kind: 'travel_request', title: 'Trade fair', projectId: 'atlas' },
  { id: 'audit', kind: 'travel_request', title: 'Site audit', projectId: null },
];

async function selectOption(field, name) {
  await press(new RegExp(`^${field}`));
  const option = await screen.findByRole('radio', { name: new RegExp(name) });
  await act(async () => void fireEvent.press(option));
}

async function attachInvoice(reading = INVOICE) {
  const file = new File(Paths.cache, 'invoice.xml');
  file.write('<Invoice/>');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name: 'invoice.xml', mimeType: 'text/xml' }] });
  answer('getFileReading', reading);
  fireEvent.press(screen.getByRole('button', { name: 'Attach a file' }));
  await screen.findByDisplayValue('INV-42');
}

const typeText = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

const getValues = () =>
  ['Vendor', 'Amount (CNY)', 'Invoice number'].map((label) => screen.getByLabelText(label).props.value);

beforeEach(async () => {
  fakeFiling();
  await joinColleagues(['cashier']);
  for (const list of ['listVendors', 'listPayingAccounts']) answer(list, []);
  answer('listProjects', PROJECTS);
  answer('listDocuments', TRIPS);
  answer('getDocument', ({ params }) => TRIPS.find(({ id }) => id === params.id));
  renderInApp(<DirectPaymentSheet onClose={jest.fn()} />);
  await screen.findByLabelText('Vendor');
});

test('the only department is preselected', async () => {
  expect(await screen.findByRole('button', { name: 'Department: Sales' })).toBeOnTheScreen();
});

test('an e-invoice fills the vendor, amount and invoice number', async () => {
  await attachInvoice();
  expect(getValues()).toEqual(['Acme', '424.00', 'INV-42']);
});

test('an e-invoice keeps a value that was already typed', async () => {
  await typeText('Amount (CNY)', '200');
  await attachInvoice();
  expect(getValues()).toEqual(['Acme', '200', 'INV-42']);
});

test('an e-invoice in a foreign currency leaves the amount blank', async () => {
  await attachInvoice({ ...INVOICE, currency: 'EUR' });
  expect(getValues()).toEqual(['Acme', '', 'INV-42']);
});

test('removing the e-invoice clears only the values that were not edited', async () => {
  await attachInvoice();
  await typeText('Vendor', 'Acme Ltd.');
  await press('Remove invoice.xml');
  expect(getValues()).toEqual(['Acme Ltd.', '', '']);
});

test('a trip fills the blank project', async () => {
  await selectOption('Travel request', 'Trade fair');
  expect(await screen.findByRole('button', { name: 'Project: Atlas' })).toBeOnTheScreen();
});

test('changing the trip clears the project that the previous trip filled', async () => {
  await selectOption('Travel request', 'Trade fair');
  await screen.findByRole('button', { name: 'Project: Atlas' });
  await selectOption('Travel request', 'Site audit');
  expect(screen.queryByRole('button', { name: 'Project: Atlas' })).toBeNull();
});
