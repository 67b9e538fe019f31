import { refusalOfFilingFor, type Actor } from '../documents/people';
import type { Directory } from '../members/directory';
import { BOOKKEEPERS } from '../members/roles';

export interface LimitPair<Amount> {
  perItemLimit: Amount | null;
  perDayLimit: Amount | null;
}

export interface Standard<Amount> extends LimitPair<Amount> {
  gradeLimits: Record<string, LimitPair<Amount>>;
  personLimits: Record<string, LimitPair<Amount>>;
}

/** Each of the two limits comes from the first level that sets it. */
export const firstLimits = <Amount>(...levels: (LimitPair<Amount> | undefined)[]): LimitPair<Amount> => ({
  perItemLimit: levels.find((level) => level?.perItemLimit != null)?.perItemLimit ?? null,
  perDayLimit: levels.find((level) => level?.perDayLimit != null)?.perDayLimit ?? null,
});

/** The type as it applies to one person: their own limit wins over their grade's, and that over the type's. */
export function standardFor<Type extends Standard<unknown>>(type: Type, userId: string, directory: Directory): Type {
  const gradeId = directory.members.get(userId)?.gradeId ?? '';
  return { ...type, ...firstLimits(type.personLimits[userId], type.gradeLimits[gradeId], type) };
}

/** Whose personal limits reach the actor, who may be recording an expense of `ownerId`. */
export function limitsKnownTo(actor: Actor, ownerId?: string): string[] | 'everyone' {
  const { userId, directory, today } = actor;
  if (directory.hasAnyRole(userId, BOOKKEEPERS)) return 'everyone';
  const filedFor = ownerId && !refusalOfFilingFor(actor, ownerId, 'ownerId') ? [ownerId] : [];
  return [userId, ...directory.ownersServedBy(userId, today), ...filedFor];
}

/** All of a type's limits in another unit. `convert` is told the field that holds each. */
export function mapLimits<From, To>(
  standard: Standard<From>,
  convert: (limit: From | null, field: string) => To | null,
): Standard<To> {
  const pair = ({ perItemLimit, perDayLimit }: LimitPair<From>) => ({
    perItemLimit: convert(perItemLimit, 'perItemLimit'),
    perDayLimit: convert(perDayLimit, 'perDayLimit'),
  });
  const each = (limits: Record<string, LimitPair<From>>) =>
    Object.fromEntries(
      Object.entries(limits)
        .filter(([, { perItemLimit, perDayLimit }]) => perItemLimit !== null || perDayLimit !== null)
        .map(([id, limit]) => [id, pair(limit)]),
    );
  return { ...pair(standard), gradeLimits: each(standard.gradeLimits), personLimits: each(standard.personLimits) };
}
