import { on } from '@defray/server/testing';
import type { Scene } from '../demo';
import {
  banquet,
  because,
  course,
  flight,
  hotel,
  inCurrency,
  meal,
  phoneBill,
  supplies,
  taxi,
  train,
} from '../purchases';

/** Claims at every stage, so that something waits for each role. */
export const claims: Scene = (demo) => {
  const { employee, colleague, engineer, installer, technician, salesperson } = demo.people;
  const { leader, salesLeader, director, accountant, cashier } = demo.people;

  demo.at(0, () => demo.spend(employee, taxi(86.5)));
  demo.at(1, () => demo.spend(employee, meal('Old Town Dumplings', 54)));
  demo.at(1, () => demo.spend(employee, inCurrency('USD', course('Online workshop', 100))));
  demo.at(1, () => demo.spend(accountant, supplies('Voucher binders', 96)));
  demo.at(2, () => demo.spend(cashier, taxi(31)));
  demo.at(2, () =>
    demo.draft(employee, { title: 'Hangzhou calibration' }, [
      train('Shanghai–Hangzhou', 146),
      meal('Lakeside Canteen', 62),
    ]),
  );

  demo.claim(
    1,
    employee,
    { title: 'Shenzhen Metro installation' },
    [
      flight('Shanghai–Shenzhen', 1260),
      because('Trade fair week: nothing cheaper near the site', hotel('Futian Garden Hotel', 1650)),
      taxi(118, 'Pengcheng Taxi'),
      meal('潮汕牛肉店', 96),
    ],
    leader,
  );
  demo.claim(2, installer, { title: 'Pump station repair' }, [taxi(164), supplies('Cable ties, labels', 58.6)], leader);
  demo.claim(1, installer, { title: '上月话费' }, [phoneBill(158)], leader);
  demo.claim(3, engineer, { title: 'Soldering certificate' }, [course('One-day course', 980)], leader);
  demo.claim(0, salesperson, { title: '苏州客户晚宴' }, [banquet('平江食府', 1120)], salesLeader);
  demo.claim(2, leader, { title: 'Campus recruiting day' }, [train('Shanghai–Nanjing', 324), taxi(47)], director);
  demo.claim(
    3,
    colleague,
    { title: 'EMC test lab, Wuxi' },
    [train('Shanghai–Wuxi', 119), hotel('Taihu Lodge', 428)],
    accountant,
  );
  demo.claim(
    6,
    employee,
    { title: 'Beijing standards meeting' },
    [flight('Shanghai–Beijing', 1420), hotel('Haidian Court Hotel', 1180)],
    cashier,
  );
  demo.claim(4, technician, { title: 'Spare parts run' }, [taxi(92)], cashier);

  demo.at(9, async () => {
    const claim = await demo.draft(employee, { title: 'Team dinner' }, [banquet('Bund Terrace', 1480)]);
    await employee.submitDocument(on(claim));
    demo.at(8, () => leader.rejectDocument(on(claim, { comment: 'Please say in the note who came' })));
  });
};
