/**
 * Lets callers who want the same thing at once share one read. Nobody joins a read that has begun,
 * since it may predate a change that they know of: they wait for it, and share the next.
 */
export function sharedReads<Result>(): (
  key: string,
  read: () => Promise<Result>,
) => Promise<Result> {
  const running = new Map<string, { ended: Promise<unknown>; next?: Promise<Result> }>();

  function begin(key: string, read: () => Promise<Result>): Promise<Result> {
    const result = read();
    const end = (): void => {
      if (!running.get(key)?.next) running.delete(key);
    };
    running.set(key, { ended: result.then(end, end) });
    return result;
  }

  return (key, read) => {
    const current = running.get(key);
    if (!current) return begin(key, read);
    return (current.next ??= current.ended.then(() => begin(key, read)));
  };
}
