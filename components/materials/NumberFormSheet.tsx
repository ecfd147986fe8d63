import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { z } from 'zod';

import type { FieldProps } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import type { FieldSchema } from '@/lib/materials/fieldSchemas';
import { joinUnits } from '@/lib/text/joinUnits';

export type NumberField<Value = number | null> = {
  props: FieldProps;
  /** In the `list` layout, a second line under the label. */
  detail?: string;
  initialText: string;
  schema: FieldSchema<Value>;
};

type Props<Values> = {
  title: string;
  fields: { [Key in keyof Values]: NumberField<Values[Key]> };
  /** `grid` pairs the fields when there is room. `list` puts each beside its label. */
  layout?: 'grid' | 'list';
  /** Checks the fields against each other, once each is valid. */
  validate?: (values: Values) => { key: keyof Values; message: string } | null;
  /** Gets the values of the fields whose text was changed. */
  onSave: (changes: Partial<Values>) => void;
  onClose: () => void;
  /** Shown above the fields. */
  header?: ReactNode;
  /** Shown below the fields. */
  children?: ReactNode;
};

const MIN_FIELD_WIDTH = 130;
/** In a longer form an invalid field can be off screen, so a toast names it. */
const MAX_SHORT_FORM_FIELD_COUNT = 2;

function getFullLabel({ props, detail }: NumberField): string {
  return [props.label, detail].filter(Boolean).join(', ');
}

export function NumberFormSheet<Values extends Record<string, number | null | undefined>>({
  title,
  fields,
  layout = 'grid',
  validate,
  onSave,
  onClose,
  header,
  children,
}: Props<Values>): ReactElement {
  const width = MIN_FIELD_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  // A key can hold dots, which react-hook-form would read as a path.
  const entries = Object.entries(fields as Record<string, NumberField>).map(
    ([key, field], index) => ({ ...field, key, name: `field${index}` }),
  );
  const toValues = (source: Record<string, unknown>, included = entries): Values =>
    Object.fromEntries(included.map(({ key, name }) => [key, source[name]])) as Values;
  const formSchema = z
    .object(Object.fromEntries(entries.map(({ name, schema }) => [name, schema])))
    .superRefine((parsed, context) => {
      const issue = validate?.(toValues(parsed));
      const name = entries.find(({ key }) => key === issue?.key)?.name;
      if (issue && name) context.addIssue({ code: 'custom', message: issue.message, path: [name] });
    });
  const { control, formState, getValues, handleSubmit } = useForm({
    defaultValues: Object.fromEntries(entries.map(({ name, initialText }) => [name, initialText])),
    resolver: zodResolver(formSchema),
  });
  const submitForm = handleSubmit(
    (parsed) => {
      const changed = entries.filter(({ name, initialText }) => getValues(name) !== initialText);
      onSave(toValues(parsed, changed));
      onClose();
    },
    (errors) => {
      const invalidEntry = entries.find(({ name }) => name in errors);
      if (invalidEntry && entries.length > MAX_SHORT_FORM_FIELD_COUNT)
        showToast(joinUnits(`Check “${getFullLabel(invalidEntry)}”`));
    },
  );
  const lastFieldProps = { returnKeyType: 'done', onSubmitEditing: () => submitForm() } as const;

  const inputs = entries.map((entry, index) => (
    <FormField
      key={entry.name}
      control={control}
      name={entry.name}
      inputMode="decimal"
      maxLength={20}
      returnKeyType="next"
      selectTextOnFocus
      isLabelHidden={layout === 'list'}
      {...(index === entries.length - 1 && lastFieldProps)}
      {...entry.props}
      label={getFullLabel(entry)}
    />
  ));
  return (
    <Sheet title={title} onClose={onClose} onSave={submitForm}>
      {header}
      <Row gap={layout === 'grid' ? 'md' : 'sm'} isWrapping style={styles.fields}>
        {entries.map(({ name, props, detail }, index) =>
          layout === 'grid' ? (
            <View key={name} style={[styles.gridField, { width }]}>
              {inputs[index]}
            </View>
          ) : (
            <Row key={name} gap="sm" isWrapping style={styles.listRow}>
              <Column aria-hidden style={[styles.listLabel, { flexBasis: width }]}>
                <Text>{joinUnits(props.label)}</Text>
                {detail ? (
                  <Text variant="caption" color="textMuted">
                    {detail}
                  </Text>
                ) : null}
              </Column>
              <View
                style={name in formState.errors ? styles.listRow : [styles.listField, { width }]}
              >
                {inputs[index]}
              </View>
            </Row>
          ),
        )}
      </Row>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  gridField: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
  listRow: { width: '100%' },
  // The field keeps its own width beside the label, and fills the row once it wraps.
  listLabel: { flexGrow: 1000 },
  listField: { flexGrow: 1 },
});
