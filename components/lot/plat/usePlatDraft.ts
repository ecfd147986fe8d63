import { create } from 'zustand';

import type { Job } from '@/lib/model/job';
import type { Plat } from '@/lib/model/site';

/** `variantIndex` is absent until the user chooses a variant. */
export type PlatDraft = Pick<Plat, 'rows'> & Partial<Plat>;

export const BLANK_ROW: Plat['rows'][number] = { text: '', bow: null };
const BLANK_DRAFT: PlatDraft = { rows: [BLANK_ROW, BLANK_ROW, BLANK_ROW, BLANK_ROW] };

/** By job and address. A draft outlives its screen, so leaving to check the deed loses nothing. */
const useDrafts = create<Partial<Record<string, PlatDraft>>>(() => ({}));

/** The unsaved calls, else those of the saved lot. Setting undefined drops the draft. */
export function usePlatDraft({
  id,
  property,
}: Job): [PlatDraft, (draft: PlatDraft | undefined) => void] {
  const key = `${id} ${property.addressText}`;
  const draft = useDrafts((drafts) => drafts[key]);
  return [
    draft ?? property.site.lot?.plat ?? BLANK_DRAFT,
    (changedDraft) => useDrafts.setState({ [key]: changedDraft }),
  ];
}
