import { randomUUID } from 'node:crypto';
import { fields } from '@defray/core';
import { isPlainObject, range } from 'es-toolkit';
import type { z } from 'zod';
import { AWKWARD_DATES, AWKWARD_DECIMALS, AWKWARD_NUMBERS, AWKWARD_TEXTS, AWKWARD_VALUES } from './awkward';
import type { Dice } from './dice';

type Schema = z.core.JSONSchema.JSONSchema;

const isId = (value: unknown) => fields.id.safeParse(value).success;

/** Makes values that mostly fit a schema and name real records, so that an awkward one gets past the first check. */
export class Values {
  /** What replies have held, by the name of the field. An `id` goes by the name of what it is in. */
  private readonly seen = new Map<string, unknown[]>();

  constructor(private readonly dice: Dice) {}

  learn(name: string, value: unknown): void {
    if (Array.isArray(value)) for (const item of value) this.learn(name, item);
    else if (isPlainObject(value))
      for (const [key, inner] of Object.entries(value)) this.learn(['id', 'items'].includes(key) ? name : key, inner);
    else if (value && typeof value === 'string')
      for (const key of isId(value) ? [name, 'any id'] : [name]) {
        const known = this.seen.get(key) ?? [];
        if (!known.includes(value)) this.seen.set(key, [...known, value]);
      }
  }

  id(name: string): unknown {
    const known = [name, name.replace(/Ids?$/, 's'), this.dice.pick(['userId', 'any id'])]
      .map((key) => this.seen.get(key)?.filter(isId) ?? [])
      .find(({ length }) => length > 0);
    return known && name !== 'id' && !this.dice.oneIn(12) ? this.dice.pick(known) : randomUUID();
  }

  make(schema: Schema, name = ''): unknown {
    const { oneIn, pick, below } = this.dice;
    const choices = schema.anyOf ?? schema.oneOf;
    const types = [schema.type, choices?.map(({ type }) => type)].flat(2);
    if (oneIn(40)) return pick(AWKWARD_VALUES);
    if (types.includes('string') && types.includes('number'))
      return oneIn(3) ? pick(AWKWARD_DECIMALS) : pick(['1', '50', '100']);
    if (choices) return this.make(pick(choices), name);
    if ('const' in schema) return schema.const;
    if (schema.enum) return pick(schema.enum);

    switch (pick([schema.type].flat())) {
      case 'object':
        return this.object(schema);
      case 'array':
        return range(pick([0, 1, 1, 2, 3])).map(() => this.make((schema.items ?? {}) as Schema, name));
      case 'integer':
      case 'number':
        return oneIn(3) ? pick([...AWKWARD_NUMBERS, schema.maximum ?? 0]) : 1 + below(3);
      case 'boolean':
        return oneIn(2);
      case 'null':
        return null;
      default:
        return this.text(schema, name);
    }
  }

  private object({ properties = {}, required = [], additionalProperties, propertyNames }: Schema) {
    const rarity = this.dice.pick([2, 3, 6]);
    const entries = Object.entries(properties).filter(([key]) => required.includes(key) || this.dice.oneIn(rarity));
    if (propertyNames) entries.push([String(this.make(propertyNames as Schema)), additionalProperties ?? {}]);
    return Object.fromEntries(entries.map(([key, schema]) => [key, this.make(schema as Schema, key)]));
  }

  private text({ format }: Schema, name: string): unknown {
    const { oneIn, pick, below } = this.dice;
    const date = () => (oneIn(3) ? pick(AWKWARD_DATES) : new Date().toISOString().slice(0, 10));
    if (format === 'uuid') return this.id(name);
    if (format === 'date') return date();
    if (format === 'date-time') return `${date()}T00:00:00.000Z`;
    if (format === 'email') return `${randomUUID()}@example.com`;
    if (name === 'cursor') {
      const key = () => pick([date(), `${date()}T00:00:00.000Z`, pick(AWKWARD_NUMBERS), pick(AWKWARD_TEXTS)]);
      return Buffer.from(JSON.stringify(pick([key(), [key(), randomUUID()], [key(), key()]]))).toString('base64url');
    }
    if (oneIn(4)) return pick(AWKWARD_TEXTS);
    return pick(this.seen.get(name === 'name' ? '' : name) ?? [`Text ${below(1000)}`]);
  }
}
