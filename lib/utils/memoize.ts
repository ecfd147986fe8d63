/** Caches `compute` by the identity of its argument, which must be immutable. */
export function memoizeByReference<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>();
  return (input) => {
    if (!cache.has(input)) cache.set(input, compute(input));
    return cache.get(input) as Output;
  };
}
