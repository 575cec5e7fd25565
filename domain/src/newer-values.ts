// Phones update late, so a server may send a status, a category or a kind that the app has never
// heard of. Any table that the app looks such a value up in is made by one of these.

/** A table that has an entry for every key: its own, or else the fallback's. */
export function withFallback<Key extends string, Value>(
  table: Record<Key, Value>,
  fallback: (key: string) => NoInfer<Value>,
): Record<Key, Value> {
  return new Proxy(table, {
    get: (known, key) =>
      typeof key === 'string' && !(key in known) ? fallback(key) : known[key as Key],
  });
}

/** `onHold` and `on_hold` both read "On hold". */
export function inPlainWords(value: string): string {
  const words = value.replace(/([a-z\d])([A-Z])/g, '$1 $2').replace(/[_-]+/g, ' ');
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase();
}

export function labelTable<Key extends string>(labels: Record<Key, string>): Record<Key, string> {
  return withFallback(labels, inPlainWords);
}
