import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { signUp } from '@defray/server/testing';
import { withServer } from '../in-process';
import { CAST, COMPANY_NAME, forEachPart, loginOf } from './cast';
import { Demo } from './demo';
import { SCENES } from './scenes';
import { StoryClock } from './story-clock';

/** Fills a data folder with the demo company through the API, unless it already holds this edition of it, whole. */
export async function fillDemo(folder: string, edition = ''): Promise<void> {
  const stamp = join(folder, 'demo-edition');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === edition) return;

  console.log(`Filling ${COMPANY_NAME} with a year of work…`);
  rmSync(folder, { recursive: true, force: true });
  const clock = new StoryClock();
  await withServer({ DEFRAY_DATA_DIR: folder }, { clock }, async (url) => {
    // Everyone signs up in the present, so that their tokens hold throughout the past.
    const demo = new Demo(await forEachPart((part) => signUp(url, CAST[part].name, loginOf(part))), clock);
    for (const plan of Object.values(SCENES)) plan(demo);
    await clock.playAll();
  });
  writeFileSync(stamp, edition);
}
