type Cache<Key, Value> = { get(key: Key): Value | undefined; set(key: Key, value: Value): void };

/** Null outside `withScratchCaches`. */
let scratchCleanups: (() => void)[] | null = null;

/**
 * Runs `compute` on a drag frame's draft. Memoized functions reuse their earlier results, but keep
 * new ones only until it returns: a `WeakMap` value outlives its key by a garbage collection, so
 * storing every frame's results makes each collection pause several times as long.
 */
export function withScratchCaches<Output>(compute: () => Output): Output {
  const outerCleanups = scratchCleanups;
  const cleanups: (() => void)[] = [];
  scratchCleanups = cleanups;
  try {
    return compute();
  } finally {
    cleanups.forEach((cleanUp) => cleanUp());
    scratchCleanups = outerCleanups;
  }
}

function createCache<Key extends object, Value>(): Cache<Key, Value> {
  const values = new WeakMap<Key, Value>();
  let scratchValues: Map<Key, Value> | undefined;
  return {
    get: (key) => scratchValues?.get(key) ?? values.get(key),
    set(key, value) {
      if (scratchCleanups && !scratchValues) {
        scratchValues = new Map();
        scratchCleanups.push(() => (scratchValues = undefined));
      }
      (scratchValues ?? values).set(key, value);
    },
  };
}

/** Caches `compute` by the identity of its argument, which must be immutable. */
export function memoizeByReference<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = createCache<Input, Output>();
  return (input) => {
    const cached = cache.get(input);
    if (cached !== undefined) return cached;
    const output = compute(input);
    cache.set(input, output);
    return output;
  };
}

function areElementsIdentical(a: readonly unknown[], b: readonly unknown[]): boolean {
  const { length } = a;
  if (length !== b.length) return false;
  for (let index = 0; index < length; index++) {
    if (a[index] !== b[index]) return false;
  }
  return true;
}

/** Caches the latest result for each `key`, and reuses it while the other arguments are identical. */
export function memoizeLatestCall<Key extends object, Rest extends unknown[], Output>(
  compute: (key: Key, ...rest: Rest) => Output,
): (key: Key, ...rest: Rest) => Output {
  const cache = createCache<Key, { rest: Rest; output: Output }>();
  return (key, ...rest) => {
    const entry = cache.get(key);
    if (entry && areElementsIdentical(entry.rest, rest)) return entry.output;
    const output = compute(key, ...rest);
    cache.set(key, { rest, output });
    return output;
  };
}
