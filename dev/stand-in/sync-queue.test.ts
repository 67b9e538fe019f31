import { randomFillSync, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { filePathOf } from '@defray/core';
import { on, recordExpense, staffedCompany } from '@defray/server/testing';
import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { setServerAddress } from '../../apps/mobile/src/lib/api';
import { http } from '../../apps/mobile/src/lib/api/transport';
import { queryClient, queryKey } from '../../apps/mobile/src/lib/query';
import { signIn, signOut } from '../../apps/mobile/src/lib/session';
import { queueOf, stopQueues, wakeQueues } from '../../apps/mobile/src/lib/sync/queues';
import { setFaults } from './faults';
import { startStandIn } from './stand-in';

// The app's own queue, client and session run here. Only the phone's storage is replaced, by maps that outlive a restart.
const unsent = vi.hoisted(() => new Map());
vi.mock('../../apps/mobile/src/lib/files/file-store', () => ({
  readUnsent: async (id) => unsent.get(id),
  dropUnsent: async (id) => unsent.delete(id),
}));
vi.mock('react-native-mmkv', () => {
  const kept = new Map();
  return {
    createMMKV: () => ({
      getString: (key) => kept.get(key),
      set: (key, value) => kept.set(key, value),
      remove: (key) => kept.delete(key),
      getAllKeys: () => [...kept.keys()],
    }),
  };
});
vi.mock('../../apps/mobile/src/lib/session/secrets', () => import('../../apps/mobile/src/lib/session/secrets.web'));
vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-constants', () => ({ default: {} }));
vi.mock('expo-crypto', () => ({ getRandomValues: (bytes) => randomFillSync(bytes) }));
vi.mock('@react-native-community/netinfo', () => ({ default: {} }));

const { url, stop } = await startStandIn();
const staff = await staffedCompany(url);
setServerAddress(url);

// A request that was under way at a crash still reaches the server, but nothing is left to hear its answer.
let life = 0;
http.interceptors.request.use((config) => Object.assign(config, { life }));
const unlessCrashed = ({ config }, settle) =>
  config.life === life || config.url.startsWith('/auth/') ? settle() : new Promise(() => {});
http.interceptors.response.use(
  (response) => unlessCrashed(response, () => response),
  (error) => unlessCrashed(error, () => Promise.reject(error)),
);

let person;
const queue = () => queueOf({ userId: person.id, companyId: staff.company.id });
const queued = () => [...queue().store.snapshot().values()];
const onServer = async () => (await person.listLines({ query: { limit: 1000 } })).items;
const contentOf = async (file) => Buffer.from(await person.downloadFile(on(file))).toString();

function restart() {
  life += 1;
  stopQueues();
  wakeQueues(person.id);
}

function saveLine(fields) {
  const line = { id: randomUUID(), typeId: staff.typeNamed('Taxi').id, receipts: [], ...fields };
  queue().save('line', line.id, { ...line, receiptPaths: line.receipts.map(({ path }) => path) });
  return line;
}

function takePhoto(content) {
  const id = randomUUID();
  const file = { id, path: filePathOf(id), name: 'photo.jpg' };
  unsent.set(id, new TextEncoder().encode(content).buffer);
  queue().save('file', id, file);
  return file;
}

/** Each wake is a connection that comes back, which spares the test the queue's pauses. */
const sendUntil = (isDone) =>
  vi.waitUntil(async () => (await isDone()) || wakeQueues(person.id), { timeout: 50_000, interval: 10 });

async function sendAll() {
  await setFaults(url);
  await sendUntil(() => queued().length === 0);
}

beforeEach(async () => {
  person = await staff.hire('Traveller');
  await signIn({ email: person.email, password: person.password });
});
afterEach(async () => {
  stopQueues();
  await setFaults(url);
});
afterAll(stop);

test('C12: a line with an invoice and a photo, whose reply was lost, is no duplicate of itself', async () => {
  await setFaults(url, 'saveLine=drop');
  saveLine({ amount: '58', invoiceNo: '0077', receipts: [takePhoto('lunch')] });
  await sendUntil(async () => (await onServer()).length > 0);
  expect(queued()).toMatchObject([{ kind: 'line' }]);

  await sendAll();
  expect(await onServer()).toMatchObject([{ amount: '58.00', invoiceNo: '0077', version: 1, receipts: [{ size: 5 }] }]);
});

test('C13: offline edits arrive as two lines that total 84, though the sync is cut off', async () => {
  await setFaults(url, 'saveLine=fail');
  saveLine({ amount: '30' });
  saveLine({ ...saveLine({ amount: '45' }), amount: '54' });
  await setFaults(url, 'saveLine=drop*1, saveLine=fail');
  await sendUntil(async () => (await onServer()).length === 1);
  restart();

  await sendAll();
  const onPhone = queryClient.getQueryData(queryKey(staff.company.id, 'listLines', {}, 'all'));
  for (const lines of [await onServer(), onPhone.filter(({ ownerId }) => ownerId === person.id)]) {
    expect(lines).toHaveLength(2);
    expect(sumBy(lines, ({ amount }) => Number(amount))).toBe(84);
  }
});

test('a queued deletion is refused if the line was edited on another device', async () => {
  const line = await recordExpense(person, { amount: '30' });
  await person.saveLine(on(line, { typeId: line.typeId, amount: '45' }));

  queue().delete('line', line.id, line, { version: line.version });

  await expect(queue().flush(line.id)).rejects.toMatchObject({ refusal: { code: 'stale_version' } });
  expect(await onServer()).toMatchObject([{ amount: '45.00' }]);
});

describe('a draft that is edited after the reply to its first save was lost', () => {
  const saveTitle = (id, title) =>
    queue().save('claim', id, { fields: { applicantId: person.id, title, lineIds: [] }, title, amount: '0' });

  async function saveDraftWithLostReply() {
    const id = randomUUID();
    queue().stop();
    await setFaults(url, 'saveClaim=drop*1');
    saveTitle(id, 'First');
    await expect(queue().flush(id)).rejects.toMatchObject({ kind: 'offline' });
    return id;
  }

  test('is saved', async () => {
    const id = await saveDraftWithLostReply();

    saveTitle(id, 'Second');
    await queue().flush(id);

    expect(await person.getDocument(on({ id }))).toMatchObject({ title: 'Second' });
  });

  test('does not overwrite an edit from another device', async () => {
    const id = await saveDraftWithLostReply();
    await person.updateClaim(on({ id }, { title: 'Other device' }));

    saveTitle(id, 'Second');

    await expect(queue().flush(id)).rejects.toMatchObject({ refusal: { code: 'stale_version' } });
    expect(await person.getDocument(on({ id }))).toMatchObject({ title: 'Other device' });
  });
});

test('200 lines arrive exactly once, with their photos, through delays, failures, lost replies and restarts', async () => {
  const fault = fc.tuple(
    fc.constantFrom('uploadFile', 'saveLine'),
    fc.constantFrom('delay:30', 'fail', 'drop', 'drop', '401'),
    fc.integer({ min: 1, max: 2 }),
  );
  const moment = fc.record({
    faults: fc.array(
      fault.map(([route, kind, times]) => `${route}=${kind}*${times}`),
      { maxLength: 2 },
    ),
    pauseMs: fc.integer({ min: 0, max: 40 }),
    then: fc.constantFrom('go on', 'catch up', 'catch up', 'restart', 'correct', 'correct'),
  });
  const expected = {};
  const moments = fc.sample(moment, 200);

  for (const index of range(moments.length)) {
    const { faults, pauseMs, then } = moments[index];
    await setFaults(url, faults.join());
    let line = saveLine({ amount: `${index + 1}.00`, invoiceNo: `N${index}`, receipts: [takePhoto(`photo ${index}`)] });
    await setTimeout(pauseMs);
    if (then === 'correct') line = saveLine({ ...line, amount: `${index + 1}.50` });
    if (then === 'restart') restart();
    if (then === 'catch up') await sendUntil(() => queued().length === 0);
    if (index === 100) {
      stopQueues();
      await signOut();
      await signIn({ email: person.email, password: person.password });
      restart();
    }
    expected[line.id] = [line.amount, `photo ${index}`];
  }

  await sendAll();
  const arrived = {};
  for (const { id, amount, receipts } of await onServer())
    arrived[id] = [amount, ...(await Promise.all(receipts.map(contentOf)))];
  expect(arrived).toEqual(expected);
  expect(unsent.size).toBe(0);
}, 180_000);
