import type { City } from '@/lib/model/city';
import type { Job } from '@/lib/model/job';
import type { RuleQuestion } from '@/lib/rules/questions';

/** `limitKey` adds that entry to the call sheet, if the plan does not raise it. */
export type SheetRequest =
  { kind: 'call'; limitKey?: string } | { kind: 'question'; question: RuleQuestion };

/** What every part of the Rules screen is given. */
export type RulesProps = { job: Job; city: City; onOpenSheet: (request: SheetRequest) => void };
