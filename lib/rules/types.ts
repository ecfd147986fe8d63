import type { Segment } from '@/lib/geometry/segment';
import type { Rule } from '@/lib/model/city';
import type { Zone } from '@/lib/site/yardZones';

export type Verdict = 'pass' | 'check' | 'fail';

export type RuleLink = { label: string; url: string };

/** What the user must add to the site before a verdict can be certain. */
export type SiteInput = 'lot' | 'lotLineRoles' | 'house';

/** A part of the plan's segment `segmentId`. */
export type FencePart = Segment & { segmentId: string };

/** Describes an edit without computing it. `computeFix` computes and verifies it. */
export type FixRequest =
  | { kind: 'lower'; zone: Zone; heightFt: number; parts: FencePart[] }
  | { kind: 'move'; zone: Rule['zone'] };

export type RuleCheck = {
  id: string;
  category: Rule['category'] | 'easement' | 'pool';
  title: string;
  verdict: Verdict;
  /** Empty for a rule that states nothing to compare. */
  limitText: string;
  /** Empty for a rule that states nothing to compare. */
  planText: string;
  /** Explains the verdict. Empty when the values or `ruleText` already do. */
  reason: string;
  ruleText: string | null;
  section: string | null;
  /** Formatted for display: "Mar 2024". */
  sourceDate: string | null;
  link: RuleLink | null;
  /** `limitText` comes from the user: from this row's entry, or a substituted one. */
  isUserLimit: boolean;
  /** The key in `ruleInputs.limits`. Null unless the user can enter this row's limit. */
  limitKey: string | null;
  missingSiteInput: SiteInput | null;
  segmentIds: string[];
  /** The parts of the fence that cause the verdict. Empty on a pass. */
  highlights: Segment[];
  fix: FixRequest | null;
};
