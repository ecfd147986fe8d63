/** Caches `compute` by the identity of its argument, which must be immutable. */
export function memoizeByReference<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>();
  return (input) => {
    const cached = cache.get(input);
    if (cached !== undefined || cache.has(input)) return cached as Output;
    const output = compute(input);
    cache.set(input, output);
    return output;
  };
}

function areElementsIdentical(a: readonly unknown[], b: readonly unknown[]): boolean {
  if (a.length !== b.length) return false;
  for (let index = 0; index < a.length; index++) {
    if (a[index] !== b[index]) return false;
  }
  return true;
}

/** Caches the latest result for each `key`, and reuses it while the other arguments are identical. */
export function memoizeLatestCall<Key extends object, Rest extends unknown[], Output>(
  compute: (key: Key, ...rest: Rest) => Output,
): (key: Key, ...rest: Rest) => Output {
  const cache = new WeakMap<Key, { rest: Rest; output: Output }>();
  return (key, ...rest) => {
    const entry = cache.get(key);
    if (entry && areElementsIdentical(entry.rest, rest)) return entry.output;
    const output = compute(key, ...rest);
    cache.set(key, { rest, output });
    return output;
  };
}
