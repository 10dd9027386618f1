import * as v from 'valibot';

import type { StoredValue } from './storedValue';

/** Changes to a list of records. Records that are not named are written back exactly as they were read. */
export interface Edit<T> {
  add?: T[];
  patch?: { id: string; fields: Partial<T> };
  remove?: (record: T) => boolean;
}

export interface Collection<T> {
  list(): Promise<T[]>;
  /** `plan` sees the records stored at the moment of the write, and may throw to cancel it. */
  edit(plan: (records: T[]) => Edit<T>): Promise<T[]>;
}

/** A stored list whose entries are checked one by one. A bad or unknown entry is hidden, and kept. */
export function collection<T extends { id: string }>(
  stored: StoredValue<unknown[]>,
  schema: v.GenericSchema<unknown, T>,
): Collection<T> {
  const checked = new WeakMap<object, T | null>();

  function recordOf(entry: unknown): T | null {
    if (typeof entry !== 'object' || entry === null) return null;
    let record = checked.get(entry);
    if (record === undefined) {
      const result = v.safeParse(schema, entry);
      checked.set(entry, (record = result.success ? result.output : null));
    }
    return record;
  }

  const recordsOf = (entries: unknown[]): T[] => entries.map(recordOf).filter((record) => record !== null);

  /** Writing a record that could not be read back would lose it silently. */
  function readable(entry: object): object {
    v.assert(schema, entry);
    return entry;
  }

  function apply(entries: unknown[], { add = [], patch, remove }: Edit<T>): unknown[] {
    return entries
      .filter((entry) => {
        const record = remove && recordOf(entry);
        return !record || !remove(record);
      })
      .map((entry) =>
        patch && recordOf(entry)?.id === patch.id
          ? readable({ ...(entry as object), ...patch.fields })
          : entry,
      )
      .concat(add.map(readable));
  }

  return {
    list: () => stored.read().then(recordsOf),
    edit: (plan) => stored.update((entries) => apply(entries, plan(recordsOf(entries)))).then(recordsOf),
  };
}
