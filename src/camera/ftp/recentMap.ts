/** A map that holds only the entries written last, so that no peer can make it grow. */
export type RecentMap<Value> = {
  get(key: string): Value | undefined;
  /** Returns the values that had to go: the key's old one, or the oldest. */
  set(key: string, value: Value): Value[];
  delete(key: string): Value[];
  entries(): [string, Value][];
};

export function createRecentMap<Value>(capacity: number): RecentMap<Value> {
  const values = new Map<string, Value>();

  function remove(key: string | undefined): Value[] {
    const value = key === undefined ? undefined : values.get(key);
    if (key === undefined || value === undefined) return [];
    values.delete(key);
    return [value];
  }

  return {
    get: (key) => values.get(key),
    set(key, value) {
      const replaced = remove(key);
      values.set(key, value);
      return values.size > capacity ? remove(values.keys().next().value) : replaced;
    },
    delete: remove,
    entries: () => [...values],
  };
}
