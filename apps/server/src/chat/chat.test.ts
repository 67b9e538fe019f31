import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import sql, { raw } from 'sql-template-tag';
import { describe, expect, test, vi } from 'vitest';
import { draftClaim, on, openStream, recordExpense, signIn, staffedCompany, submitClaim } from '../../test';
import { startServer } from '../../test/server';
import { MEGABYTE } from '../platform/sizes';

const server = await startServer();
const staff = await staffedCompany(server.url);
const { admin, employee, leader, accountant, cashier } = staff;
const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .png()
  .toBuffer();

const textsOf = ({ items }) => items.map(({ text }) => text);
const chatOf = async (person, claim) => (await person.getDocument(on(claim))).chat;
const copiesOf = ({ id }) => server.db.rows(sql`SELECT reader_id FROM confidential_copies WHERE message_id = ${id}`);

describe('a thread', () => {
  test('a question waits for its reply, and neither the state nor the version changes', async () => {
    const claim = await submitClaim(employee, {}, { merchant: 'Bund View Hotel', amount: '720' });
    const question = await leader.postMessage(on(claim, { text: 'Why?', question: true, lineId: claim.lines[0].id }));
    expect(question.line).toMatchObject({ label: 'Bund View Hotel', amount: '720.00', currency: 'CNY' });
    await accountant.postMessage(on(claim, { text: 'I wonder too' }));
    expect(await chatOf(employee, claim)).toEqual({ count: 2, unread: 2, askedById: leader.id });

    await employee.postMessage(on(claim, { text: 'Fair week' }));
    expect(await leader.getDocument(on(claim))).toMatchObject({
      status: 'in_approval',
      version: claim.version,
      chat: { count: 3, askedById: null },
    });
    expect(textsOf(await leader.listMessages(on(claim)))).toEqual(['Why?', 'I wonder too', 'Fair week']);
  });

  test('a question lapses when whoever asked decides', async () => {
    const claim = await submitClaim(employee);
    await leader.postMessage(on(claim, { text: 'Why?', question: true }));
    expect((await leader.approveDocument(on(claim))).chat.askedById).toBeNull();
  });

  test('Home, the row and the detail agree on what is unread, on every device', async () => {
    const lin = await staff.hire('Lin', { leaderUserId: leader.id });
    const tablet = await signIn(server.url, lin);
    const claim = await submitClaim(lin);
    for (const text of ['a', 'b', 'c']) await leader.postMessage(on(claim, { text }));
    const counts = async () => [
      (await tablet.getHome()).unreadMessages,
      (await tablet.listDocuments()).items[0].chat.unread,
      (await chatOf(tablet, claim)).unread,
    ];
    expect(await counts()).toEqual([3, 3, 3]);
    await server.deliverEvents();
    expect((await tablet.getHome()).unreadNotifications).toBe(1);

    await lin.readThread(on(claim, { upTo: 2 }));
    await tablet.readThread(on(claim, { upTo: 1 }));
    expect(await counts()).toEqual([1, 1, 1]);
    expect((await leader.listMessages(on(claim))).items.map(({ readBy }) => readBy)).toEqual([[lin.id], [lin.id], []]);
    await lin.readThread(on(claim));
    await server.deliverEvents();
    expect(await counts()).toEqual([0, 0, 0]);
    expect((await tablet.getHome()).unreadNotifications).toBe(0);
  });

  test('it pages back, and a message sent twice is posted once', async () => {
    const claim = await submitClaim(employee);
    const twice = on(claim, { id: randomUUID(), text: '1' });
    await Promise.all([employee.postMessage(twice), employee.postMessage(twice)]);
    const key = { headers: { 'Idempotency-Key': randomUUID() } };
    for (const text of ['2', '2']) await employee.postMessage(on(claim, { text }), key);
    await employee.postMessage(on(claim, { text: '3' }));

    const latest = await leader.listMessages({ params: claim, query: { limit: 2 } });
    const earlier = await leader.listMessages({ params: claim, query: { limit: 2, cursor: latest.nextCursor } });
    expect([textsOf(earlier), textsOf(latest), earlier.nextCursor]).toEqual([['1'], ['2', '3'], null]);
  });

  test('it and its images are for those who may read the document', async () => {
    const claim = await submitClaim(employee);
    const file = await employee.uploadFile({ params: { id: randomUUID() }, body: picture });
    await expect(leader.downloadFile(on(file))).rejects.toMatchObject({ status: 404 });
    const message = await employee.postMessage(on(claim, { imagePath: file.path }));
    expect(await leader.downloadFile(on(file))).toEqual(picture);
    for (const call of [
      () => cashier.downloadFile(on(file)),
      () => cashier.listMessages(on(claim)),
      () => cashier.readMessage(on(message)),
      () => cashier.postMessage(on(claim, { text: 'Hello' })),
    ])
      await expect(call()).rejects.toMatchObject({ status: 404 });
  });

  test('what cannot be posted says why', async () => {
    const [claim, draft] = [await submitClaim(employee), await draftClaim(employee)];
    const file = await employee.uploadFile({ params: { id: randomUUID() }, body: Buffer.from('<svg/>') });
    for (const [document, body, code] of [
      [claim, { text: ' ' }, 'message_empty'],
      [claim, { text: 'x'.repeat(4001) }, 'malformed'],
      [claim, { imagePath: file.path }, 'not_an_image'],
      [claim, { imagePath: file.path, confidential: true }, 'malformed'],
      [claim, { text: 'x', readerIds: [leader.id] }, 'malformed'],
      [claim, { text: 'x', lineId: (await recordExpense(employee)).id }, 'line_unknown'],
      [claim, { text: 'x', confidential: true, readerIds: [cashier.id] }, 'reader_unknown'],
      [draft, { text: 'x', confidential: true }, 'no_readers'],
    ])
      await expect(employee.postMessage(on(document, body))).rejects.toMatchObject({ code });
  });
});

