import type { Scene } from '../demo';
import {
  banquet,
  course,
  flight,
  gifts,
  hotel,
  inCurrency,
  meal,
  phoneBill,
  supplies,
  taxi,
  train,
} from '../purchases';

const MONTHS = [
  { site: 'Nanjing', customer: '广州', abroad: 'Munich' },
  { site: 'Wuhan', customer: '成都', abroad: 'Milan' },
  { site: 'Hefei', customer: '北京' },
  { site: 'Ningbo', customer: '西安', abroad: 'Hannover' },
  { site: 'Xuzhou', customer: '青岛' },
  { site: 'Jinan', customer: '厦门', abroad: 'Lyon' },
];

/** Half a year of paid claims, so that the reports have something to compare. */
export const history: Scene = (demo) => {
  const { employee, salesperson, exporter, technician, admin, colleague, leader, leaver } = demo.people;

  MONTHS.forEach(({ site, customer, abroad }, monthsAgo) => {
    const start = monthsAgo * 30;
    const more = (monthsAgo * 37) % 90;
    demo.claim(start + 3, employee, { title: `${site} site survey` }, [
      train(`Shanghai–${site}`, 286 + more),
      hotel(`${site} Riverside Inn`, 640 + 2 * more),
      meal('Noodle Lane', 46.5 + more),
    ]);
    demo.claim(start + 4, salesperson, { title: `${customer}客户拜访` }, [
      flight(`上海–${customer}`, 1180 + 6 * more),
      banquet('锦江小馆', 720 + 4 * more),
    ]);
    demo.claim(start + 5, technician, { title: `Service calls in ${site}` }, [taxi(132.4 + more), phoneBill(128)]);
    if (abroad) {
      demo.claim(start + 18, exporter, { title: `${abroad} distributor visit` }, [
        flight(`Shanghai–${abroad}`, 5240 + 9 * more),
        inCurrency('EUR', hotel(`Hotel Central ${abroad}`, 168)),
      ]);
    }
  });

  demo.claim(3, admin, { title: 'Office restock' }, [supplies('Paper and toner', 684.9)]);
  demo.claim(41, colleague, { title: 'Functional safety course' }, [course('Two-day course', 3200)]);
  demo.claim(52, leader, { title: 'Supplier audit, Suzhou' }, [train('Shanghai–Suzhou', 79), taxi(54)]);
  demo.claim(104, leaver, { title: 'Gifts for key accounts' }, [gifts('Longjing tea × 6', 1740)]);
};
