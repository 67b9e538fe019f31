// The same four flights on every route and day.

/** @type {(platform: string, price: number, baggage: string, refund: string, cabin?: string) => object} */
const offer = (platform, price, baggage, refund, cabin) => ({
  platform,
  price,
  currency: 'CNY',
  baggage,
  refund,
  cabin,
});

const TIMETABLE = [
  {
    flightNo: 'CA1501',
    times: ['08:00', '10:10'],
    offers: [
      offer('Airline', 1260, '20 kg', 'refundable'),
      offer('Agency A', 1295, '20 kg', 'refundable_with_fee'),
      offer('Agency B', 1380, '20 kg', 'refundable'),
      offer('Airline', 3980, '30 kg', 'refundable', 'business'),
    ],
  },
  {
    flightNo: 'MU5152',
    times: ['11:30', '13:45'],
    offers: [
      offer('Agency A', 1180, 'no_checked_bag', 'non_refundable'),
      offer('Agency B', 1210, '20 kg', 'non_refundable'),
      offer('Airline', 1240, '20 kg', 'refundable_with_fee'),
    ],
  },
  {
    flightNo: 'HU7601',
    times: ['17:00', '19:15'],
    offers: [offer('Agency B', 1320, '20 kg', 'refundable_with_fee'), offer('Airline', 1350, '20 kg', 'refundable')],
  },
  {
    flightNo: 'CA1885',
    times: ['18:30', '20:40'],
    offers: [offer('Airline', 1890, '20 kg', 'refundable'), offer('Agency A', 1930, '20 kg', 'refundable')],
  },
];

export default () => ({
  name: 'Sample fares',
  /** @type {import('../../apps/server/src/flights/sources/fare-source').SearchFares} */
  search: async ({ from, to, date }) =>
    TIMETABLE.map(({ flightNo, times: [leaves, lands], offers }) => ({
      carrier: flightNo.slice(0, 2),
      flightNo,
      depart: `${date}T${leaves}`,
      arrive: from.timeZone === to.timeZone ? `${date}T${lands}` : null,
      from: from.airports[0],
      to: to.airports[0],
      offers,
    })),
});
