import type { PathShape, TextShape } from '@/lib/drawing/shapes';
import type { Box } from '@/lib/geometry/box';
import type { FormEntry } from '@/lib/model/cityForm';
import type { Job } from '@/lib/model/job';
import type { FormFont } from '@/lib/pdf/formFont';
import { getContentLabel, resolveContent } from '@/lib/permit/values';

import { getInkBox, layOutValue } from './entryLayout';

type EntryPreview = { shapes: (TextShape | PathShape)[]; inkBox: Box; isPrinted: boolean };

/** `entry` as the editor shows it. Without a value it shows its label, which does not print. */
export function layOutPreview({ box, content }: FormEntry, job: Job, font: FormFont): EntryPreview {
  const value = resolveContent(content, job);
  const shapes = layOutValue(value === '' ? getContentLabel(content) : value, box, font);
  return { shapes, inkBox: getInkBox(shapes, box, font), isPrinted: Boolean(value) };
}
