import { chainFrom, type Department, type Grade, type Refusal } from '@defray/core';
import { compact } from 'es-toolkit';

/** Unlike the importer's own folding this keeps signs, since grades "A" and "A+" differ. */
export const keyOf = (name: string) => name.normalize('NFKC').toLowerCase().replace(/\s/g, '');

/** A department or grade that the file names. It has no id until it has been created. */
export interface Unit {
  id?: string;
  name: string;
  path: string;
  parent?: Unit;
}

const MAX_NAME_LENGTH = 100;

export class Units {
  readonly toCreate: Unit[] = [];
  private readonly byId = new Map<string, Unit>();
  private readonly byPath = new Map<string, Unit>();
  private readonly byName = new Map<string, Unit[]>();

  constructor(records: readonly (Grade & Partial<Pick<Department, 'parentId' | 'archived'>>)[]) {
    const all = new Map(records.map((record) => [record.id, record]));
    for (const { id, name, archived } of records) {
      const chain = chainFrom(id, (each) => all.get(each)?.parentId).reverse();
      const unit = { id, name, path: chain.map((each) => all.get(each)?.name).join(' / ') };
      this.byId.set(id, unit);
      if (archived) continue;
      this.byPath.set(keyOf(unit.path), unit);
      this.byName.set(keyOf(name), [...(this.byName.get(keyOf(name)) ?? []), unit]);
    }
  }

  of(id: string | null | undefined): Unit | undefined {
    return this.byId.get(id ?? '');
  }

  named(name: string, parent?: Unit): Unit {
    const path = parent ? `${parent.path} / ${name}` : name;
    const known = this.byPath.get(keyOf(path));
    if (known) return known;
    const unit = { name, path, parent };
    this.byPath.set(keyOf(path), unit);
    this.toCreate.push(unit);
    return unit;
  }

  /** By a path such as "Sales / North". Its first name may be that of any department, if only one has it. */
  at(value: string, field: string): Unit | Refusal | undefined {
    const exact = this.byPath.get(keyOf(value));
    if (exact) return exact;
    const parts = this.byName.has(keyOf(value)) ? [value] : value.split(/[/\\>／]/).map((name) => name.trim());
    const [first, ...below] = compact(parts);
    if (!first) return undefined;
    if (parts.some(({ length }) => length > MAX_NAME_LENGTH))
      return { code: 'cell_too_long', field, params: { value: value.slice(0, 40), limit: MAX_NAME_LENGTH } };
    const [alike, another] = this.byPath.has(keyOf(first)) ? [] : (this.byName.get(keyOf(first)) ?? []);
    if (another) return { code: 'opening_name_unclear', field, params: { value: first } };
    return below.reduce((parent, name) => this.named(name, parent), alike ?? this.named(first));
  }
}
