export { cell, nameIn, type CellType, type Names } from './cells';
export { compareRow } from './definition';
export type { Columns, ImportDefinition, ImportPlan, PlannedRow, TableRow, Values } from './definition';
export { Imports } from './imports';
export { tableFile, tableOf, writeTable, type ExportColumn, type Table } from './write-table';
