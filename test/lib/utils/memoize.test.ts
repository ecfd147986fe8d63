import { memoizeByReference, memoizeLatestCall, withScratchCaches } from '@/lib/utils/memoize';

const KEY = {};
const createMemoized = () => memoizeByReference((_key: object) => ({}));

test('scratch caches reuse an earlier result', () => {
  const getResult = createMemoized();
  const result = getResult(KEY);
  expect(withScratchCaches(() => getResult(KEY))).toBe(result);
});

test('scratch caches reuse their own result', () => {
  const getResult = createMemoized();
  const [first, second] = withScratchCaches(() => [getResult(KEY), getResult(KEY)]);
  expect(second).toBe(first);
});

test('a scratch result is not kept', () => {
  const getResult = createMemoized();
  const result = withScratchCaches(() => getResult(KEY));
  expect(getResult(KEY)).not.toBe(result);
});

test('a scratch result does not replace the latest call', () => {
  const getResult = memoizeLatestCall((_key: object, value: number) => ({ value }));
  const result = getResult(KEY, 1);
  withScratchCaches(() => getResult(KEY, 2));
  expect(getResult(KEY, 1)).toBe(result);
});

test('results are kept again after a scratch computation throws', () => {
  const getResult = createMemoized();
  const throwError = () => {
    throw new Error('Failed');
  };
  expect(() => withScratchCaches(throwError)).toThrow();
  const result = getResult(KEY);
  expect(getResult(KEY)).toBe(result);
});
