import { migrateContractor } from '@/lib/model/migrations/format1People';
import { type Contractor, contractorSchema } from '@/lib/model/people';
import type { Preference } from '@/lib/storage/preferences';

/** The contractor offered to later jobs. It changes only when the user saves one. */
export const SAVED_CONTRACTOR: Preference<Contractor | null> = {
  name: 'lastContractor',
  schema: contractorSchema.nullable(),
  defaultValue: null,
  migrations: [(value: unknown): unknown => value && migrateContractor(value)],
};
