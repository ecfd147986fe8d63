import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';

import type { NumberField } from './numberField';

type Props = {
  title: string;
  fields: NumberField[];
  /** Shown above the fields. */
  children?: ReactNode;
  /** A second button. Its `onPress` runs after the valid fields are saved. */
  secondaryAction?: { label: string; onPress: () => void };
  onClose: () => void;
};

const MIN_FIELD_WIDTH = 130;
/** In a longer form an invalid field can be off screen, so it is named beside Save. */
const MAX_SHORT_FORM_FIELD_COUNT = 2;

function getFieldName(index: number): string {
  return `field${index}`;
}

function mapFields<Value>(
  fields: NumberField[],
  getValue: (field: NumberField) => Value,
): Record<string, Value> {
  return Object.fromEntries(fields.map((field, index) => [getFieldName(index), getValue(field)]));
}

/** Save requires every field to be valid. Dismissing the sheet saves the fields that are. */
export function NumberFormSheet({
  title,
  fields,
  children,
  secondaryAction,
  onClose,
}: Props): ReactElement {
  const halfWidth = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  const { control, formState, getValues, handleSubmit } = useForm({
    defaultValues: mapFields(fields, ({ initialText }) => initialText),
    resolver: zodResolver(z.object(mapFields(fields, ({ schema }) => schema))),
  });
  const invalidField = fields.find((_, index) => getFieldName(index) in formState.errors);

  const saveAndClose = (): void => {
    fields.forEach((field, index) => {
      const text = getValues(getFieldName(index));
      if (text === field.initialText) return;
      const result = field.schema.safeParse(text);
      if (result.success) field.onSave(result.data);
      else showToast(`“${field.props.label}” wasn’t changed. ${result.error.issues[0].message}`);
    });
    onClose();
  };
  const submitForm = handleSubmit(saveAndClose);
  const lastFieldProps = { returnKeyType: 'done', onSubmitEditing: () => submitForm() } as const;

  return (
    <Sheet title={title} onClose={saveAndClose}>
      {children}
      <Row gap="md" isWrapping style={styles.fields}>
        {fields.map(({ props, isHalfWidth }, index) => (
          <View key={index} style={[styles.field, { width: isHalfWidth ? halfWidth : '100%' }]}>
            <FormField
              control={control}
              name={getFieldName(index)}
              inputMode="decimal"
              maxLength={20}
              returnKeyType="next"
              selectTextOnFocus
              {...(index === fields.length - 1 && lastFieldProps)}
              {...props}
            />
          </View>
        ))}
      </Row>
      {invalidField && fields.length > MAX_SHORT_FORM_FIELD_COUNT && (
        <Text variant="captionStrong" color="fail" isCentered>
          Check “{invalidField.props.label}” above.
        </Text>
      )}
      <Column gap="xs">
        <Button label="Save" onPress={submitForm} />
        {secondaryAction && (
          <Button
            label={secondaryAction.label}
            variant="plain"
            onPress={() => {
              saveAndClose();
              secondaryAction.onPress();
            }}
          />
        )}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
