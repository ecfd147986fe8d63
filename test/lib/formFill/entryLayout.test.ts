import * as fc from 'fast-check';

import { measureText } from '@/lib/drawing/measureText';
import { layOutText } from '@/lib/formFill/fill/entryLayout';
import { describeEntryProblem } from '@/lib/formFill/fill/entryProblems';
import { type FormFont, loadFormFont } from '@/lib/pdf/formFont';
import { diskFonts } from '@/test/fakes/fonts';
import { createTextEntry } from '@/test/fixtures/permitForms';
import { createPermitJob } from '@/test/fixtures/permitJobs';

const LINE_BOUNDS = { minX: 100, minY: 200, maxX: 220, maxY: 213 };
const LONG_TEXT = '100 Sample St, Grosse Pointe Park';

let font: FormFont;
beforeAll(async () => {
  font = await loadFormFont(diskFonts);
});

function describeTextProblem(text: string, printedTextX?: number) {
  const entry = { ...createTextEntry(text, LINE_BOUNDS), printedTextX };
  return describeEntryProblem(entry, createPermitJob(), font);
}

test('short text is set at 10 points', () => {
  expect(layOutText('Nguyễn', LINE_BOUNDS)).toMatchObject([{ text: 'Nguyễn', fontSize: 10 }]);
});

test('long text shrinks to stay on its line', () => {
  expect(layOutText(LONG_TEXT, LINE_BOUNDS)).toMatchObject([{ fontSize: expect.closeTo(7, 0) }]);
});

test('a tall box wraps text instead of shrinking it', () => {
  expect(layOutText(LONG_TEXT, { ...LINE_BOUNDS, maxY: 260 })).toMatchObject([
    { text: '100 Sample St, Grosse', fontSize: 10 },
    { text: 'Pointe Park', fontSize: 10 },
  ]);
});

test('all of any text stays inside any box', () => {
  const size = fc.integer({ min: 6, max: 400 });
  fc.assert(
    fc.property(fc.lorem({ maxCount: 30 }), size, size, (text, width, height) => {
      const lines = layOutText(text, { minX: 0, minY: 0, maxX: width, maxY: height });
      expect(lines.map((line) => line.text).join(' ')).toBe(text);
      for (const line of lines) {
        expect(line.x + measureText(line.text, line.fontSize)).toBeLessThan(width);
        expect(line.y).toBeLessThan(height);
        expect(line.y).toBeGreaterThan(0.75 * line.fontSize);
      }
    }),
    { seed: 1 },
  );
});

test('text that shrinks below 6 points is reported', () => {
  expect(describeTextProblem(LONG_TEXT)).toBeUndefined();
  expect(describeTextProblem(LONG_TEXT.repeat(5))).toMatch('Too small to read');
});

test('a character that the font lacks is named', () => {
  expect(describeTextProblem('Sample 🏠')).toMatch('“🏠” can’t be printed');
});

test('text that reaches the form’s own text is reported', () => {
  expect(describeTextProblem('Short', 160)).toBeUndefined();
  expect(describeTextProblem(LONG_TEXT, 160)).toMatch('Runs over');
});
