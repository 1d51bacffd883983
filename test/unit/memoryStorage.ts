const MAX_VALUE_BYTES = 1_000_000;

/** In-memory storage that, like iOS, writes a batch one key at a time. */
export function createMemoryStorage(initialEntries = []) {
  const storage = {
    values: new Map(initialEntries),
    isFull: false,
    /** Called after each single-key mutation. */
    onWrite: () => {},
    getAllKeys: async () => [...storage.values.keys()],
    getMany: async (keys) =>
      Object.fromEntries(keys.map((key) => [key, storage.values.get(key) ?? null])),
    setItem: (key, value) => storage.setMany({ [key]: value }),
    async setMany(entries) {
      for (const [key, value] of Object.entries(entries)) {
        if (storage.isFull) throw new Error('Storage is full');
        if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
          throw new Error(`The value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
        }
        storage.values.set(key, value);
        storage.onWrite(key, value);
      }
    },
    async removeMany(keys) {
      for (const key of keys) {
        storage.values.delete(key);
        storage.onWrite(key, '');
      }
    },
  };
  return storage;
}
