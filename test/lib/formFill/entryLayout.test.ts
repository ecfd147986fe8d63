import * as fc from 'fast-check';

import { layOutText } from '@/lib/formFill/fill/entryLayout';
import { describeEntryProblem } from '@/lib/formFill/fill/entryProblems';
import { type FormFont, loadFormFont } from '@/lib/pdf/formFont';
import { diskFonts } from '@/test/fakes/fonts';
import { createPermitJob } from '@/test/fixtures/permitJobs';

const LINE_BOX = { x: 100, y: 200, width: 120, height: 13 };
const LONG_TEXT = '100 Sample St, Grosse Pointe Park';

let font: FormFont;
beforeAll(async () => {
  font = await loadFormFont(diskFonts);
});

function describeTextProblem(text: string) {
  const entry = { id: 'a', pageIndex: 0, box: LINE_BOX, content: { kind: 'text' as const, text } };
  return describeEntryProblem(entry, createPermitJob(), font);
}

test('short text is set at 10 points', () => {
  expect(layOutText('Nguyễn', LINE_BOX, font)).toMatchObject([{ text: 'Nguyễn', fontSize: 10 }]);
});

test('long text shrinks to stay on its line', () => {
  expect(layOutText(LONG_TEXT, LINE_BOX, font)).toMatchObject([{ fontSize: expect.closeTo(7, 0) }]);
});

test('a tall box wraps text instead of shrinking it', () => {
  expect(layOutText(LONG_TEXT, { ...LINE_BOX, height: 60 }, font)).toMatchObject([
    { text: '100 Sample St, Grosse', fontSize: 10 },
    { text: 'Pointe Park', fontSize: 10 },
  ]);
});

test('all of any text stays inside any box', () => {
  const size = fc.integer({ min: 6, max: 400 });
  fc.assert(
    fc.property(fc.lorem({ maxCount: 30 }), size, size, (text, width, height) => {
      const lines = layOutText(text, { x: 0, y: 0, width, height }, font);
      expect(lines.map((line) => line.text).join(' ')).toBe(text);
      for (const line of lines) {
        expect(line.x + font.measureText(line.text) * line.fontSize).toBeLessThan(width);
        expect(line.y).toBeLessThan(height);
        expect(line.y).toBeGreaterThan(0.75 * line.fontSize);
      }
    }),
    { seed: 1 },
  );
});

test('text that shrinks below 5 points is reported', () => {
  expect(describeTextProblem(LONG_TEXT)).toBeUndefined();
  expect(describeTextProblem(LONG_TEXT.repeat(5))).toMatch('Too small to read');
});

test('a character that the font lacks is named', () => {
  expect(describeTextProblem('Sample 🏠')).toMatch('“🏠” can’t be printed');
});
