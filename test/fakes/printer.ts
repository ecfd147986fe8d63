import { PDFDocument } from '@cantoo/pdf-lib';

import { MARKER_PIXELS } from '@/lib/packet/assembly/pageMarkers';

/** A blank page for each entry, with that marker or those markers, or with none for null. */
export async function createMarkedDocument(markersByPage: (number | number[] | null)[]) {
  const document = await PDFDocument.create();
  for (const markerIndices of markersByPage) {
    const page = document.addPage([612, 792]);
    for (const markerIndex of [markerIndices ?? []].flat()) {
      const image = document.context.stream('', {
        Subtype: 'Image',
        Width: MARKER_PIXELS.firstWidth + markerIndex,
        Height: MARKER_PIXELS.height,
      });
      page.node.newXObject('Image', document.context.register(image));
    }
  }
  return document;
}

/** Prints one blank page for each marked page of `html`. */
export async function renderBlankPdf(html: string) {
  const markerIndices = [...html.matchAll(/class="marker"/g)].map((_, index) => index);
  return (await createMarkedDocument(markerIndices)).save({ objectsPerTick: Infinity });
}
