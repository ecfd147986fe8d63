import { z } from 'zod';

import { getPreference, type Preference, setPreference } from '@/lib/storage/preferences';

export const PREFERS_IMAGERY: Preference<boolean> = {
  name: 'prefersImagery',
  schema: z.boolean(),
  defaultValue: true,
};

export const IS_DRAWING_HINT_DISMISSED: Preference<boolean> = {
  name: 'isDrawingHintDismissed',
  schema: z.boolean(),
  defaultValue: false,
};

export function dismissDrawingHint(): void {
  if (!getPreference(IS_DRAWING_HINT_DISMISSED)) setPreference(IS_DRAWING_HINT_DISMISSED, true);
}
