import { countBy, sortBy, uniq, uniqBy } from 'es-toolkit/array';
import { nameKeyOf } from '../name-key';
import type { ExpenseLine, Habits } from './contract';

/** What a person's expenses, newest first, say about their next one. */
export function habitsOf(lines: readonly Pick<ExpenseLine, 'merchant' | 'typeId'>[]): Habits {
  const typed = lines.flatMap(({ merchant, typeId }) => (typeId ? [{ merchant, typeId }] : []));
  const uses = countBy(typed, ({ typeId }) => typeId);
  return {
    typeIds: uniq(sortBy(typed, [({ typeId }) => -(uses[typeId] ?? 0)]).map(({ typeId }) => typeId)),
    merchants: uniqBy(
      typed.filter(({ merchant }) => merchant),
      ({ merchant }) => nameKeyOf(merchant),
    ),
  };
}
