import { DEFAULT_FARE_POLICY } from '@defray/core';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { answer, signInAs } from '@/test/fake-server';
import { press, renderInApp } from '@/test/render';
import { FlightCompare } from './flight-compare';

const DATE = '2031-03-04';
const source = (status) => ({ id: status, name: `Agency ${status}`, kind: 'http', status, at: '2031-03-01T01:00:00Z' });

const flight = (flightNo, time, price, { durationMinutes = 130, stops = 0, cabin = 'economy' } = {}) => ({
  ...{ flightNo, durationMinutes, stops, carrier: flightNo.slice(0, 2), depart: `${DATE}T${time}` },
  offers: [{ id: flightNo, platform: 'X', price, currency: 'CNY', homePrice: `${price}.00`, flightNo, cabin }],
});

const FLIGHTS = [
  flight('CA1501', '08:00', 1260),
  flight('MU5152', '09:30', 1890, { durationMinutes: 120 }),
  flight('HU7601', '14:00', 990, { durationMinutes: 300, stops: 1 }),
  flight('CA1885', '19:00', 4200, { cabin: 'business' }),
];

function open(items, sources, props = {}) {
  const onSettle = jest.fn();
  answer('searchFlights', () => ({ items, sources }));
  answer('getNeighbouringDays', () => ({ items: [{ date: '2031-03-05', lowest: '750.00' }] }));
  answer('getFarePolicy', () => DEFAULT_FARE_POLICY);
  const leg = { from: 'BJS', to: 'SHA', date: DATE, quotes: [], choice: null, reason: '', estimate: null };
  renderInApp(<FlightCompare leg={leg} about={[]} back="/" totalWith={() => 0} onSettle={onSettle} {...props} />);
  return onSettle;
}

const listed = () =>
  screen
    .queryAllByText(/\d{4}\s\d+\sh/, { includeHiddenElements: true })
    .map(({ children }) => /\w\w\d{4}/.exec(children[0])[0]);

beforeEach(async () => {
  onlineManager.setOnline(true);
  await signInAs();
});

test('it sorts and filters', async () => {
  open(FLIGHTS, [source('answered'), source('timed_out')]);
  expect(await screen.findByText(/1 of 2 sources answered.*No answer from Agency timed_out/)).toBeOnTheScreen();
  expect(listed()).toEqual(['CA1501', 'MU5152', 'HU7601']);
  await press('Cheapest');
  expect(listed()).toEqual(['HU7601', 'CA1501', 'MU5152']);
  await press('Fastest');
  await press('Direct');
  expect(listed()).toEqual(['MU5152', 'CA1501']);

  await press('Filter flights');
  await press('Any');
  await press('Air China');
  expect(listed()).toEqual(['CA1501', 'CA1885']);
  await press('After 18:00');
  expect(listed()).toEqual(['CA1885']);
});

test('the cheapest fare on the screen is selected, and never one that a filter hides', async () => {
  const onSettle = open(FLIGHTS, [source('answered')]);
  expect(await screen.findByText('HU7601 · ¥990')).toBeOnTheScreen();
  await press(/HU7601/);
  await press('Direct');
  await press('Choose');
  expect(onSettle.mock.lastCall).toMatchObject([{ choice: { offer: { id: 'CA1501' } } }]);
});

test('the default selection skips flights that depart before the previous leg arrives', async () => {
  open(FLIGHTS.slice(0, 2), [source('answered')], { previousArrival: `${DATE}T08:30` });
  expect(await screen.findByText('MU5152 · ¥1,890')).toBeOnTheScreen();
});

test('a flight that departs before the previous leg arrives cannot be chosen', async () => {
  open(FLIGHTS, [source('answered')], { previousArrival: `${DATE}T08:30` });
  await press(/CA1501/);
  expect(screen.getByText('Leaves before the previous flight lands')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose' })).toBeDisabled();
});

test('a fare outside the policy is chosen only with a reason', async () => {
  const onSettle = open(FLIGHTS, [source('answered')]);
  await press(/MU5152/);
  expect(screen.getByText('¥900 above the lowest')).toBeOnTheScreen();
  await press('Choose');
  expect(
    await screen.findByText(/¥630 above the lowest comparable fare \(CA1501 at 08:00, ¥1,260 on X\)/),
  ).toBeOnTheScreen();
  await press('Choose');
  expect(onSettle).not.toHaveBeenCalled();

  await userEvent.paste(screen.getByLabelText('Reason (required)'), 'School run');
  await press('Choose');
  expect(onSettle.mock.lastCall).toMatchObject([{ reason: 'School run', choice: { offer: { id: 'MU5152' } } }]);
});

test('the neighbouring days’ prices are hidden offline', async () => {
  open(FLIGHTS, [source('answered')]);
  await screen.findByText('¥750');
  act(() => onlineManager.setOnline(false));
  expect(screen.queryByText('¥750')).toBeNull();
});

test.each([
  ['No fare sources yet', []],
  ['No flights that day', [source('answered')]],
  ['Fares unavailable offline', [source('timed_out')]],
])('%s is a state of its own', async (title, sources) => {
  open([], sources);
  expect(await screen.findByText(title)).toBeOnTheScreen();
});
