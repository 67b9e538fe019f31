import { isEqual, pickBy } from 'es-toolkit';

/** Sending only this leaves alone what another accountant has changed meanwhile. */
export const changesFrom = <Fields extends Record<string, unknown>>(before: Partial<NoInfer<Fields>>, after: Fields) =>
  pickBy(after, (value, key) => !isEqual(value, before[key]));
