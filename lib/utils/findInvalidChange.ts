import { z } from 'zod';

type Container = Record<string, unknown>;

function isContainer(value: unknown): value is Container {
  return typeof value === 'object' && value !== null;
}

/** The schema of each member of `value`, or null if `schema` must see `value` as a whole. */
function listMemberSchemas(schema: z.ZodType, value: Container): [string, z.ZodType][] | null {
  if (schema.def.checks?.length) return null;
  if (schema instanceof z.ZodObject) return Object.entries(schema.shape);
  if (!(schema instanceof z.ZodArray && Array.isArray(value))) return null;
  return value.map((_, index) => [String(index), schema.element as z.ZodType]);
}

/**
 * Returns the path of an invalid member of `value`, or null if `value` satisfies `schema`.
 * Members identical to those of `validValue` are skipped, so the cost follows the change.
 */
export function findInvalidChange(
  schema: z.ZodType,
  value: unknown,
  validValue: unknown,
): PropertyKey[] | null {
  if (isContainer(value) && isContainer(validValue)) {
    const memberSchemas = listMemberSchemas(schema, value);
    if (memberSchemas) {
      for (const [key, memberSchema] of memberSchemas) {
        if (value[key] === validValue[key]) continue;
        const path = findInvalidChange(memberSchema, value[key], validValue[key]);
        if (path) return [key, ...path];
      }
      return null;
    }
  }
  return schema.safeParse(value).error?.issues[0].path ?? null;
}
