import { create } from 'zustand';

import type { Job } from '@/lib/model/job';
import type { Plat } from '@/lib/model/site';

export const BLANK_ROW: Plat['rows'][number] = { text: '', bow: null };
const BLANK_PLAT: Plat = { rows: [BLANK_ROW, BLANK_ROW, BLANK_ROW, BLANK_ROW], variantIndex: 0 };

/** By job and address. A draft outlives its screen, so leaving to check the deed loses nothing. */
const useDrafts = create<Partial<Record<string, Plat>>>(() => ({}));

/** The unsaved calls, else those of the saved lot. Setting undefined drops the draft. */
export function usePlatDraft({ id, property }: Job): [Plat, (plat: Plat | undefined) => void] {
  const key = `${id} ${property.addressText}`;
  const draft = useDrafts((drafts) => drafts[key]);
  return [
    draft ?? property.site.lot?.plat ?? BLANK_PLAT,
    (plat) => useDrafts.setState({ [key]: plat }),
  ];
}
