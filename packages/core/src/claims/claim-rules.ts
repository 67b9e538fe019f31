import type { ExpenseType } from '../chart/contract';
import type { ExpenseLine } from '../lines/contract';
import { refusalOfLine } from '../lines/line-rules';
import type { Directory } from '../members/directory';
import { sumOf, toMinor } from '../money/money';
import type { Refusal } from '../refusals';

/** Each line converts on its own; one whose rate is pending adds nothing yet. */
export const claimTotal = (lines: readonly Pick<ExpenseLine, 'homeAmount'>[], homeCurrency: string) =>
  sumOf(lines.map(({ homeAmount }) => toMinor(homeAmount ?? '0', homeCurrency)));

/** What in a claim's expenses blocks submitting it. A fault in one of them names it in `params.lineId`. */
export function refusalOfClaim(
  { applicantId, lines }: { applicantId: string; lines: readonly ExpenseLine[] },
  types: ReadonlyMap<string, ExpenseType>,
  homeCurrency: string,
  directory: Directory,
): Refusal | undefined {
  if (lines.length === 0) return { code: 'lines_required', field: 'lineIds' };
  for (const line of lines) {
    const refusal: Refusal | undefined =
      line.ownerId === applicantId
        ? refusalOfLine(line, types.get(line.typeId ?? ''), directory)
        : { code: 'line_of_another' };
    if (refusal) return { code: refusal.code, field: 'lineIds', params: { ...refusal.params, lineId: line.id } };
  }
  return claimTotal(lines, homeCurrency) > 0 ? undefined : { code: 'total_not_positive', field: 'lineIds' };
}

const NAMES_IN_TITLE = 3;

/** Made only of the company's and the user's own words, so that it needs no translation. */
export function suggestTitle(
  lines: readonly Pick<ExpenseLine, 'merchant' | 'typeId'>[],
  types: ReadonlyMap<string, { name: string }>,
): string {
  if (lines.length === 1 && lines[0]?.merchant) return lines[0].merchant;
  const names = [...new Set(lines.map(({ typeId, merchant }) => types.get(typeId ?? '')?.name ?? merchant))].filter(
    Boolean,
  );
  const more = names.length > NAMES_IN_TITLE ? ` +${names.length - NAMES_IN_TITLE}` : '';
  return names.slice(0, NAMES_IN_TITLE).join(' · ') + more;
}
