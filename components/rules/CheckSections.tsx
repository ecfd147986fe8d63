import { type ReactElement, useState } from 'react';

import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import type { RuleCheck } from '@/lib/rules/types';

import { CheckRow } from './CheckRow';
import { FailCard } from './FailCard';
import type { RulesProps } from './sheetRequest';

type Props = RulesProps & { checks: readonly RuleCheck[] };

const ROW_SECTIONS = [
  { verdict: 'check', title: 'To check' },
  { verdict: 'pass', title: 'Passing' },
];

export function FailSection({ checks, ...props }: Props): ReactElement | null {
  const fails = checks.filter(({ verdict }) => verdict === 'fail');
  if (fails.length === 0) return null;
  return (
    <Section title="To fix">
      {fails.map((check) => (
        <FailCard key={check.id} {...props} check={check} />
      ))}
    </Section>
  );
}

/** A row stays expanded when a new verdict moves it to the other section. */
export function RowSections({ checks, ...props }: Props): ReactElement[] {
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const toggleRow = (id: string): void =>
    setExpandedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  return ROW_SECTIONS.flatMap(({ verdict, title }) => {
    const rows = checks.filter((check) => check.verdict === verdict);
    if (rows.length === 0) return [];
    return (
      <Section key={verdict} title={title}>
        <ListCard>
          {rows.map((check) => (
            <CheckRow
              key={check.id}
              {...props}
              check={check}
              isExpanded={expandedIds.includes(check.id)}
              onToggle={() => toggleRow(check.id)}
            />
          ))}
        </ListCard>
      </Section>
    );
  });
}
