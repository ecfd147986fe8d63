import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import { formatLengthInput, LengthField, lengthSchema } from './LengthField';

const formSchema = z.object({ lengths: z.array(lengthSchema) });

type Props = {
  title: string;
  message?: string;
  fields: { label: string; valueFt?: number; presetsFt?: number[] }[];
  /** `showError` displays a refusal under the last field. */
  onSubmit: (lengthsFt: number[], showError: (message: string) => void) => void;
  onClose: () => void;
  /** Secondary actions, shown under Save. */
  children?: ReactNode;
};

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
    resolver: zodResolver(formSchema),
    defaultValues: { lengths: fields.map((field) => formatLengthInput(field.valueFt)) },
  });
  const lastIndex = fields.length - 1;
  const submitForm = handleSubmit(({ lengths }) =>
    onSubmit(lengths, (error) => setError(`lengths.${lastIndex}`, { message: error })),
  );
  return (
    <Sheet title={title} onClose={onClose}>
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
      <Column gap="sm">
        <Button label="Save" onPress={submitForm} />
        {children}
      </Column>
    </Sheet>
  );
}
