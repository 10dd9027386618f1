export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export type StorageKey = 'plots' | 'presets' | 'guesses' | 'settings';

// Android cannot read back a value over 2 MB, and gives all of an app's values 6 MB together.
const BYTE_LIMITS: Record<StorageKey, number> = {
  plots: 1_900_000,
  guesses: 1_900_000,
  presets: 300_000,
  settings: 10_000,
};

export class StorageFullError extends Error {
  constructor(readonly key: StorageKey) {
    super(`The "${key}" value would pass its size limit`);
  }
}

export interface StoredValue<T> {
  read(): Promise<T>;
  /** Applies `change` to what is stored at that moment. If that cannot be read, nothing is written. */
  update(change: (stored: T) => T): Promise<T>;
}

interface Options<T> {
  store: KeyValueStore;
  key: StorageKey;
  empty: T;
  hasShape(json: unknown): json is T;
  /** Called once for each text that had to be set aside. */
  onSetAside(key: StorageKey): void;
}

const byteLength = (text: string): number => new TextEncoder().encode(text).length;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function storedValue<T>({ store, key, empty, hasShape, onSetAside }: Options<T>): StoredValue<T> {
  let queue: Promise<unknown> = Promise.resolve();
  // Spares parsing megabytes again when the stored text has not changed.
  let known: { text: string | null; value: T } = { text: null, value: empty };

  function inTurn(task: () => Promise<T>): Promise<T> {
    const result = queue.then(task);
    queue = result.catch(() => undefined);
    return result;
  }

  async function setAside(text: string): Promise<void> {
    for (let copy = 1; ; copy++) {
      const copyKey = `${key}.unreadable.${copy}`;
      const existing = await store.getItem(copyKey);
      if (existing === text) return;
      if (existing === null) {
        await store.setItem(copyKey, text);
        return onSetAside(key);
      }
    }
  }

  async function load(): Promise<T> {
    const text = await store.getItem(key);
    if (text === known.text) return known.value;
    const json = text === null ? empty : parseJson(text);
    const isReadable = hasShape(json);
    if (text !== null && !isReadable) await setAside(text);
    known = { text, value: isReadable ? json : empty };
    return known.value;
  }

  async function write(change: (stored: T) => T): Promise<T> {
    const value = change(await load());
    const text = JSON.stringify(value);
    const bytes = byteLength(text);
    // A write that shrinks the value always passes, so deleting is a way out of a full store.
    if (bytes > BYTE_LIMITS[key] && bytes > byteLength(known.text ?? '')) throw new StorageFullError(key);
    await store.setItem(key, text);
    known = { text, value };
    return value;
  }

  return { read: () => inTurn(load), update: (change) => inTurn(() => write(change)) };
}
