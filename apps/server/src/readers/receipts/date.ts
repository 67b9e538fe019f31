import { maxBy, sumBy } from 'es-toolkit';
import { dateOf } from '../findings';
import { US_ADDRESS } from './currency';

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

/** In mainland China, 26-02-14 is in 2026. */
const SHORT_YEAR_FIRST = new RegExp(String.raw`(?<![\d/.-])(?=[0-4]\d[-/.年]\d\d?[-/.月]\d\d?${END})`);
const SIMPLIFIED_CHINESE = /[时单计额]/;

const OTHER_DAY =
  /expir|valid|until|before|due|promo|check.?in|arriv|anreise|liefer|leistung|有效|到期|截止|入住|[到抵]店|[入进]场/i;
/** The end of a stay, which often shares a row with its start. */
const DEPARTURE = /(departure|check.?out|abreise|离店|退房|[出离]场).*/i;
const ISSUE_DATE = /(invoice|receipt|issue) ?date|date ?of ?issue|(rechnungs|beleg)-?datum|rechnung nr.* vom|开票日期/i;
const LABELLED = /date|datum|\d:\d\d|日期|时间/i;
/** A row of a hotel folio: a date, a description and an amount. */
const DATED_CHARGE = /^\d+[-/.]\w+[-/.]\d+ ?\p{L}.* \D?[\d,]+[.,]\d\d\D{0,4}$/u;
/** Not inside a word, as in "Reservation". OCR may drop the space on one side. */
const GST_OR_VAT = /(?<![a-z])(GST|VAT)|(GST|VAT)(?![a-z])/i;
const US_PHONE_OR_TAX = /(\(\d{3}\) ?|\b[2-9]\d\d[-.])\d{3}[-.]\d{4}\b|(state|county) ?tax/i;

/** Whether 03/04 is in March. Dollars with no address and no GST or VAT could be anyone's. */
function isMonthFirst(text: string) {
  if (GST_OR_VAT.test(text)) return false;
  if (US_ADDRESS.test(text) || US_PHONE_OR_TAX.test(text)) return true;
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

/** Bilingual receipts, as in Singapore and Malaysia, put the day first. */
function expandShortYears(lines: string[]) {
  const text = lines.join('\n');
  const isYearFirst = SIMPLIFIED_CHINESE.test(text) && !/date|total/i.test(text);
  return isYearFirst ? lines.map((line) => line.replace(SHORT_YEAR_FIRST, '20')) : lines;
}

function getWeight(line: string) {
  if (ISSUE_DATE.test(line)) return 5;
  return LABELLED.test(line) || DEPARTURE.test(line) ? 2 : 1;
}

/** The date printed most often, weighted by its labels. Of dated charges, only the last counts. */
export function printedDateIn(lines: string[]): { date: string; isCertain: boolean } | undefined {
  const monthFirst = isMonthFirst(lines.join('\n'));
  const lastChargeIndex = lines.findLastIndex((line) => DATED_CHARGE.test(line));
  const found = expandShortYears(lines).flatMap((line, index) => {
    if (index < lastChargeIndex && DATED_CHARGE.test(line)) return [];
    const candidate = OTHER_DAY.test(line) ? DEPARTURE.exec(line)?.[0] : line;
    const date = candidate && dateOnLine(candidate, monthFirst);
    return date ? [{ date, weight: getWeight(line) }] : [];
  });
  const votesFor = ({ date }: { date: string }) => sumBy(found, (other) => (other.date === date ? other.weight : 0));
  const best = maxBy(found, votesFor);
  return best && { date: best.date, isCertain: votesFor(best) > 1 };
}
