import { isSameName } from '@/models/names';

import type { Collection } from './collection';

interface Named {
  id: string;
  name: string;
  createdAt: string;
  module?: string;
}

export class NameTakenError extends Error {
  constructor(readonly takenBy: string) {
    super(`"${takenBy}" already exists`);
  }
}

/** Both writes reject with NameTakenError when the name is in use, unless told to overwrite. */
export interface NamedCollection<T> {
  list(): Promise<T[]>;
  save(record: T, overwrite: boolean): Promise<T[]>;
  rename(id: string, name: string, overwrite: boolean): Promise<T[]>;
  remove(id: string): Promise<T[]>;
}

function namesake<T extends Named>(records: T[], { id, name, module }: T, overwrite: boolean): T | undefined {
  const other = records.find(
    (each) => each.id !== id && each.module === module && isSameName(each.name, name),
  );
  if (other && !overwrite) throw new NameTakenError(other.name);
  return other;
}

export function namedCollection<T extends Named>({ list, edit }: Collection<T>): NamedCollection<T> {
  return {
    list,
    save: (record, overwrite) =>
      edit((records) => {
        const other = namesake(records, record, overwrite);
        if (!other) return { add: [record] };
        // A record with only one date takes the new one, so that the list shows when it was last saved.
        const { createdAt } = 'updatedAt' in record ? other : record;
        return { patch: { id: other.id, fields: { ...record, id: other.id, createdAt } } };
      }),
    rename: (id, name, overwrite) =>
      edit((records) => {
        const record = records.find((each) => each.id === id);
        if (!record) return {};
        const other = namesake(records, { ...record, name }, overwrite);
        return { patch: { id, fields: { name } as Partial<T> }, remove: (each) => each === other };
      }),
    remove: (id) => edit(() => ({ remove: (each) => each.id === id })),
  };
}
