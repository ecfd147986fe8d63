import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import FileText from 'lucide-react-native/icons/file-text';
import Receipt from 'lucide-react-native/icons/receipt';
import Ruler from 'lucide-react-native/icons/ruler';
import Tag from 'lucide-react-native/icons/tag';

import type { SettingChange, SettingKind } from '@/lib/jobs/archive/settings';

/** `isCounted` is false for a kind that users think of as one thing. */
export const SETTING_LABELS: Record<
  SettingKind,
  { title: string; icon: LucideIcon; isCounted: boolean }
> = {
  prices: { title: 'Prices', icon: Tag, isCounted: true },
  company: { title: 'Company', icon: Building, isCounted: false },
  quoteDefaults: { title: 'Quote terms and markup', icon: Receipt, isCounted: false },
  forms: { title: 'Saved city forms', icon: FileText, isCounted: true },
  limits: { title: 'City limits you entered', icon: Ruler, isCounted: true },
};

export function describeSettingChange({ kind, addedCount, conflictCount }: SettingChange): string {
  const { isCounted } = SETTING_LABELS[kind];
  const additionText = isCounted ? `${addedCount} new` : 'New';
  const conflictText = isCounted
    ? `${conflictCount} different, so yours stay`
    : 'Different, so yours stays';
  return (
    [addedCount > 0 && additionText, conflictCount > 0 && conflictText]
      .filter(Boolean)
      .join(' · ') || 'Already here'
  );
}
