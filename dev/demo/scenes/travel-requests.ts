import { randomUUID } from 'node:crypto';
import { faresOf, judgeFare, lowestFare, type Api, type RequestOf } from '@defray/core';
import { approveAll, on, type Person } from '@defray/server/testing';
import { drawReceipt } from '../../receipt';
import { HOME_CURRENCY, type Scene } from '../demo';
import { hotel, taxi } from '../purchases';

type TripFields = NonNullable<RequestOf<Api['saveTravelRequest']>['body']>;
type Habit = 'thrifty' | 'in policy' | 'outside policy';

/** Trips at every stage, with fares of every standing. */
export const travelRequests: Scene = (demo) => {
  const { employee, colleague, technician, salesperson, assistant, director, leader, accountant, admin } = demo.people;
  const projectNamed = async (name: string) => (await admin.listProjects()).items.find((one) => one.name === name)?.id;

  async function leg(from: string, to: string, inDays: number, habit: Habit, reason = '') {
    const route = { from, to, date: demo.date(inDays) };
    const [{ items }, policy] = await Promise.all([admin.searchFlights({ query: route }), admin.getFarePolicy()]);
    const lowest = lowestFare(items);
    const dearer = faresOf(items).find((fare) => {
      const isOutside = judgeFare(fare, items, policy, HOME_CURRENCY).breaches.length > 0;
      const { cabin, homePrice } = fare.offer;
      return (
        cabin === 'economy' && homePrice && fare.offer !== lowest?.offer && isOutside === (habit === 'outside policy')
      );
    });
    return { ...route, reason, offerId: (habit === 'thrifty' ? lowest : dearer)?.offer.id };
  }

  const plan = (filer: Person, body: TripFields) => filer.saveTravelRequest({ body });

  async function approved(filer: Person, body: TripFields) {
    const trip = await plan(filer, body);
    await approveAll(await filer.submitDocument(on(trip)), Object.values(demo.people));
    return trip;
  }

  demo.at(0, async () =>
    plan(employee, {
      purpose: 'Beijing metrology forum',
      legs: [await leg('SHA', 'BJS', 18, 'in policy'), { from: 'BJS', to: 'SHA', date: demo.date(20) }],
      otherCosts: 1800,
    }),
  );

  demo.file(
    1,
    employee,
    async () =>
      plan(employee, {
        purpose: 'Chengdu waterworks handover',
        travellerIds: [employee.id, technician.id],
        projectId: await projectNamed('成都水务二期'),
        legs: [
          await leg(
            'SHA',
            'CTU',
            10,
            'outside policy',
            'The factory test runs until 16:00, so we cannot make the earlier flight',
          ),
          await leg('CTU', 'SHA', 13, 'thrifty'),
        ],
        otherCosts: 4200,
      }),
    leader,
  );

  demo.file(
    0,
    colleague,
    async () => {
      const date = demo.date(8);
      const screenshot = await colleague.uploadFile({
        params: { id: randomUUID() },
        query: { name: 'fare.jpg' },
        body: await drawReceipt({
          merchant: 'Spring Airlines',
          date,
          currency: HOME_CURRENCY,
          items: { '9C8947': '560.00' },
        }),
      });
      const quote = {
        id: randomUUID(),
        flightNo: '9C8947',
        depart: `${date}T07:15`,
        platform: 'Spring Airlines app',
        price: 560,
        currency: HOME_CURRENCY,
        screenshotPath: screenshot.path,
      };
      return plan(colleague, {
        purpose: 'Supplier audits',
        legs: [
          { from: 'SHA', to: 'SZX', date, quotes: [quote], offerId: quote.id },
          { from: 'SZX', to: 'CAN', date: demo.date(10), estimate: 75 },
          await leg('CAN', 'SHA', 11, 'in policy'),
        ],
        otherCosts: 2100,
      });
    },
    leader,
  );

  demo.at(5, async () =>
    approved(assistant, {
      purpose: 'Investor meetings',
      applicantId: director.id,
      legs: [await leg('SHA', 'BJS', 12, 'thrifty'), await leg('BJS', 'SHA', 14, 'thrifty')],
      otherCosts: 3600,
    }),
  );

  demo.at(16, async () => {
    const trip = await approved(employee, {
      purpose: 'Shenzhen sensor trials',
      projectId: await projectNamed('Shenzhen Metro sensors'),
      legs: [await leg('SHA', 'SZX', 11, 'in policy'), await leg('SZX', 'SHA', 13, 'thrifty')],
      otherCosts: 1000,
    });
    const tickets = trip.legs.flatMap(({ choice }, index) =>
      choice
        ? {
            type: 'Flights',
            merchant: choice.offer.flightNo,
            items: { Fare: (choice.offer.price + index * 90).toFixed(2) },
          }
        : [],
    );
    demo.claim(
      2,
      employee,
      { travelRequestId: trip.id },
      [...tickets, hotel('Nanshan Inn', 860), taxi(132)],
      accountant,
    );
  });

  demo.at(40, async () => {
    const visit = (purpose: string, city: string) =>
      approved(salesperson, { purpose, cities: ['SHA', city], start: demo.date(6), end: demo.date(8), estCost: 2400 });
    const [made, calledOff] = [await visit('武汉客户回访', 'WUH'), await visit('青岛仪器展', 'TAO')];
    demo.at(37, () => salesperson.cancelDocument(on(calledOff)));
    demo.at(30, () => salesperson.finishDocument(on(made)));
  });
};