describe('a confidential message', () => {
  test('is read once by each reader, and then leaves no trace', async () => {
    const logs = [vi.spyOn(process.stdout, 'write'), vi.spyOn(process.stderr, 'write')];
    const stream = await openStream(leader);
    const text = `secret ${randomUUID()}`;
    const claim = await leader.approveDocument(on(await submitClaim(employee)));
    const sent = await employee.postMessage(on(claim, { text, confidential: true }));
    expect(sent).toMatchObject({ text: null, sealed: false, burned: false, readerIds: [accountant.id, leader.id] });

    async function everything() {
      await server.deliverEvents();
      const found = [stream.events, logs.map(({ mock }) => String(mock.calls)), await leader.listMessages(on(claim))];
      for (const { name } of await server.db.rows(
        sql`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`,
      ))
        found.push(await server.db.rows(sql`SELECT t::text FROM ${raw(name)} t`));
      for (const file of await readdir(server.settings.DEFRAY_DATA_DIR, { recursive: true, withFileTypes: true }))
        if (file.isFile()) found.push(await readFile(join(file.parentPath, file.name), 'latin1'));
      return JSON.stringify(found);
    }
    expect(await everything()).not.toContain(text);

    for (const other of [employee, admin])
      await expect(other.readMessage(on(sent))).rejects.toMatchObject({ status: 403 });
    const key = { headers: { 'Idempotency-Key': randomUUID() } };
    expect(await leader.readMessage(on(sent), key)).toMatchObject({ text, burned: false });
    await expect(leader.readMessage(on(sent), key)).rejects.toMatchObject({ code: 'message_burned' });
    expect((await accountant.listMessages(on(claim))).items).toMatchObject([{ sealed: true, readBy: [leader.id] }]);

    await accountant.readThread(on(claim));
    expect((await accountant.readMessage(on(sent))).text).toBe(text);
    expect((await employee.listMessages(on(claim))).items).toMatchObject([{ text: null, burned: true }]);
    expect(await copiesOf(sent)).toEqual([]);
    expect(await everything()).not.toContain(text);
    vi.restoreAllMocks();
  });

  test('racing reads by one reader return it once', async () => {
    const sent = await employee.postMessage(on(await submitClaim(employee), { text: 'once', confidential: true }));
    const reads = await Promise.allSettled(Array.from({ length: 6 }, () => leader.readMessage(on(sent))));
    expect(reads.map(({ value, reason }) => value?.text ?? reason.code).sort()).toEqual([
      ...Array(5).fill('message_burned'),
      'once',
    ]);
  });

  test('an image goes only to the readers picked, and never becomes a stored file', async () => {
    const claim = await leader.approveDocument(on(await submitClaim(employee)));
    const files = await server.db.rows(sql`SELECT id FROM files ORDER BY id`);
    const sent = await leader.postConfidentialImage({
      params: claim,
      query: { readerIds: accountant.id },
      body: picture,
    });
    await expect(employee.readMessage(on(sent))).rejects.toMatchObject({ status: 403 });
    expect((await chatOf(employee, claim)).unread).toBe(0);
    expect(await accountant.readMessage(on(sent))).toMatchObject({
      imageData: `data:image/png;base64,${picture.toString('base64')}`,
      burned: true,
    });
    expect(await server.db.rows(sql`SELECT id FROM files ORDER BY id`)).toEqual(files);
  });

  test('an image may have 5 MB, and not a byte more', async () => {
    const claim = await submitClaim(employee);
    const post = (size: number) =>
      leader.postConfidentialImage({ params: claim, body: Buffer.concat([picture], size) });
    await expect(post(5 * MEGABYTE + 1)).rejects.toMatchObject({ status: 413, code: 'too_large' });
    const { id } = await post(5 * MEGABYTE);
    expect((await leader.listMessages(on(claim))).items).toMatchObject([{ id }]);
  });

  test('a reader who leaves counts as having read it', async () => {
    const leaver = await staff.hire('Leaver', { leaderUserId: leader.id });
    const claim = await submitClaim(leaver);
    const sent = await leader.postMessage(on(claim, { text: 'x', confidential: true }));
    await admin.removeMember({ params: { userId: leaver.id } });
    await server.deliverEvents();
    expect((await leader.listMessages(on(claim))).items).toMatchObject([{ burned: true, readBy: [leaver.id] }]);
    expect(await copiesOf(sent)).toEqual([]);
  });
});
