import { maxBy, sumBy } from 'es-toolkit';
import { dateOf } from '../findings';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH = `(?<month>${MONTHS.join('|')})[a-z]{0,6}`;
/** The time often follows with no space that can be seen. */
const END = String.raw`(?=\d\d?:\d\d|[^\d/-]|[/-]\D|$)`;
const YEAR = String.raw`(?<year>20[0-4]\d(?!:)|[0-4]\d${END})`;

const SPELLINGS = [
  String.raw`(?<!\d)(?<year>20\d\d) ?[-/.年] ?(?<month>\d\d?) ?[-/.月] ?(?<day>\d\d?)${END}`,
  String.raw`(?<!\d[/.-]?)(?<day>\d\d?) ?(?<mark>[-/.]) ?(?<month>\d\d?) ?\k<mark> ?${YEAR}`,
  String.raw`${MONTH}[ .-]*(?<day>\d\d?)(?:st|nd|rd|th)?[ ,.'-]*(?<year>20[0-4]\d(?!:)|(?<=')\d\d)`,
  String.raw`(?<!\d)(?<day>\d\d?)(?:st|nd|rd|th)?[ ./-]*${MONTH}[ ,./'-]*${YEAR}`,
].map((pattern) => new RegExp(pattern, 'i'));

const OTHER_DAY = /expir|valid|until|before|due|promo|check.?in|arriv|有效|到期|截止|入住/i;
const LABELLED = /date|\d:\d\d|日期|时间/i;
const AMERICAN =
  /[a-zA-Z][, ]+(A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ALN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]) ?\d{5}(-\d{4})?$|\(\d{3}\) ?\d{3}-\d{4}/m;

/** Whether 03/04 is in March. Dollars with no address and no GST or VAT could be anyone's. */
function isMonthFirst(text: string) {
  if (/GST|VAT/i.test(text)) return false;
  if (AMERICAN.test(text)) return true;
  return /\$|USD/.test(text) ? undefined : false;
}

function dateOnLine(line: string, monthFirst: boolean | undefined) {
  for (const spelling of SPELLINGS) {
    const { year = '', month = '', day, mark } = spelling.exec(line)?.groups ?? {};
    const fullYear = year.padStart(4, '20');
    const date = dateOf(`${fullYear}-${MONTHS.indexOf(month.toLowerCase()) + 1 || month}-${day}`);
    const swapped = mark ? dateOf(`${fullYear}-${day}-${month}`) : null;
    if (date && swapped && date !== swapped) return monthFirst === undefined ? null : monthFirst ? swapped : date;
    // A product code such as 12-22-30 is no date where days come first.
    if (date || (swapped && (monthFirst !== false || year.length === 4 || LABELLED.test(line)))) return date ?? swapped;
  }
  return null;
}

/** The date printed most often, counting double beside a label or a time. */
export function printedDateIn(lines: string[]): { date: string; isCertain: boolean } | undefined {
  const monthFirst = isMonthFirst(lines.join('\n'));
  const found = lines.flatMap((line) => {
    const date = OTHER_DAY.test(line) ? null : dateOnLine(line, monthFirst);
    return date ? [{ date, weight: LABELLED.test(line) ? 2 : 1 }] : [];
  });
  const votesFor = ({ date }: { date: string }) => sumBy(found, (other) => (other.date === date ? other.weight : 0));
  const best = maxBy(found, votesFor);
  return best && { date: best.date, isCertain: votesFor(best) > 1 };
}
