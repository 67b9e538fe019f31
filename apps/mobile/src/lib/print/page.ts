import { Html, markup, type Content } from './html';

/** Paper is always in the light theme. */
const STYLE = new Html(`
  @page { size: A4; margin: 15mm 14mm; @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; color: #5c6260 } }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body { margin: 0; color: #111312; font: 9.5pt/1.45 Inter, system-ui, 'PingFang SC', 'Microsoft YaHei', 'Noto Sans CJK SC', sans-serif; overflow-wrap: anywhere }
  header { display: flex; gap: 16pt; justify-content: space-between; align-items: flex-end; margin-bottom: 8pt; padding-bottom: 8pt; border-bottom: 1.5pt solid #111312 }
  h1 { margin: 0; font-size: 17pt; line-height: 1.25 }
  h2 { margin: 16pt 0 4pt; font-size: 10.5pt; break-after: avoid }
  p { margin: 0 }
  table { width: 100%; border-collapse: collapse }
  tr, figure, .bar { break-inside: avoid }
  th, td { padding: 4pt 5pt; border-bottom: 0.5pt solid #dfe0dd; text-align: left; vertical-align: top }
  th { background: #f0f0ee; font-size: 8.5pt; font-weight: 600; white-space: nowrap }
  .total td { border-top: 1pt solid #111312; border-bottom: 0; font-weight: 700 }
  .total { break-before: avoid }
  .number { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums }
  .short { width: 1%; white-space: nowrap }
  .narrow { width: 22% }
  .large { font-size: 17pt; font-weight: 700; line-height: 1.25 }
  .muted, dt { color: #5c6260; font-size: 8.5pt }
  dl { display: grid; grid-template-columns: repeat(4, 1fr); gap: 6pt 10pt; margin: 0 }
  dd { margin: 0; font-weight: 600 }
  .wide { grid-column: span 2 }
  .chart { margin: 14pt 0 }
  .bar { display: grid; grid-template-columns: 30% 1fr 17%; gap: 8pt; align-items: center; margin-bottom: 4pt }
  .bar > :first-child { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
  .bar svg { display: block }
  .figures { display: grid; grid-template-columns: 1fr 1fr; gap: 10pt }
  figure { margin: 0; padding: 6pt; border: 0.5pt solid #dfe0dd; border-radius: 4pt }
  figure dl { grid-template-columns: 1fr 1fr; margin-top: 4pt }
  img { display: block; max-width: 100%; max-height: 105mm; margin: 4pt auto 0 }
  .wide img { max-height: 235mm }
  .dense th, .dense td { padding: 4pt 3pt; font-size: 7.5pt }
`);

export type PrintedPage = {
  language: string;
  /** Also the name of the file. */
  name: string;
  company: string;
  title: string;
  figure: { label: string; amount: string };
  body: Content;
};

export const pageOf = ({ language, name, company, title, figure, body }: PrintedPage) =>
  markup`<!doctype html><html lang="${language}"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width"><title>${name}</title><style>${STYLE}</style></head>
    <body><header>
      <div><p class="muted">${company}</p><h1>${title}</h1></div>
      <div class="number"><p class="muted">${figure.label}</p><p class="large">${figure.amount}</p></div>
    </header>${body}</body></html>`.markup;

const ROOMY_COLUMNS = 6;

export type PrintedColumn = { heading: string; look?: 'number' | 'short' | 'narrow' };

/** Its headings repeat on every page. */
export function printedTable(columns: readonly PrintedColumn[], rows: readonly Content[][], total?: Content[]) {
  const cellsOf = (row: Content[]) =>
    row.map((cell, index) => markup`<td class="${columns[index]?.look}">${cell}</td>`);
  return markup`<table class="${columns.length > ROOMY_COLUMNS && 'dense'}">
    <thead><tr>${columns.map(({ heading, look }) => markup`<th class="${look}">${heading}</th>`)}</tr></thead>
    <tbody>${rows.map((row) => markup`<tr>${cellsOf(row)}</tr>`)}${total && markup`<tr class="total">${cellsOf(total)}</tr>`}</tbody>
  </table>`;
}
