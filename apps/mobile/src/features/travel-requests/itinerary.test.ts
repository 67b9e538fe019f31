import { asReturn, BLANK_LEG, faresLost, getSearchDate, rerouteLeg, reshape, shapeOf } from './itinerary';

const leg = (from, to, date, flightNo) => ({ ...BLANK_LEG, from, to, date, choice: { flight: { flightNo } } });

const TRIP = {
  legs: [
    { ...leg('BJS', 'SHA', '2027-03-04', 'CA1501'), reason: 'Early meeting', quotes: [{ flightNo: 'HO1252' }] },
    leg('SHA', 'BJS', '2027-03-06', 'CA1502'),
  ],
  start: '2027-03-04',
  end: '2027-03-06',
};

const moved = (index, route) => asReturn(rerouteLeg(TRIP, index, route));

test('a new date clears that leg’s choice alone, and moves the trip’s dates', () => {
  const earlier = moved(0, { date: '2027-03-03' });
  expect(faresLost(TRIP, earlier)).toEqual(['CA1501']);
  expect(earlier).toMatchObject({ start: '2027-03-03', end: '2027-03-06', legs: [{ reason: '' }, TRIP.legs[1]] });
  expect(moved(1, { date: '2027-03-05' }).end).toBe('2027-03-05');
});

test('a new city clears both ways, quotes too', () => {
  const elsewhere = moved(0, { to: 'CTU' });
  expect(faresLost(TRIP, elsewhere)).toEqual(['CA1501', 'HO1252', 'CA1502']);
  expect(elsewhere.legs[1]).toMatchObject({ from: 'CTU', to: 'BJS', date: '2027-03-06' });
});

test('choosing the same city again clears nothing', () => {
  expect(moved(0, { to: 'SHA' })).toEqual(TRIP);
});

test('a trip keeps its dates from one shape to another', () => {
  const oneWay = reshape(TRIP, 'one_way');
  expect([shapeOf(oneWay.legs), oneWay.end, faresLost(TRIP, oneWay)]).toEqual(['one_way', '2027-03-06', ['CA1502']]);
  expect(reshape(oneWay, 'return').legs[1]).toMatchObject({ from: 'SHA', to: 'BJS', date: '2027-03-06' });
});

test('a new destination becomes the origin of the next leg', () => {
  expect(rerouteLeg(TRIP, 0, { to: 'CTU' }).legs[1].from).toBe('CTU');
});

test('a new destination leaves a next leg that starts in another city unchanged', () => {
  const openJaw = rerouteLeg(TRIP, 1, { from: 'HGH' });
  expect(rerouteLeg(openJaw, 0, { to: 'CTU' }).legs[1].from).toBe('HGH');
});

test('the search date is the leg’s date', () => {
  expect(getSearchDate(TRIP, 1)).toBe('2027-03-06');
});

test('the search date is never before the previous leg’s date', () => {
  expect(getSearchDate(rerouteLeg(TRIP, 0, { date: '2027-03-07' }), 1)).toBe('2027-03-07');
});
