import { File, Paths } from 'expo-file-system';
import fc from 'fast-check';
import { fakeFiling, lineWith } from '@/test/fake-filing';
import { COMPANY, ME, refusal, requests, requestsTo, signInAs } from '@/test/fake-server';
import { keepFile } from '../files';
import { readUnsent } from '../files/file-store';
import { signOut } from '../session';
import { storage } from '../storage';
import { queueOf, stopQueues, wakeQueues } from './queues';

const queue = () => queueOf({ userId: ME.id, companyId: COMPANY.id });
const queued = () => [...queue().store.snapshot().values()];
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const amountsOf = ({ lines }) => Object.fromEntries([...lines].map(([id, { amount }]) => [id, amount]));
const saveLine = (id, fields, options) => queue().save('line', id, lineWith({ id, ...fields }), options);
const saveClaim = (id, lineIds) => queue().save('claim', id, { fields: { applicantId: ME.id, lineIds } });

function restart() {
  stopQueues();
  wakeQueues(ME.id);
}

async function capture() {
  const picked = new File(Paths.cache, 'picked.pdf');
  picked.write('receipt');
  const file = await keepFile({ uri: picked.uri, name: picked.name, mimeType: 'application/pdf' });
  queue().save('file', file.id, file);
  return file;
}

const NETWORKS = {
  up: (handle) => handle(),
  down: () => Promise.reject(new Error('down')),
  failing: () => Promise.reject(refusal('internal')),
  losing: (handle) => Promise.resolve(handle()).then(NETWORKS.down),
  silent: (handle) => Promise.resolve(handle()).then(() => new Promise(() => {})),
};

let network;
let server;

beforeEach(async () => {
  jest.useFakeTimers();
  await signInAs();
  network = NETWORKS.up;
  server = fakeFiling((handle, request) => network(handle, request));
});

test('C12: a line whose reply was lost is sent again, and is no duplicate of itself', async () => {
  const photo = await capture();
  network = (handle, { name }) => NETWORKS[name === 'saveLine' ? 'losing' : 'up'](handle);
  saveLine('a', { amount: '58.00', invoiceNo: '0077', receipts: [photo] });
  await wait(100);
  expect(queued()).toHaveLength(1);

  network = NETWORKS.up;
  restart();
  await wait(100);
  expect([...server.lines.values()]).toMatchObject([{ amount: '58.00', version: 1, receiptPaths: [photo.path] }]);
  expect([...server.files.values()].map((bytes) => Buffer.from(bytes).toString())).toEqual(['receipt']);
  expect(queued()).toEqual([]);
  expect(await readUnsent(photo.id)).toBeUndefined();
});

test('C13: offline edits arrive as two lines that total 84, though the sync is cut off', async () => {
  network = NETWORKS.down;
  saveLine('a', { amount: '30.00' });
  saveLine('b', { amount: '45.00' });
  await wait(5000);
  saveLine('b', { amount: '54.00' });
  network = NETWORKS.losing;
  await wait(60_000);

  network = NETWORKS.up;
  restart();
  await wait(100);
  expect(amountsOf(server)).toEqual({ a: '30.00', b: '54.00' });
  expect(queued()).toEqual([]);
});

test('files go first, then lines, then drafts', async () => {
  saveClaim('claim', ['a']);
  saveLine('a', { receipts: [await capture()] });
  await wait(100);
  expect(requests.map(({ name }) => name)).toEqual(['uploadFile', 'saveLine', 'saveClaim']);
});

test('a refusal stays on its line and blocks only its claim, until its cause is gone', async () => {
  saveLine('first', { invoiceNo: '0042' });
  saveLine('second', { invoiceNo: '0042' });
  saveLine('third', {});
  saveClaim('blocked', ['second']);
  saveClaim('free', ['third']);
  await wait(600_000);
  expect(queued()).toMatchObject([{ id: 'second', refusal: { code: 'duplicate_invoice' } }, { id: 'blocked' }]);
  expect(requestsTo('saveLine').length).toBeLessThan(6);
  await expect(queue().flush('blocked')).rejects.toMatchObject({ status: 409 });

  queue().delete('line', 'first', lineWith({}));
  await wait(100);
  expect(queued()).toEqual([]);
  expect([...server.claims.keys()]).toEqual(['free', 'blocked']);
});

test('a line that the server keeps failing on is tried ever less often, and holds up no other', async () => {
  network = (handle, { params }) => NETWORKS[params.id === 'bad' ? 'failing' : 'up'](handle);
  saveLine('bad', {});
  saveLine('good', {});
  await wait(120_000);
  expect([...server.lines.keys()]).toEqual(['good']);
  expect(requests.filter(({ params }) => params.id === 'bad')).toHaveLength(8);
});

test('an edit of a line that changed meanwhile is kept, and forced only on the user’s word', async () => {
  server.lines.set('a', lineWith({ amount: '20.00', version: 2 }));
  saveLine('a', { amount: '30.00' }, { version: 1 });
  await wait(100);
  restart();
  await wait(100);
  expect(amountsOf(server)).toEqual({ a: '20.00' });
  expect(queued()).toMatchObject([{ state: { amount: '30.00' }, refusal: { code: 'stale_version' } }]);

  queue().insist('a', 2);
  await wait(100);
  expect(amountsOf(server)).toEqual({ a: '30.00' });
});

