import { type ReactElement, type ReactNode, useState } from 'react';

import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import type { RuleCheck, Verdict } from '@/lib/rules/types';

import { CheckRow } from './CheckRow';
import type { RulesProps } from './sheetRequest';

/** `children` go between the fails and the other rows. */
type Props = RulesProps & { checks: readonly RuleCheck[]; children: ReactNode };

const TITLES: Record<Verdict, string> = { fail: 'To fix', check: 'To check', pass: 'Passing' };

/** The rows by verdict. A row stays expanded when a new verdict moves it to another section. */
export function CheckSections({ checks, children, ...props }: Props): ReactElement {
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const toggleRow = (id: string): void =>
    setExpandedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  const renderSection = (verdict: Verdict): ReactElement | null => {
    const rows = checks
      .filter((check) => check.verdict === verdict)
      .map((check) => (
        <CheckRow
          key={check.id}
          {...props}
          check={check}
          isExpanded={expandedIds.includes(check.id)}
          onToggle={() => toggleRow(check.id)}
        />
      ));
    if (rows.length === 0) return null;
    return (
      <Section title={TITLES[verdict]}>
        {verdict === 'fail' ? (
          rows.map((row) => <ListCard key={row.key}>{row}</ListCard>)
        ) : (
          <ListCard>{rows}</ListCard>
        )}
      </Section>
    );
  };
  return (
    <>
      {renderSection('fail')}
      {children}
      {renderSection('check')}
      {renderSection('pass')}
    </>
  );
}
