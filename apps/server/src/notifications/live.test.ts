import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { openStream, staffedCompany, submitClaim } from '../../test';
import { eventually, pushesOf } from '../../test/live';
import { startServer } from '../../test/server';

const server = await startServer();
const { DATABASE_URL, DEFRAY_DATA_DIR } = server.settings;
// The embedded database serves one server, which then plays both parts.
const second = DATABASE_URL ? await startServer({ DATABASE_URL, DEFRAY_DATA_DIR }) : server;

describe('the event stream', () => {
  test('tells those who may read a document, on any server, and pushes in their language', async () => {
    const { company, employee, leader, cashier, admin } = await staffedCompany(server.url);
    await leader.updatePreferences({ body: { language: 'zh-CN' } });
    await Promise.all([server.deliverEvents(), second.deliverEvents()]);
    const [toLeader, toCashier, toAdmin] = await Promise.all(
      [leader, cashier, admin].map((person) => openStream({ ...person, url: second.url })),
    );

    const { id } = await submitClaim(employee, { title: 'Trade fair' });
    const changed = { type: 'changed', companyId: company.id, subject: 'document', id };
    await eventually(() => expect(toAdmin.events).toEqual([{ type: 'ready' }, changed]));
    await eventually(() =>
      expect(pushesOf(toLeader)).toMatchObject([
        {
          companyId: company.id,
          title: 'Lin Wu的单据等待你审批',
          body: 'Trade fair · ¥100.00',
          path: `/documents/${id}`,
        },
      ]),
    );
    expect(toCashier.events).toEqual([{ type: 'ready' }]);
  });

  test('says no more to a member who was removed, and ends with its session', async () => {
    const { employee, leader, accountant, admin } = await staffedCompany(server.url);
    const [toLeader, toAccountant, toAdmin] = await Promise.all(
      [leader, accountant, admin].map((person) => openStream(person)),
    );
    await admin.removeMember({ params: { userId: accountant.id } });
    await leader.signOut();
    const { id } = await submitClaim(employee);

    await eventually(() => expect(toAdmin.events).toContainEqual(expect.objectContaining({ id })));
    await eventually(() => expect(toLeader.isOpen()).toBe(false));
    expect(JSON.stringify([toLeader.events, toAccountant.events])).not.toContain(id);
  });

  test.runIf(DATABASE_URL)('closes when its server stops hearing the others, and hears them again', async () => {
    const { employee, leader } = await staffedCompany(server.url);
    const cut = await openStream({ ...leader, url: second.url });
    await server.db.rows(
      sql`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
    );
    await eventually(() => expect(cut.isOpen()).toBe(false));
    const again = await openStream({ ...leader, url: second.url });
    await submitClaim(employee);
    await eventually(() => expect(pushesOf(again)).toHaveLength(1));
  });
});
