/** `arrays.flat()`, which copies one element at a time and is several times slower without a JIT. */
export function concatArrays<T>(arrays: readonly (readonly T[])[]): T[] {
  return ([] as T[]).concat(...arrays);
}
