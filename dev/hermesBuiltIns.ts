/**
 * Built-ins that Hermes lacks. Nothing imports this file: `npm run typecheck` fails here if
 * tsconfig.json or a dependency's types start to declare one. ESLint rejects `toSorted`.
 */
export const MISSING_BUILT_INS: unknown[] = [
  // @ts-expect-error ES2024
  Object.groupBy,
  // @ts-expect-error ES2024
  Map.groupBy,
  // @ts-expect-error ES2024
  /./v,
  // @ts-expect-error ES2025
  new Set().values().map,
  // @ts-expect-error ES2025
  RegExp.escape,
  // @ts-expect-error ES2026
  Array.fromAsync,
];
