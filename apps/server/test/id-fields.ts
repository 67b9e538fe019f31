import { randomInt, randomUUID } from 'node:crypto';
import { filePathOf } from '@defray/core';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';

type Schema = z.core.$ZodType;

/** Gives an id for the field at a path, such as `body.offsets.advanceId`. */
type Ids = (path: string) => string;

/** A place where a schema takes an id. */
interface IdField {
  path: string;
  /** The smallest value of the whole schema that has `id` there. */
  fill(id: string, others: Ids): unknown;
}

const fits = (schema: Schema, value: unknown) => z.safeParse(schema, value).success;
const defOf = (schema: Schema) => (schema as z.core.$ZodTypes)._zod.def;

/** How the schema spells an id, if it takes nothing else: bare, or as a file's path. */
const spellingIn = (schema: Schema) =>
  fits(schema, 'x'.repeat(36)) ? undefined : [String, filePathOf].find((spell) => fits(schema, spell(randomUUID())));

const VALUES = ['2190-01-01', '2190-01-01T08:00', 'CNY', 'CA1501', 1, true];

export function smallest(schema: Schema, path: string, ids: Ids): unknown {
  const def = defOf(schema);
  if (fits(schema, undefined)) return undefined;
  const spell = spellingIn(schema);
  if (spell) return spell(ids(path));
  if (def.type === 'object') return mapValues(def.shape, (field, key) => smallest(field, `${path}.${key}`, ids));
  if (def.type === 'pipe' && defOf(def.in).type === 'array') return smallest(def.in, path, ids);
  if (def.type === 'array') return [smallest(def.element, path, ids)];
  if (def.type === 'literal') return def.values[0];
  if (def.type === 'enum') return Object.values(def.entries)[0];
  const unique = String(randomInt(1e11, 1e12));
  return fits(schema, 'Some words')
    ? unique
    : ['1', `${unique}@example.com`, ...VALUES].find((one) => fits(schema, one));
}

const wrapped = (fields: IdField[], wrap: (value: unknown, others: Ids) => unknown) =>
  fields.map(({ path, fill }): IdField => ({ path, fill: (id, others) => wrap(fill(id, others), others) }));

/** Every field of a schema that takes an id, however deep. */
export function idFieldsOf(schema: Schema, path: string): IdField[] {
  const def = defOf(schema);
  const spell = spellingIn(schema);
  if (spell) return [{ path, fill: (id) => spell(id) }];
  if ('innerType' in def) return idFieldsOf(def.innerType, path);
  if (def.type === 'pipe') return idFieldsOf(def.in, path);
  if (def.type === 'union') return def.options.flatMap((option) => idFieldsOf(option, path));
  if (def.type === 'array') return wrapped(idFieldsOf(def.element, path), (value) => [value]);
  if (def.type === 'record') return wrapped(idFieldsOf(def.keyType, path), (key) => ({ [String(key)]: {} }));
  if (def.type !== 'object') return [];

  return Object.entries(def.shape).flatMap(([key, field]) => {
    // What `targetId` names depends on `targetType`.
    const typeKey = key.replace(/Id$/, 'Type');
    const choice = def.shape[typeKey];
    const types = choice instanceof z.ZodEnum ? choice.options : [undefined];
    return types.flatMap((type) =>
      wrapped(idFieldsOf(field, `${path}.${type ? `${type}Id` : key}`), (value, others) => ({
        ...(smallest(schema, path, others) as object),
        ...(type && { [typeKey]: type }),
        [key]: value,
      })),
    );
  });
}
