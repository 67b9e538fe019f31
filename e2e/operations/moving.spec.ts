import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { approveAll, on, signIn, staffedCompany, submitClaim, type Staff } from '@defray/server/testing';
import { expect, test } from '@playwright/test';
import { loginOf } from '../../dev/demo/cast';
import { launch, scratchFolder } from '../../dev/servers';
import { withCluster } from '../support/cluster';
import { defray } from '../support/command';

async function booksAt(url: string) {
  const accountant = await signIn(url, loginOf('accountant'));
  const groupings = ['type', 'department', 'project', 'person'] as const;
  const reports = await Promise.all(groupings.map((by) => accountant.getSpendingReport({ query: { by } })));
  const files = [];
  for (const row of (await accountant.listDocuments({ query: { box: 'all', kind: 'claim', limit: 20 } })).items) {
    const claim = await accountant.getDocument(on(row));
    for (const receipt of claim.kind === 'claim' ? claim.lines.flatMap(({ receipts }) => receipts) : [])
      files.push(await accountant.downloadFile(on(receipt)));
  }
  return { reports, files };
}

async function payClaimsUntil(done: Promise<unknown>, { employee, leader, accountant, cashier }: Staff) {
  let isDone = false;
  void done.then(() => (isDone = true));
  do await cashier.payDocument(on(await approveAll(await submitClaim(employee), [leader, accountant])));
  while (!isDone);
}

test('the demo, backed up under write load, is whole on PostgreSQL and S3', () =>
  withCluster(async (cluster) => {
    test.slow();
    const [folder, file] = [scratchFolder(), join(scratchFolder(), 'demo.tar.gz')];
    const demo = await launch({}, [process.execPath, 'scripts/run.mjs', 'dev/demo/main.ts', '--folder', folder]);
    const before = await booksAt(demo.url);
    expect(before.files.length).toBeGreaterThan(10);

    const staff = await staffedCompany(demo.url);
    const backup = defray(['backup', file], { DEFRAY_DATA_DIR: folder });
    await Promise.all([payClaimsUntil(backup, staff), payClaimsUntil(backup, staff)]);
    expect(await backup).toMatchObject({ status: 0 });
    await demo.stop();

    const moved = { ...cluster, DEFRAY_DATA_DIR: scratchFolder() };
    expect(await defray(['restore', file], moved)).toMatchObject({ status: 0 });
    expect(await defray(['verify'], moved)).toMatchObject({ status: 0 });
    const server = await launch(moved);
    expect(await booksAt(server.url)).toEqual(before);
    expect(existsSync(join(moved.DEFRAY_DATA_DIR, 'files'))).toBe(false);
    await server.stop();
  }));
