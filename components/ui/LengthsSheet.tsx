import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { formatLengthInput, LengthField, lengthSchema } from './LengthField';
import { Sheet } from './Sheet';
import { Text } from './Text';

type LengthFieldSpec = {
  label: string;
  valueFt?: number;
  presetsFt?: number[];
  /** Returns the message for a length that this field refuses, or null. */
  validate?: (lengthFt: number) => string | null;
};

type Props = {
  title: string;
  message?: string;
  fields: LengthFieldSpec[];
  /** `showError` displays a refusal of the lengths together, under the last field by default. */
  onSubmit: (
    lengthsFt: number[],
    showError: (message: string, fieldIndex?: number) => void,
  ) => void;
  onClose: () => void;
  /** Secondary actions, shown under Save. */
  children?: ReactNode;
};

function createFormSchema(
  fields: LengthFieldSpec[],
): z.ZodType<{ lengths: number[] }, { lengths: string[] }> {
  const lengths = z.array(lengthSchema).superRefine((lengthsFt, context) => {
    fields.forEach(({ validate }, index) => {
      const message = validate?.(lengthsFt[index]);
      if (message) context.addIssue({ code: 'custom', message, path: [index] });
    });
  });
  return z.object({ lengths });
}

/** A sheet whose form consists of lengths only. */
export function LengthsSheet({
  title,
  message,
  fields,
  onSubmit,
  onClose,
  children,
}: Props): ReactElement {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(createFormSchema(fields)),
    defaultValues: { lengths: fields.map((field) => formatLengthInput(field.valueFt)) },
  });
  const lastIndex = fields.length - 1;
  const submitForm = handleSubmit(({ lengths }) =>
    onSubmit(lengths, (error, index = lastIndex) =>
      setError(`lengths.${index}`, { message: error }),
    ),
  );
  return (
    <Sheet title={title} onClose={onClose} onSave={submitForm} footer={children}>
      {message !== undefined && <Text color="textMuted">{message}</Text>}
      {fields.map(({ label, presetsFt }, index) => (
        <LengthField
          key={label}
          control={control}
          name={`lengths.${index}`}
          label={label}
          presetsFt={presetsFt}
          {...(index === lastIndex && { onSubmitEditing: () => submitForm() })}
        />
      ))}
    </Sheet>
  );
}
