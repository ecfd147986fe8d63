import { colorString } from '@cantoo/pdf-lib';

import { INK_COLOR } from '@/lib/drawing/printColors';
import type { FormEntry } from '@/lib/model/cityForm';
import type { Job } from '@/lib/model/job';
import type { FormFont } from '@/lib/pdf/formFont';
import { loadPdf } from '@/lib/pdf/loadPdf';
import { resolveContent } from '@/lib/permit/values';

import { layOutValue } from './entryLayout';

type FillOptions = { job: Job; entries: FormEntry[]; font: FormFont };

/** Draws the job's current values on `blankPdf`, whose pages are upright and uncropped. */
export async function fillFormPdf(
  blankPdf: Uint8Array,
  { job, entries, font }: FillOptions,
): Promise<Uint8Array> {
  const document = await loadPdf(blankPdf);
  const embeddedFont = await font.embedInto(document);
  const color = colorString(INK_COLOR).rgb;
  for (const { pageIndex, box, content } of entries) {
    const page = document.getPage(pageIndex);
    const top = page.getHeight();
    for (const shape of layOutValue(resolveContent(content, job), box, font)) {
      if (shape.kind === 'text') {
        const { text, x, y, fontSize } = shape;
        page.drawText(text, { x, y: top - y, size: fontSize, font: embeddedFont, color });
      } else {
        page.drawSvgPath(shape.d, { y: top, borderColor: color, borderWidth: shape.strokeWidth });
      }
    }
  }
  return document.save({ objectsPerTick: Infinity });
}
