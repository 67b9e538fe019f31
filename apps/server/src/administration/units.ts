import { chainFrom, nameKeyOf, type Department, type Grade, type Refusal } from '@defray/core';
import { compact } from 'es-toolkit';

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
      this.byPath.set(nameKeyOf(unit.path), unit);
      this.byName.set(nameKeyOf(name), [...(this.byName.get(nameKeyOf(name)) ?? []), unit]);
    }
  }

  of(id: string | null | undefined): Unit | undefined {
    return this.byId.get(id ?? '');
  }

  named(name: string, parent?: Unit): Unit {
    const path = parent ? `${parent.path} / ${name}` : name;
    const known = this.byPath.get(nameKeyOf(path));
    if (known) return known;
    const unit = { name, path, parent };
    this.byPath.set(nameKeyOf(path), unit);
    this.toCreate.push(unit);
    return unit;
  }

  /** By a path such as "Sales / North". Its first name may be that of any department, if only one has it. */
  at(value: string, field: string): Unit | Refusal | undefined {
    const exact = this.byPath.get(nameKeyOf(value));
    if (exact) return exact;
    const parts = this.byName.has(nameKeyOf(value)) ? [value] : value.split(/[/\\>／]/).map((name) => name.trim());
    const [first, ...below] = compact(parts);
    if (!first) return undefined;
    if (parts.some(({ length }) => length > MAX_NAME_LENGTH))
      return { code: 'cell_too_long', field, params: { value: value.slice(0, 40), limit: MAX_NAME_LENGTH } };
    const [alike, another] = this.byPath.has(nameKeyOf(first)) ? [] : (this.byName.get(nameKeyOf(first)) ?? []);
    if (another) return { code: 'opening_name_unclear', field, params: { value: first } };
    return below.reduce((parent, name) => this.named(name, parent), alike ?? this.named(first));
  }
}
