import type { NumberField } from '@/components/materials/NumberFormSheet';
import type { FieldSchema } from '@/lib/materials/fieldSchemas';

export function createPercentField(
  label: string,
  percent: number,
  schema: FieldSchema<number>,
): NumberField<number> {
  return {
    props: { label, suffix: '%', placeholder: '0' },
    initialText: percent > 0 ? String(percent) : '',
    schema,
  };
}
