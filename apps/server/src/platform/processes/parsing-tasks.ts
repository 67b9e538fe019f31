import { parseXml } from '../xml';

/** What a parsing process can be asked. Each format loads its own libraries. */
export const TASKS = {
  xml: async (bytes: Uint8Array) => parseXml(bytes),
  csvHeads: async (bytes: Buffer) => (await import('../tables/csv-grid')).headsOf(bytes),
  csv: async (text: string, separator: string) => (await import('../tables/csv-grid')).gridOf(text, separator),
  zipEntry: async (zip: Buffer, name: RegExp) => (await import('../tables/workbook-grids')).entryOf(zip, name),
  workbook: async (bytes: Buffer) => (await import('../tables/workbook-grids')).gridsOf(bytes),
};
