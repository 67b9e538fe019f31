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
  { site: 'Wuhan', customer: '成都' },
  { site: 'Hefei', customer: '北京', abroad: 'Milan' },
  { site: 'Ningbo', customer: '西安' },
  { site: 'Xuzhou', customer: '青岛' },
  { site: 'Jinan', abroad: 'Lyon' },
  { site: 'Fuzhou', customer: '厦门' },
  { site: 'Nantong', customer: '重庆' },
  { site: 'Wenzhou', abroad: 'Hannover' },
  { site: 'Changsha', customer: '大连' },
  { site: 'Yantai' },
  { site: 'Nanchang', customer: '昆明' },
];

/** A year of paid claims, so that the reports have something to compare. */
export const history: Scene = (demo) => {
  const { employee, engineer, installer, salesperson, exporter, technician, admin, colleague, leader, leaver } =
    demo.people;

  MONTHS.forEach(({ site, customer, abroad }, monthsAgo) => {
    const start = monthsAgo * 30;
    const more = (monthsAgo * 37) % 90;
    demo.claim(
      start + 3,
      [installer, employee, engineer][monthsAgo % 3] ?? employee,
      { title: `${site} site survey` },
      [
        hotel(`${site} Riverside Inn`, 640 + 2 * more),
        // Each receipt takes time to draw, so only the claims that a visitor is likely to open have several.
        ...(monthsAgo < 4 ? [train(`Shanghai–${site}`, 286 + more), meal('Noodle Lane', 46.5 + more)] : []),
      ],
    );
    if (customer) {
      demo.claim(start + 4, salesperson, { title: `${customer}客户拜访` }, [
        flight(`上海–${customer}`, 1180 + 6 * more),
        ...(monthsAgo % 2 === 0 ? [banquet('锦江小馆', 720 + 4 * more)] : []),
      ]);
    }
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
  demo.claim(65, technician, { title: 'Service calls in Pudong' }, [taxi(206.4), phoneBill(128)]);
  demo.claim(104, leaver, { title: 'Gifts for key accounts' }, [gifts('Longjing tea × 6', 1740)]);
};
