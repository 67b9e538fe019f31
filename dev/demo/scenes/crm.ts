import { CAST } from '../cast';
import type { Scene } from '../demo';

const METRO = 'ACC-1042,Shenzhen Metro Engineering';
const WATER = 'ACC-0877,成都锦江水务';
const NORDIC = 'ACC-1130,Nordhavn Messtechnik';
const PORT = 'ACC-0615,Ningbo Port Services';
const GULF = 'ACC-1204,Gulf Pipeline Controls';

const { salesLeader, salesperson, exporter } = CAST;

const DEALS = [
  [150, 'Tunnel sensors for line 11', METRO, salesLeader.name, 286_000, 'CNY'],
  [118, '泵站流量计', WATER, salesperson.name, 94_500, 'CNY'],
  [83, 'Pressure transmitters', NORDIC, exporter.name, 21_400, 'EUR'],
  [61, 'Crane load pilot', PORT, 'T. Keller', 58_000, 'CNY'],
  [47, '二期监测终端', WATER, salesperson.name, 132_000, 'CNY'],
  [26, 'Vibration monitors', METRO, salesLeader.name, 174_800, 'CNY'],
  [12, 'Calibration rigs', NORDIC, exporter.name, 9800, 'EUR'],
  [5, 'Yearly maintenance', METRO, salesLeader.name, 68_000, 'CNY'],
  [3, '备件及培训', WATER, salesperson.name, 36_500, 'CNY'],
  [2, 'Spare probes', NORDIC, exporter.name, 6200, 'USD'],
  [1, 'Valve sensor trial', GULF, exporter.name, 18_000, 'AED'],
] as const;

const VISITS = [
  [33, 'salesLeader', 'Shenzhen Metro sensors', '深圳地铁现场勘察', '鹏城租车', '4860.00'],
  [6, 'salesperson', '成都水务二期', '成都水务验收', '蓉城租车', '2380.00'],
] as const;

/** One owner and three accounts are still to match, and one deal waits for its rate. */
export const crm: Scene = (demo) => {
  for (const [daysAgo, part, project, title, merchant, fare] of VISITS) {
    const filer = demo.people[part];
    demo.file(daysAgo, filer, async () => {
      const targetId = (await filer.listProjects()).items.find(({ name }) => name === project)?.id ?? '';
      return demo.draft(filer, { title, allocations: [{ targetType: 'project', targetId, ratio: '100' }] }, [
        { type: 'Taxi', merchant, items: { Charter: fare } },
      ]);
    });
  }

  const heading = 'Record ID,Deal Name,Account ID,Account Name,Deal Owner,Amount,Currency,Close Date,Stage';
  for (const [index, [daysAgo, ...deal]] of DEALS.entries())
    demo.at(daysAgo, () =>
      demo.people.admin.applyImport({
        query: { kind: 'deals' },
        body: Buffer.from([heading, [4100 + index, ...deal, demo.date(), 'Closed Won']].join('\n')),
      }),
    );
};
