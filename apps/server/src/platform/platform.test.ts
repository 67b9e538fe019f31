import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { api, MAX_FILE_MB } from '@defray/core';
import { describe, expect, test, vi } from 'vitest';
import { recordExpense, staffedCompany } from '../../test';
import { startServer } from '../../test/server';
import { MINUTE_MS } from './clock';
import { Events } from './events/events';
import { Outbox } from './events/outbox';
import { Jobs } from './jobs/jobs';

const server = await startServer({ DEFRAY_PUBLIC_URL: 'https://defray.example.com' });
const { admin, employee, company } = await staffedCompany(server.url);

describe('HTTP', () => {
  const post = (path: string, body: string) =>
    fetch(server.url + path, {
      method: 'POST',
      body,
      headers: { Authorization: `Bearer ${employee.session.accessToken}`, 'Content-Type': 'application/json' },
    });

  test.each([
    ['an unknown path', '/nowhere', '{}', 404, 'not_found'],
    ['broken JSON', '/claims', '{"title":', 400, 'malformed'],
    ['an unknown field', '/claims', '{"titel":"x"}', 400, 'malformed'],
    ['deep nesting', '/claims', '['.repeat(100_000) + ']'.repeat(100_000), 400, 'malformed'],
    ['a body over the limit', '/claims', ' '.repeat(1024 * 1024 + 1), 413, 'too_large'],
  ])('%s gets problem JSON', async (_, path, body, status, code) => {
    const response = await post(path, body);
    expect(response.status).toBe(status);
    expect(response.headers.get('content-type')).toContain('application/problem+json');
    expect(await response.json()).toMatchObject({ status, code, detail: expect.any(String) });
  });

  test.each([
    ['without a good token', 'forged', MAX_FILE_MB * 2 ** 20, 401],
    ['past the limit', employee.session.accessToken, MAX_FILE_MB * 2 ** 20 + 1, 413],
  ])('an upload %s is refused before its body is read', async (_, token, size, statusCode) => {
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'image/jpeg', 'Content-Length': size };
    const unfinished = request(`${server.url}/files/${randomUUID()}`, { method: 'PUT', headers });
    unfinished.flushHeaders();
    expect(await once(unfinished, 'response')).toMatchObject([{ statusCode }]);
    unfinished.destroy();
  });

  test.each([
    ['text/plain', 401],
    ['application/json', 200],
  ])('a browser that signs in with %s gets %i', async (type, status) => {
    const body = JSON.stringify({ email: employee.email, password: employee.password });
    const headers = { Origin: server.url, 'Content-Type': type };
    expect(await fetch(`${server.url}/auth/sign-in`, { method: 'POST', headers, body })).toMatchObject({ status });
  });

  test('a server whose public address is HTTPS has browsers insist on it', async () => {
    expect((await fetch(`${server.url}/health`)).headers.get('strict-transport-security')).toBe('max-age=31536000');
  });

  test('every list that a request can hold has a limit', async () => {
    const unbounded = (schema, path: string): string[] =>
      Object.entries(typeof schema === 'object' && schema ? schema : {}).flatMap(([key, inner]) =>
        key === 'type' && inner === 'array' && !schema.maxItems
          ? path
          : key === 'responses'
            ? []
            : unbounded(inner, `${path} ${key}`),
      );
    expect(unbounded({ list: { type: 'array' } }, 'a')).toEqual(['a list']);
    expect(unbounded((await employee.getOpenApi()).paths, '')).toEqual([]);
  });

  test('text stays text', async () => {
    const title = `'); DROP TABLE documents; -- $1 :id 100% <b>😀`;
    await employee.saveClaim({ body: { title: `${title}\0\ud800` } });
    expect((await employee.listDocuments({ query: { search: '100%' } })).items).toMatchObject([{ title }]);
    expect((await employee.listDocuments({ query: { search: '_' } })).items).toEqual([]);
  });

  test.each(['listLines', 'listDocuments', 'listMembers'] as const)(
    '%s gives each item once, page by page',
    async (name) => {
      await Promise.all([1, 2, 3, 4, 5].flatMap(() => [recordExpense(employee), employee.saveClaim()]));
      const paged = [];
      for (let cursor: string | null | undefined; cursor !== null;) {
        const page = await employee[name]({ query: { limit: 2, cursor } });
        expect(page.items.length).toBeLessThanOrEqual(2);
        paged.push(...page.items);
        cursor = page.nextCursor;
      }
      expect(paged).toEqual((await employee[name]()).items);
      await expect(employee[name]({ query: { cursor: 'nonsense' } })).rejects.toMatchObject({
        status: 400,
        field: 'cursor',
      });
    },
  );

  test('a URL over the header size limit returns 431', async () => {
    const response = await fetch(`${server.url}/documents?search=${'x'.repeat(17_000)}`);
    expect(response.status).toBe(431);
  });

  test('the OpenAPI description has every route', async () => {
    const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
    const operations = Object.values<object>(paths).flatMap(Object.values);
    expect(operations.map(({ operationId }) => operationId).sort()).toEqual(Object.keys(api).sort());
    expect(paths['/auth/sign-in'].post.requestBody.content['application/json'].schema.required).toEqual([
      'email',
      'password',
    ]);
  });
});

describe('background work', () => {
  test('an event is delivered only if its transaction commits, and again until its consumer succeeds', async () => {
    const handle = vi.fn().mockRejectedValueOnce(new Error('not yet'));
    server.app.get(Outbox).subscribe('flaky', { subjects: ['project'], handle });

    const rolledBack = server.db.transaction(async () => {
      await server.app
        .get(Events)
        .append(
          { companyId: company.id, userId: admin.id },
          { subject: 'project', subjectId: randomUUID(), type: 'created' },
        );
      throw new Error('midway');
    });
    await expect(rolledBack).rejects.toThrow('midway');
    await admin.createProject({ body: { name: 'Atlas' } });

    const deliveries = [];
    for (const wait of [0, 0, MINUTE_MS, 5 * MINUTE_MS]) {
      server.clock.advance(wait);
      await server.deliverEvents();
      deliveries.push(handle.mock.calls.length);
    }
    expect(deliveries).toEqual([1, 1, 2, 2]);
    expect(handle.mock.lastCall).toMatchObject([{ after: { name: 'Atlas' } }]);
  });

  test('a job runs once a period, however many servers share the database', async () => {
    const work = vi.fn();
    const servers = [1, 2].map(() => new Jobs(server.db, server.clock));
    for (const jobs of servers) {
      jobs.every('count', 10 * MINUTE_MS, work);
      jobs.onApplicationBootstrap();
    }
    for (let tick = 0; tick < 6; tick++) {
      await Promise.all(servers.map((jobs) => jobs.runDue()));
      server.clock.advance(5 * MINUTE_MS);
    }
    await Promise.all(servers.map((jobs) => jobs.onModuleDestroy()));
    expect(work).toHaveBeenCalledTimes(3);
  });
});
