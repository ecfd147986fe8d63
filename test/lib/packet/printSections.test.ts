import { printSections } from '@/lib/packet/assembly/printSections';
import type { RenderedSection } from '@/lib/packet/sections/section';
import { html } from '@/lib/text/html';
import { createMarkedDocument } from '@/test/fakes/printer';
import { createSurvey } from '@/test/fixtures/packetFiles';

const COVER: RenderedSection = {
  title: 'Cover',
  parts: [
    { renderHtml: (contents) => html`[${contents.map((entry) => entry.pageNumber).join()}]` },
  ],
};
const FORM = { title: 'Form', parts: [{ pageCount: 4, loadDocument: () => createSurvey(4) }] };
const LETTER = { title: 'Letter', parts: [{ renderHtml: () => html`Letter` }] };
const PHOTOS = { title: 'Photos', parts: [{ renderHtml: () => html`Photos` }] };

const createPrinter = (markerIndices) => jest.fn((_pages) => createMarkedDocument(markerIndices));

test('a packet with no overflowing text is printed once', async () => {
  const printPdf = createPrinter([0, 1, 2, 3]);
  await printSections([COVER, FORM, LETTER, PHOTOS], printPdf);
  expect(printPdf).toHaveBeenCalledTimes(1);
});

test('overflowing text is printed again, with the measured page numbers', async () => {
  const printPdf = createPrinter([0, 1, null, null, 2, 3]);
  await printSections([COVER, FORM, LETTER, PHOTOS], printPdf);
  expect(printPdf.mock.calls.map(([[cover]]) => /\[.*\]/.exec(cover.markup)![0])).toEqual([
    '[1,2,6,7]',
    '[1,2,6,9]',
  ]);
});

test('overflowing text is printed once when no page shows the contents', async () => {
  const printPdf = createPrinter([0, null, 1, 2]);
  await printSections([LETTER, PHOTOS], printPdf);
  expect(printPdf).toHaveBeenCalledTimes(1);
});

test('blank pages that the printer adds at either end are removed', async () => {
  const { document, pageCounts } = await printSections(
    [LETTER, PHOTOS],
    createPrinter([null, 0, null, 1, 2, null]),
  );
  expect([document.getPageCount(), ...pageCounts.values()]).toEqual([3, 2, 1]);
});

test.each([
  ['drops a marker', [0, null, null, 2]],
  ['lists every marker’s image on one page', [[0, 1, 2], null, null, null]],
])('a printer that %s prints each part separately', async (_, markerIndices) => {
  const printPdf = createPrinter([null])
    .mockReturnValueOnce(createMarkedDocument(markerIndices))
    .mockReturnValueOnce(createMarkedDocument([null, null]));
  const { document, pageCounts } = await printSections([LETTER, PHOTOS], printPdf);
  expect([document.getPageCount(), ...pageCounts.values()]).toEqual([3, 2, 1]);
});

test('a packet of inserted PDFs alone prints nothing', async () => {
  const printPdf = createPrinter([]);
  await printSections([FORM], printPdf);
  expect(printPdf).not.toHaveBeenCalled();
});
