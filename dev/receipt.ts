import { sumOf, toDecimal, toMinor } from '@defray/core';
import { escape } from 'es-toolkit';
import sharp from 'sharp';

export interface Receipt {
  merchant: string;
  date: string;
  currency: string;
  items: Record<string, string>;
}

const DESKS = ['#8a7560', '#5d6a72', '#a59d90', '#4f4a45'];
const ROW_HEIGHT = 36;

export const totalOf = ({ items, currency }: Pick<Receipt, 'items' | 'currency'>) =>
  toDecimal(sumOf(Object.values(items).map((amount) => toMinor(amount, currency))), currency);

const centred = (y: number, size: number, text: string) =>
  `<text x="300" y="${y}" font-size="${size}" text-anchor="middle">${escape(text)}</text>`;
const row = (y: number, left: string, right: string) =>
  `<text x="110" y="${y}">${escape(left)}</text><text x="490" y="${y}" text-anchor="end">${escape(right)}</text>`;
const rule = (y: number) => `<path d="M110 ${y}H490" stroke="#555" stroke-dasharray="7 5"/>`;

/** A JPEG of a till receipt that lies on a desk. */
export function drawReceipt(receipt: Receipt): Promise<Buffer> {
  const { merchant, date, currency } = receipt;
  const items = Object.entries(receipt.items);
  const total = totalOf(receipt);
  const serial = (Math.abs(toMinor(total, currency)) + Number(date.replaceAll('-', ''))) % 9973;
  const end = 270 + items.length * ROW_HEIGHT;
  const paper = `M80 50H520V740${'l-10 10l-10 -10'.repeat(22)}Z`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
    <rect width="600" height="800" fill="${DESKS[serial % DESKS.length]}"/>
    <g transform="rotate(${(serial % 7) * 0.6 - 1.8} 300 400)" fill="#2b2b2b" font-size="19" font-family="DejaVu Sans Mono, Menlo, monospace">
      <path d="${paper}" opacity="0.3" transform="translate(5 7)"/>
      <path d="${paper}" fill="#faf8f2"/>
      <g font-weight="bold">${centred(130, 25, merchant)}</g>
      ${row(195, date, `No. ${serial}`)}${rule(222)}
      ${items.map(([name, amount], index) => row(266 + index * ROW_HEIGHT, name, amount)).join('')}
      ${rule(end - 8)}<g font-weight="bold" font-size="26">${row(end + 40, `TOTAL ${currency}`, total)}</g>
      ${row(end + 82, 'Paid by card', total)}
      <path d="M150 625H450" stroke="#2b2b2b" stroke-width="60" stroke-dasharray="3 2 6 3 2 5 4 2 2 3 7"/>
      ${centred(700, 17, 'Thank you · 谢谢惠顾')}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 78 }).toBuffer();
}
