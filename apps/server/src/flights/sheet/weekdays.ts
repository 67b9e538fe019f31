export const EVERY_DAY = '1234567';

const DAY_NAMES = [
  /mon(day)?|一/g,
  /tue(sday|s)?|二/g,
  /wed(nesday)?|三/g,
  /thu(rsday|rs|r)?|四/g,
  /fri(day)?|五/g,
  /sat(urday)?|六/g,
  /sun(day)?|[日天七]/g,
];

/** From 1 for Monday to 7. */
export const weekdayOf = (date: string) => String(new Date(date).getUTCDay() || 7);

/** Reads `135`, `135.0`, `1.3.5..`, `1-3-5--`, `Mon-Fri`, `周一至周五` or `daily` as a timetable's digits. */
export function readWeekdays(text: string): string | undefined {
  const spelled = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^(\d+)\.0+$/, '$1')
    .replace(/daily|every ?day|每[天日]/g, '1-7')
    .replace(/weekdays|工作日/g, '1-5')
    .replace(/weekends?|周末/g, '6-7')
    .replace(/每?周|星期/g, '');
  const digits = DAY_NAMES.reduce((result, name, index) => result.replace(name, String(index + 1)), spelled);
  // In a timetable's seven places, a dash is a day off and not a range.
  const days = /^[1-][2-][3-][4-][5-][6-][7-]$/.test(digits)
    ? digits.replaceAll('-', '')
    : digits.replace(/([1-7])\s*(?:[-–~至到]|to)\s*([1-7])/g, (_, first: string, last: string) => {
        const fromFirst = EVERY_DAY.repeat(2).slice(Number(first) - 1);
        return fromFirst.slice(0, fromFirst.indexOf(last) + 1);
      });
  if (/[^1-7\s.,;/、_]/.test(days)) return undefined;
  return [...EVERY_DAY].filter((day) => days.includes(day)).join('') || undefined;
}
