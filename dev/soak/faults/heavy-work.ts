import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_FILE_MB, MAX_IMPORT_ROWS, shiftDate, type ImportKind, type Problem } from '@defray/core';
import { foundCompany, signUp, upload } from '@defray/server/testing';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import type { Soak } from '../soak';
import { withCappedServer } from './capped-server';

const dayOf = (index: number) => shiftDate('1971-01-01', index);

const TABLES: [ImportKind, headings: string, rowOf: (index: number) => string][] = [
  ['rates', 'Date,Currency,Rate', (index) => `${dayOf(index)},USD,7.${index}`],
  [
    'fares',
    'From,To,Flight,Departs,Arrives,Price,Date',
    (index) => `LHR,PEK,CA938,20:25,14:20+1,6200,${dayOf(index + 21_000)}`,
  ],
  ['subjects', 'Code,Name', (index) => `${700_000 + index},Subject ${index}`],
  ['advances', 'Member,Outstanding,Paid on,Reason', (index) => `Ada Moreno,100,2026-01-05,Trip ${index}`],
];

const ecbHistory = () => {
  const rates = '<Cube currency="USD" rate="1.0876"/>'.repeat(30);
  return `<Envelope><Cube>${range(7000)
    .map((day) => `<Cube time="${dayOf(day)}">${rates}</Cube>`)
    .join('')}</Cube></Envelope>`;
};

function receiptPhoto() {
  const rows = range(30).map((row) => `<text x="200" y="${200 + row * 120}" font-size="80">Item ${row} 12.50</text>`);
  const svg = `<svg width="3000" height="4000"><rect width="100%" height="100%" fill="white"/>${rows.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** How long each heavy job takes, and the longest that a member of another company waits for their home meanwhile. */
export const heavyWork: Soak = {
  unit: 'rows',
  count: MAX_IMPORT_ROWS,
  run: ({ count }) =>
    withCappedServer(async ({ url }) => {
      const { admin } = await foundCompany(await signUp(url, 'Ada Moreno'));
      const { admin: bystander } = await foundCompany(await signUp(url, 'Kai Roth'));
      const figures: Record<string, string> = {};

      async function measure(name: string, job: () => Promise<unknown>) {
        let [longest, isDone] = [0, false];
        const started = performance.now();
        async function watch() {
          for (; !isDone; await sleep(20)) {
            const asked = performance.now();
            await bystander.getHome();
            longest = Math.max(longest, performance.now() - asked);
          }
        }
        await Promise.all([watch(), job().finally(() => (isDone = true))]);
        figures[name] = `${Math.round(performance.now() - started)} ms, others wait ${Math.round(longest)} ms`;
      }

      await bystander.getHome();
      await measure('nothing', () => sleep(3000));
      for (const [kind, headings, rowOf] of TABLES) {
        const request = { query: { kind }, body: Buffer.from([headings, ...range(count).map(rowOf)].join('\n')) };
        await measure(`preview ${kind}`, () => admin.previewImport(request));
        await measure(`import ${kind}`, () => admin.applyImport(request));
        await measure(`export ${kind}`, () => admin.exportTable({ query: { kind } }));
      }
      for (const [name, body] of Object.entries({
        'preview the ECB’s history': Buffer.from(ecbHistory()),
        'refuse a file of commas': Buffer.alloc(MAX_FILE_MB * 2 ** 20, ','),
      }))
        await measure(name, () =>
          admin
            .previewImport({ query: { kind: 'rates' }, body })
            .catch((error: Problem) => error.status < 500 || Promise.reject(error)),
        );

      const photo = await receiptPhoto();
      await measure('read a photo', async () => {
        const params = await upload(admin, photo);
        while ((await admin.getFileReading({ params })).kind === 'pending') await sleep(100);
        const { kind, reason } = await admin.getFileReading({ params });
        figures['the photo'] = reason ?? kind;
      });
      return figures;
    }),
};
