import type { Rule } from '@/lib/model/city';
import type { Clause } from '@/lib/model/clause';
import type { FencePart } from '@/lib/plan/fenceParts';

export type Verdict = 'pass' | 'check' | 'fail';

export type RuleLink = { label: string; url: string };

/** What the user must add to the site before a verdict can be certain. */
export type SiteInput = 'lot' | 'lotLineRoles' | 'house';

/** Describes an edit without computing it. `listFixes` computes and verifies it. */
export type FixRequest =
  | { kind: 'lower'; zone: Rule['zone']; heightFt: number; parts: FencePart[] }
  | { kind: 'move'; zone: Rule['zone'] };

export type RuleCheck = {
  id: string;
  category: Rule['category'];
  title: string;
  verdict: Verdict;
  /** Empty for a rule that states nothing to compare. */
  limitText: string;
  /** The limit's alternative while the deciding fact is unknown: "4 ft on a lakeshore lot". */
  alternativeText: string;
  /** Empty for a rule that states nothing to compare. */
  planText: string;
  /** "Segment D": the fence that `planText` describes. Empty when it describes no one part. */
  segmentText: string;
  /** The clause that decided the row. Null when none holds, or it is unknown whether one does. */
  clause: Clause | null;
  /** The ids of the unanswered questions whose answers can change the verdict. */
  questionIds: string[];
  /** The verdict takes the first 10 ft to be inside the unknown required front setback. */
  isSetbackAssumed: boolean;
  /** Explains the verdict. Empty when the values or `ruleText` already do. */
  reason: string;
  ruleText: string | null;
  section: string | null;
  /** Formatted for display: "Mar 2024". */
  sourceDate: string | null;
  link: RuleLink | null;
  /** `limitText` comes from the user: from this row's entry, or a substituted one. */
  isUserLimit: boolean;
  /** The key in `property.limits`. Null unless the user can enter this row's number. */
  limitKey: string | null;
  missingSiteInput: SiteInput | null;
  segmentIds: string[];
  /** The parts of the fence that cause the verdict. Empty on a pass. */
  highlights: FencePart[];
  fix: FixRequest | null;
};
