import { printSections } from '@/lib/packet/printSections';
import type { PacketSection } from '@/lib/packet/sections/content';
import { html } from '@/lib/text/html';
import { sumNumbers } from '@/lib/utils/numbers';
import { createSurvey } from '@/test/fixtures/packetFiles';

const SECTIONS: PacketSection[] = [
  { id: 'cover', pages: [], pageCount: 1 },
  { id: 'permitForm', pages: [], pageCount: 4 },
  { id: 'ordinanceCheck', pages: [html``], pageCount: 1 },
  { id: 'materials', pages: [html``], pageCount: 1 },
];

function createPrinter(ordinancePageCount: number) {
  const pageCounts = { cover: 1, permitForm: 0, ordinanceCheck: ordinancePageCount, materials: 1 };
  return jest.fn((sections: readonly PacketSection[]) =>
    createSurvey(sumNumbers(sections.map(({ id }) => pageCounts[id]))),
  );
}

test('a packet with no overflowing text is printed once', async () => {
  const printPdf = createPrinter(1);
  await printSections(SECTIONS, printPdf);
  expect(printPdf).toHaveBeenCalledTimes(1);
});

test('measuring stops once the extra pages are accounted for', async () => {
  const printPdf = createPrinter(3);
  await printSections(SECTIONS, printPdf);
  expect(
    printPdf.mock.calls.map(([sections]) => sections.map(({ pageCount }) => pageCount)),
  ).toEqual([[1, 4, 1, 1], [expect.any(Number)], [1, 4, 3, 1]]);
});

test('a packet of inserted PDFs alone prints nothing', async () => {
  expect(await printSections([SECTIONS[1]], createPrinter(1))).toBeNull();
});
