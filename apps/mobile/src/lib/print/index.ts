export { markup, type Content } from './html';
export { printedTable, type PrintedColumn } from './page';
export { printableUri } from './printer';
export { usePrint, type Printout } from './use-print';
