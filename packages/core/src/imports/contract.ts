import { z } from 'zod';
import { problem } from '../http/contract';
import { bytes } from '../http/fields';
import { defineRoutes } from '../http/route';
import { LANGUAGE_CODES } from '../language';

export const MAX_IMPORT_ROWS = 20_000;
export const MAX_UNZIPPED_MB = 50;

const IMPORT_KINDS = [
  'staff',
  'advances',
  'fares',
  'rates',
  'subjects',
  'expense-types',
  'budget-used',
  'deals',
] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const TABLE_FORMATS = ['xlsx', 'csv'] as const;
export type TableFormat = (typeof TABLE_FORMATS)[number];

export const TABLE_MIME_TYPES: Record<TableFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

export const tableLanguage = z.enum(LANGUAGE_CODES).default('en').describe('The language of the headings');

/** In the order of a preview, which lists changes to existing records before the often many new ones. */
export const ROW_STATUSES = ['error', 'conflict', 'removed', 'changed', 'new', 'skipped', 'unchanged'] as const;
export type RowStatus = (typeof ROW_STATUSES)[number];

const previewRow = z.object({
  row: z.int().nullable().describe('As a spreadsheet numbers it. A removed record has none'),
  status: z.enum(ROW_STATUSES),
  label: z.string(),
  detail: z.string(),
  changes: z.array(z.object({ column: z.string(), before: z.string(), after: z.string() })),
  problems: z.array(problem.pick({ code: true, detail: true, field: true, params: true })),
});
export type PreviewRow = z.infer<typeof previewRow>;

const importPreview = z.object({
  headings: z.array(z.object({ text: z.string(), sample: z.string() })).describe('The columns of the file'),
  columns: z.array(z.object({ key: z.string(), label: z.string(), required: z.boolean(), source: z.int().nullable() })),
  counts: z.record(z.enum(ROW_STATUSES), z.int()),
  rows: z.array(previewRow).describe('The first 200 of each status. None while a required column has no source'),
  fingerprint: z.string(),
});
export type ImportPreview = z.infer<typeof importPreview>;

const ofKind = z.object({ kind: z.enum(IMPORT_KINDS), language: tableLanguage });

const reading = ofKind.extend({
  match: z
    .string()
    .max(2000)
    .regex(/^(\w+:\d*(,|$))*$/)
    .optional()
    .describe('Corrects the match: "code:0,name:2,hint:" reads two columns by position and leaves one out'),
  dateOrder: z.enum(['day-first', 'month-first']).optional().describe('For a file that does not show it'),
  decimalMark: z.enum(['point', 'comma']).optional().describe('For a file that does not show it'),
});
export type ImportReading = z.output<typeof reading>;

const download = ofKind.extend({ format: z.enum(TABLE_FORMATS).default('xlsx') });
export type TableDownload = z.output<typeof download>;

export const importRoutes = defineRoutes({
  previewImport: {
    method: 'POST',
    path: '/imports/preview',
    summary: 'Say what importing a CSV or XLSX file would do. Each kind has its own roles',
    access: 'member',
    query: reading,
    body: bytes,
    reply: importPreview,
  },
  applyImport: {
    method: 'POST',
    path: '/imports',
    summary: 'Import a CSV or XLSX file, all of it or nothing',
    access: 'member',
    query: reading.extend({ fingerprint: z.string().optional().describe('Of the preview that the user saw') }),
    body: bytes,
  },
  downloadImportTemplate: {
    method: 'GET',
    path: '/imports/template',
    summary: 'Get a file to fill in',
    access: 'member',
    query: download,
    reply: bytes,
  },
  exportTable: {
    method: 'GET',
    path: '/imports/current',
    summary: 'Export what the company has, as a file that imports back',
    access: 'member',
    query: download,
    reply: bytes,
  },
});
