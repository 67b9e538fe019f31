import { FOUNDED, type Scene } from '../demo';

const HEADINGS = 'From,To,Flight,Departs,Arrives,Price,Weekdays,Platform,Baggage,Refund terms,Valid from,Valid to';

const CONTRACT = [
  'PEK,SHA,CA1501,08:00,10:10,1220,12345',
  'PEK,SHA,CA1557,14:30,16:45,1150,12345',
  'PKX,PVG,CZ8885,20:15,22:30,990,26',
  'SHA,PEK,CA1858,07:55,10:15,1220,12345',
  'SHA,PEK,CA1522,15:25,17:45,1150,1234567',
  'PEK,SZX,ZH9102,09:25,12:45,1480,1234567',
  'SZX,PEK,ZH9111,18:00,21:10,1480,1234567',
  'PEK,CTU,CA4102,10:00,13:05,1360,135',
  'CTU,PEK,CA4109,16:00,18:45,1360,1234567',
];
const SEASONAL = ['PEK,SYX,HU7079,07:25,11:25,1680,1234567'];

/** The airline contract, and an agency's seasonal offer that has run out. */
export const fares: Scene = (demo) => {
  demo.at(FOUNDED - 2, () => {
    const rows = [
      ...CONTRACT.map((fare) => `${fare},Contract,20 kg,Free change,${demo.date()},${demo.date(730)}`),
      ...SEASONAL.map((fare) => `${fare},Agency B,20 kg,,${demo.date()},${demo.date(150)}`),
    ];
    const body = Buffer.from([HEADINGS, ...rows].join('\n'));
    return demo.people.admin.applyImport({ query: { kind: 'fares' }, body });
  });
};
