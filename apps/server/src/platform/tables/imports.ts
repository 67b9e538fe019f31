import type { ImportKind, ImportPreview, ImportReading, TableDownload } from '@defray/core';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../http/caller';
import type { Change } from '../http/changes';
import { refuse } from '../refused';
import { mapInSlices } from '../slices';
import { nameIn } from './cells';
import type { Columns, ImportDefinition } from './definition';
import { previewOf } from './preview';
import { readTable } from './read-table';
import type { Table } from './write-table';

/** The one table importer. A feature registers its definition when its module starts. */
@Injectable()
export class Imports {
  private readonly definitions = new Map<ImportKind, ImportDefinition>();

  register<C extends Columns>(definition: ImportDefinition<C>): void {
    this.definitions.set(definition.kind, definition as ImportDefinition);
  }

  async preview(caller: Caller, reading: ImportReading, bytes: Buffer): Promise<ImportPreview> {
    const definition = this.definitionFor(caller, reading.kind);
    const table = await readTable(definition.columns, bytes, reading, definition.readSheet);
    const planned = table.rows.length > 0 ? (await definition.plan(caller, table.rows)).rows : [];
    return previewOf(definition.columns, table, planned, reading.language);
  }

  async apply(caller: Caller, reading: ImportReading & { fingerprint?: string }, bytes: Buffer, change: Change) {
    const definition = this.definitionFor(caller, reading.kind);
    const table = await readTable(definition.columns, bytes, reading, definition.readSheet);
    const [missing] = table.missing;
    if (missing) refuse('import_column_missing', { params: { column: nameIn(reading.language, missing.names) } });

    await change(async () => {
      await definition.lock(caller);
      const plan = await definition.plan(caller, table.rows);
      const { rows, fingerprint } = await previewOf(definition.columns, table, plan.rows, reading.language);
      const fault = rows.find(({ status }) => status === 'error' || status === 'conflict');
      if (fault) refuse('import_has_errors', { params: { row: fault.row ?? fault.label } });
      if (reading.fingerprint && reading.fingerprint !== fingerprint) refuse('import_outdated');
      await plan.apply();
      return definition.kind;
    });
  }

  async table(caller: Caller, { kind, language }: TableDownload, content: 'examples' | 'current'): Promise<Table> {
    const definition = this.definitionFor(caller, kind);
    const columns = Object.entries(definition.columns);
    return {
      columns: columns.map(([, { names, cell }]) => ({ heading: nameIn(language, names), kind: cell.kind })),
      rows: await mapInSlices(await definition[content](caller, language), (values: Record<string, unknown>) =>
        columns.map(([key, { cell }]) => (values[key] == null ? '' : cell.write(values[key], language))),
      ),
    };
  }

  private definitionFor({ directory, userId }: Caller, kind: ImportKind) {
    const definition = this.definitions.get(kind) ?? refuse('not_found');
    return directory.hasAnyRole(userId, definition.roles) ? definition : refuse('not_allowed');
  }
}
