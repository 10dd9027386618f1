/** The stand-in for AsyncStorage. `fails(call, key)` decides whether a call rejects. */
export function memoryStore(initial = {}) {
  const store = {
    items: new Map(Object.entries(initial)),
    fails: (_call, _key) => false,
    async call(name, key, action) {
      await Promise.resolve();
      if (store.fails(name, key)) throw new Error(`${name} failed`);
      return action();
    },
    getItem: (key) => store.call('getItem', key, () => store.items.get(key) ?? null),
    setItem: (key, value) => store.call('setItem', key, () => void store.items.set(key, value)),
    removeItem: (key) => store.call('removeItem', key, () => void store.items.delete(key)),
  };
  return store;
}
