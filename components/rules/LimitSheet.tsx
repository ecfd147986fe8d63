import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createLimitSchema, type LimitKind } from '@/lib/rules/userLimits';

const FIELD_PROPS: Record<LimitKind, { label: string; hint: string; suffix: string }> = {
  height: {
    label: 'Tallest fence allowed',
    hint: 'Enter 0 if no fence is allowed there.',
    suffix: 'ft',
  },
  setback: {
    label: 'Distance from the lot line',
    hint: 'Enter 0 if you can build up to the line.',
    suffix: 'ft',
  },
  distance: { label: 'Distance', hint: 'Your survey or the city can tell you.', suffix: 'ft' },
  fee: { label: 'Fee', hint: 'Enter 0 if the permit is free.', suffix: 'dollars' },
};

type Props = {
  title: string;
  kind: LimitKind;
  cityName: string;
  value: number | undefined;
  /** Null removes the limit. */
  onSave: (value: number | null) => void;
  onClose: () => void;
};

export function LimitSheet({ title, kind, cityName, value, onSave, onClose }: Props): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ limit: createLimitSchema(kind) })),
    defaultValues: { limit: value?.toString() ?? '' },
  });
  const submitForm = handleSubmit(({ limit }) => onSave(limit));
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textMuted">
        Enter what the city told you. Your packet marks it as your own entry, and it’s offered again
        on your next job in {cityName}.
      </Text>
      <FormField
        {...FIELD_PROPS[kind]}
        control={control}
        name="limit"
        keyboardType="decimal-pad"
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => submitForm()}
      />
      <Column gap="sm">
        <Button label="Save" onPress={submitForm} />
        {value !== undefined && (
          <Button label="Remove" variant="destructive" onPress={() => onSave(null)} />
        )}
      </Column>
    </Sheet>
  );
}