test('a replayed change does not rebase the next edit onto someone else’s version', async () => {
  network = NETWORKS.losing;
  saveLine('a', { amount: '10.00' });
  await wait(100);
  server.lines.set('a', lineWith({ amount: '20.00', version: 2 }));

  network = NETWORKS.up;
  saveLine('a', { amount: '30.00' });
  await wait(100);
  expect(amountsOf(server)).toEqual({ a: '20.00' });
  expect(queued()).toMatchObject([{ state: { amount: '30.00' }, refusal: { code: 'stale_version' } }]);
});

test('a change can be forced over a lower version, as after the server was restored from a backup', async () => {
  server.lines.set('a', lineWith({ amount: '20.00', version: 1 }));
  saveLine('a', { amount: '30.00' }, { version: 3 });
  await wait(100);

  queue().insist('a', 1);
  await wait(100);
  expect(amountsOf(server)).toEqual({ a: '30.00' });
});

test('undoing the deletion of a conflicting edit restores the conflict', async () => {
  server.lines.set('a', lineWith({ amount: '20.00', version: 2 }));
  saveLine('a', { amount: '30.00' }, { version: 1 });
  await wait(100);

  const undo = queue().delete('line', 'a', lineWith({}), { version: 2, delayMs: 8000 });
  undo();
  await wait(100);
  expect(amountsOf(server)).toEqual({ a: '20.00' });
  expect(queued()).toMatchObject([{ refusal: { code: 'stale_version' } }]);
});

test('a refused claim is sent again once one of its lines has changed', async () => {
  network = (handle, { name }) =>
    name === 'saveClaim' && server.lines.get('a').ownerId !== 'omar'
      ? Promise.reject(refusal('line_of_another'))
      : handle();
  saveLine('a', {});
  saveClaim('claim', ['a']);
  await wait(100);

  saveLine('a', { ownerId: 'omar' });
  await wait(100);
  expect([...server.claims.keys()]).toEqual(['claim']);
});

test('a full device still sends, which makes room', async () => {
  saveLine('a', { amount: '30.00' });
  const write = jest.spyOn(storage, 'set').mockImplementation(() => {
    throw new Error('No space left');
  });
  await wait(100);
  write.mockRestore();
  expect(amountsOf(server)).toEqual({ a: '30.00' });
  expect(queued()).toEqual([]);
});

test('a deletion can be undone until it is sent', async () => {
  saveLine('a', {});
  const undo = queue().delete('line', 'a', lineWith({}), { delayMs: 8000 });
  await wait(7000);
  expect(undo()).toBe(true);
  await wait(7000);
  expect([...server.lines.keys()]).toEqual(['a']);

  const undoLate = queue().delete('line', 'a', lineWith({}), { delayMs: 8000 });
  await wait(9000);
  expect(undoLate()).toBe(false);
  expect(server.lines.size).toBe(0);
});

test('what is unsent waits for its own user, and goes to its own company', async () => {
  saveLine('a', {});
  stopQueues();
  await signOut();
  await signInAs({ ...ME, id: 'other' });
  wakeQueues('other');
  await wait(100);
  expect(requestsTo('saveLine')).toEqual([]);

  await signInAs(ME, { ...COMPANY, id: 'another' });
  wakeQueues(ME.id);
  await wait(100);
  expect(requestsTo('saveLine')).toMatchObject([{ headers: { 'X-Company-Id': COMPANY.id } }]);
});

test('through any faults and restarts, the server ends with the last state of each line', async () => {
  const slot = fc.nat(3);
  const step = fc.oneof(
    { weight: 4, arbitrary: fc.record({ save: slot, amount: fc.nat(999).map(String), photo: fc.boolean() }) },
    { weight: 3, arbitrary: fc.record({ network: fc.constantFrom(...Object.keys(NETWORKS)) }) },
    { weight: 4, arbitrary: fc.record({ wait: fc.constantFrom(1, 1500, 20_000) }) },
    fc.record({ remove: slot }),
    fc.record({ restart: fc.constant(true) }),
  );

  const property = fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 50 }), async (steps) => {
    server = fakeFiling((handle) => network(handle));
    const slots = new Map();
    let serial = 0;
    restart();

    for (const next of steps) {
      if ('save' in next) {
        const { id, receipts } = slots.get(next.save) ?? { id: `line-${serial++}`, receipts: [] };
        const line = {
          id,
          amount: next.amount,
          invoiceNo: id,
          receipts: next.photo ? [...receipts, await capture()] : receipts,
        };
        slots.set(next.save, line);
        saveLine(id, line, { version: versionShown(id) });
      } else if (slots.has(next.remove)) {
        const { id } = slots.get(next.remove);
        queue().delete('line', id, lineWith({}), { version: versionShown(id) });
        slots.delete(next.remove);
      } else if (next.network) network = NETWORKS[next.network];
      else if (next.wait) await wait(next.wait);
      else if (next.restart) restart();
    }
    network = NETWORKS.up;
    await wait(90_000);

    expect(queued()).toEqual([]);
    const essence = ({ amount, receiptPaths }) => ({ amount, receiptPaths });
    expect(new Map([...server.lines].map(([id, line]) => [id, essence(line)]))).toEqual(
      new Map([...slots.values()].map((line) => [line.id, essence(lineWith(line))])),
    );
  });
  // A screen shows the device's state if there is one, and otherwise the server's with its version.
  const versionShown = (id) => (queue().store.read(id) ? undefined : server.lines.get(id)?.version);

  await fc.assert(property, { seed: 2027, numRuns: 60 });
});
