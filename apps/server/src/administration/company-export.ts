import { createReadStream } from 'node:fs';
import { appendFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { minorDigits } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { noop } from 'es-toolkit';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { FileEntity } from '../files/file.entity';
import { Database } from '../platform/database/database';
import { batchesOf, inSnapshot } from '../platform/database/snapshot';
import { Events } from '../platform/events/events';
import { BlobStore } from '../platform/files/blob-store';
import type { Caller } from '../platform/http/caller';
import { zipOf, type ZipEntry } from '../platform/zip';
import { tablesOf } from './company-tables';

const ROWS_AT_ONCE = 500;
/** What belongs to one person, or is only on its way somewhere. */
const LEFT_OUT = ['confidential_copies', 'notifications', 'deliveries', 'outbox'];
/** Dropped at any depth. All that is encrypted has "sealed" in its name, and a feed's address may hold its key. */
const SECRET_FIELD = /sealed|fingerprint|secret|password|token|invite_code|^url$/i;
const ANY_ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** What a colleague has never submitted is theirs alone, here as anywhere else. */
function conditionsFor({ companyId, userId }: Caller): Record<string, Sql> {
  const isShared = (column: string) => sql`NOT EXISTS (
    SELECT FROM documents d WHERE d.company_id = ${companyId} AND d.id = t.${raw(column)}
      AND d.round = 0 AND d.status = 'draft' AND ${userId} NOT IN (d.filed_by_id, d.applicant_id))`;
  return {
    documents: isShared('id'),
    travel_requests: isShared('id'),
    messages: isShared('document_id'),
    expense_lines: sql`(${userId} IN (owner_id, created_by_id) OR claim_id IS NOT NULL AND ${isShared('claim_id')})`,
    events: sql`subject NOT IN ('thread', 'reminder')`,
  };
}

const readMe = ({ company, today }: Caller) => `${company.name}, exported from Defray on ${today}

tables/  One file for each kind of record, with one JSON object on each line. Rows refer to each other by id.
         people.jsonl has the names behind the user ids.
files/   Receipts, invoices and pictures, each named by the id that the records use for it.

An amount that is a whole number is in its currency's smallest unit. ${company.homeCurrency} has ${minorDigits(company.homeCurrency)} decimal places.

Left out: bank numbers but for their last four digits, passwords, keys, invite codes, confidential messages,
notifications, and the drafts and expenses that other members have not submitted.
`;

@Injectable()
export class CompanyExport {
  constructor(
    private readonly db: Database,
    private readonly events: Events,
    private readonly blobs: BlobStore,
  ) {}

  async stream(caller: Caller): Promise<Readable> {
    await this.db.transaction(() =>
      this.events.append(caller, { subject: 'company', subjectId: caller.companyId, type: 'exported' }),
    );
    return zipOf(this.entries(caller));
  }

  /** The tables wait in a folder of their own, so that a slow download holds neither the database nor memory. */
  private async *entries(caller: Caller): AsyncGenerator<ZipEntry> {
    yield { name: 'README.txt', content: Readable.from(Buffer.from(readMe(caller))) };
    const folder = await mkdtemp(join(tmpdir(), 'defray-export-'));
    const tables = new PassThrough({ objectMode: true });
    const files = this.writeTables(caller, folder, (name) => tables.write(name));
    const written = files.catch(noop).then(() => tables.end());
    try {
      for await (const name of tables)
        yield { name: `tables/${name}.jsonl`, content: createReadStream(join(folder, name)) };
      for (const { id, name, hash } of await files) {
        const extension = extname(name).replace(/[^.\w]/g, '');
        yield { name: `files/${id}${extension}`, content: await this.blobs.read(hash), compress: false };
      }
    } finally {
      await written;
      await rm(folder, { recursive: true, force: true });
    }
  }

  /** Gives the files that the tables name. */
  private writeTables(caller: Caller, folder: string, onWritten: (table: string) => void) {
    const { companyId } = caller;
    const conditions = conditionsFor(caller);
    const people = sql`(
      SELECT id, display_name, CASE WHEN NOT deleted THEN email END AS email
      FROM users JOIN members ON user_id = id WHERE company_id = ${companyId}) t`;

    return inSnapshot(this.db, async () => {
      const stored = await this.db.rows<Pick<FileEntity, 'id' | 'name' | 'hash'>>(
        sql`SELECT id, name, hash FROM files WHERE company_id = ${companyId}`,
      );
      const unnamed = new Set(stored.map(({ id }) => id));
      const add = async (name: string, rows: Sql) => {
        const path = join(folder, name);
        let isEmpty = true;
        for await (const lines of this.linesOf(rows)) {
          for (const [id] of lines.matchAll(ANY_ID)) unnamed.delete(id);
          await appendFile(path, lines);
          isEmpty = false;
        }
        if (!isEmpty) onWritten(name);
      };

      await add('people', people);
      for (const { name, rows } of await tablesOf(this.db, companyId))
        if (name !== 'files' && !LEFT_OUT.includes(name))
          await add(name, sql`${rows} AND ${conditions[name] ?? sql`true`}`);
      const named = stored.filter(({ id }) => !unnamed.has(id));
      await add('files', sql`files t WHERE company_id = ${companyId} AND id = ANY(${named.map(({ id }) => id)})`);
      return named;
    });
  }

  private async *linesOf(rows: Sql) {
    const withoutSecrets = (field: string, value: unknown) => (SECRET_FIELD.test(field) ? undefined : value);
    const query = sql`SELECT to_json(t) AS record FROM ${rows}`;
    for await (const batch of batchesOf<{ record: object }>(this.db, query, ROWS_AT_ONCE))
      yield batch.map(({ record }) => `${JSON.stringify(record, withoutSecrets)}\n`).join('');
  }
}
