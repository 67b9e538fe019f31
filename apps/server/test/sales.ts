import type { Person } from './person';

export const sales = (person: Person, query = {}) => person.getReport({ query: { report: 'sales', ...query } });

export const salesRows = async (person: Person, by: string) =>
  (await sales(person, { by })).rows.map(({ name, amount, against }) => [name, amount, against]);

export const earned = async (person: Person) => (await sales(person)).total;

export const dealsFile = (...lines: string[]) => ({
  query: { kind: 'deals' as const },
  body: Buffer.from(lines.join('\r\n')),
});
