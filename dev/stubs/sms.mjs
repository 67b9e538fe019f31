import { appendFile, mkdir, readFile } from 'node:fs/promises';

const FOLDER = '.cache/sms';

/** @type {(to: string) => Promise<string[]>} */
export async function smsSentTo(to) {
  const lines = await readFile(`${FOLDER}/${to}`, 'utf8').catch(() => '');
  return lines
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
}

/** Sends nothing. Each SMS is printed, and added to a file named for its number. */
export default () => ({
  /** @type {(to: string, text: string) => Promise<void>} */
  async send(to, text) {
    console.log(`SMS to ${to}: ${text}`);
    await mkdir(FOLDER, { recursive: true });
    await appendFile(`${FOLDER}/${to}`, `${JSON.stringify(text)}\n`);
  },
});
