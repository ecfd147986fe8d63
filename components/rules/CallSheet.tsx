import { zodResolver } from '@hookform/resolvers/zod';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import { type ReactElement, useState } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import type { FieldProps } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { rememberLimits } from '@/lib/jobs/ruleEdits';
import { postDepthFieldSchema } from '@/lib/materials/fieldSchemas';
import type { City } from '@/lib/model/city';
import type { Job } from '@/lib/model/job';
import { describeEntry } from '@/lib/rules/callSheet';
import {
  createLimitSchema,
  type LimitChanges,
  type LimitEntry,
  listLimitEntries,
} from '@/lib/rules/userLimits';

import { saveLimits } from './ruleActions';
import { OfficeButton } from './RuleLinks';

type Props = { job: Job; city: City; limitKey?: string; onClose: () => void };
type FormControl = Control<Record<string, string>, unknown, LimitChanges>;

const YES_NO_OPTIONS = [
  { label: 'No', value: 'false' },
  { label: 'Yes', value: 'true' },
  { label: 'Skip', value: '' },
];

/** The other kinds are answered with yes or no. */
const UNIT_PROPS: Partial<Record<LimitEntry['kind'], Pick<FieldProps, 'suffix' | 'icon'>>> = {
  height: { suffix: 'ft' },
  setback: { suffix: 'ft' },
  fee: { icon: DollarSign },
  post_depth: { suffix: 'in' },
};

function createEntrySchema({ kind }: LimitEntry): z.ZodType<LimitChanges[string], string> {
  if (kind === 'post_depth') return postDepthFieldSchema;
  if (kind === 'allows_solid' || kind === 'neighbor_consent') {
    return z.string().transform((text) => (text === '' ? null : text === 'true'));
  }
  return createLimitSchema(kind);
}

function YesNoField(props: { control: FormControl; name: string; label: string }): ReactElement {
  const { value, onChange } = useController(props).field;
  return (
    <ChoiceGroup label={props.label} options={YES_NO_OPTIONS} value={value} onChange={onChange} />
  );
}

function EntryField({ control, entry }: { control: FormControl; entry: LimitEntry }): ReactElement {
  const { question } = describeEntry(entry);
  const unitProps = UNIT_PROPS[entry.kind];
  if (!unitProps) return <YesNoField control={control} name={entry.key} label={question} />;
  return (
    <FormField
      control={control}
      name={entry.key}
      label={question}
      {...unitProps}
      keyboardType="decimal-pad"
      returnKeyType="next"
      selectTextOnFocus
    />
  );
}

/** What to ask the permit office about this plan, with a box for each answer. */
export function CallSheet({ job, city, limitKey, onClose }: Props): ReactElement {
  const [entries] = useState(() => listLimitEntries(job, limitKey ? [limitKey] : []));
  const [isRemembered, setIsRemembered] = useState(true);
  const { control, handleSubmit } = useForm<Record<string, string>, unknown, LimitChanges>({
    resolver: zodResolver(
      z.object(Object.fromEntries(entries.map((entry) => [entry.key, createEntrySchema(entry)]))),
    ),
    defaultValues: Object.fromEntries(
      entries.map(({ key, value }) => [key, value?.toString() ?? '']),
    ),
  });
  const submitForm = handleSubmit(
    (values) => {
      // An untouched answer of an old job must not replace a newer one that is remembered.
      const changes = Object.fromEntries(
        entries
          .filter(({ key, value = null }) => values[key] !== value)
          .map(({ key }) => [key, values[key]]),
      );
      onClose();
      saveLimits(job.id, changes);
      if (isRemembered) rememberLimits(changes);
    },
    // The field at fault may have scrolled out of view.
    (errors) => {
      const entry = entries.find(({ key }) => key in errors);
      if (entry) showToast(`Check “${describeEntry(entry).question}”`);
    },
  );
  return (
    <Sheet title="Ask the city" onClose={onClose} onSave={submitForm}>
      <OfficeButton city={city} />
      <Text variant="caption" color="textMuted">
        Enter 0 for no fence, no setback or no fee.
      </Text>
      {entries.map((entry) => (
        <EntryField key={entry.key} control={control} entry={entry} />
      ))}
      <SwitchRow
        title="Offer these on my next job here"
        value={isRemembered}
        onChange={setIsRemembered}
      />
    </Sheet>
  );
}
