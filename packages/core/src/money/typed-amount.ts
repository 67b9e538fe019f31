const GROUPED = /^[1-9]\d{0,2}([.,])(\d{2,3}\1)*\d{3}$/;

/**
 * Reads an amount as people type it (`1,234.50`, `1.234,50`, `¥ 86`, full-width digits) into a decimal string.
 * A lone `,` before three digits groups thousands unless the currency has three decimal places. A lone `.` never
 * does, so that a slip such as `12.345` is refused for its precision and not read as twelve thousand.
 */
export function readTypedAmount(typed: string, decimalPlaces: number): string | undefined {
  const compact = typed
    .normalize('NFKC')
    .replace(/[\s'’¥$€£₩₹]/g, '')
    .replace(/元$/, '')
    .replace(/。/g, '.')
    .replace('−', '-');
  const [, sign, figure] = /^([+-]?)([\d.,]+)$/.exec(compact) ?? [];
  if (!figure || !/\d/.test(figure)) return undefined;

  const marks = figure.replace(/\d/g, '');
  const onlyGroups = GROUPED.test(figure) && (marks.length > 1 || (marks === ',' && decimalPlaces < 3));
  const point = marks === '' || onlyGroups ? figure.length : Math.max(figure.lastIndexOf('.'), figure.lastIndexOf(','));
  const whole = figure.slice(0, point);
  const fraction = figure.slice(point + 1);
  if (/\D/.test(whole) && (!GROUPED.test(whole) || whole.includes(figure[point] ?? '-'))) return undefined;

  const units = whole.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return `${sign === '-' ? '-' : ''}${units}${fraction ? `.${fraction}` : ''}`;
}
