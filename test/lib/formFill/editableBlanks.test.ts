import { createFreeBlank, listEditableBlanks } from '@/lib/formFill/editableBlanks';
import { addEntry } from '@/lib/formFill/entryEdits';
import { createCityForm, createTextEntry } from '@/test/fixtures/permitForms';

const LINE = { minX: 100, minY: 100, maxX: 400, maxY: 113 };
const SCAN = { width: 612, height: 792, blanks: [], textBounds: [] };
const FLAT_PAGE = {
  ...SCAN,
  blanks: [
    {
      bounds: LINE,
      isCheckbox: false,
      label: 'Address',
      suggestedValueKey: 'owner_address',
      isReserved: false,
    },
  ],
};

const createEntry = (minX: number, maxX: number) => createTextEntry('A', { ...LINE, minX, maxX });
const getFreeBounds = (x: number, page = SCAN, entries = []) =>
  createFreeBlank(page, 0, { x: x + 6.5, y: 106.5 }, entries)?.bounds;

test('a narrowed value leaves the rest of its blank for another', () => {
  expect(listEditableBlanks([FLAT_PAGE], [createEntry(100, 300)])[1]).toMatchObject({
    bounds: { minX: 300, maxX: 400 },
    suggestedValueKey: null,
  });
});

test('a check mark occupies its whole blank', () => {
  expect(
    listEditableBlanks([FLAT_PAGE], [{ ...createEntry(100, 113), content: { kind: 'check' } }]),
  ).toHaveLength(1);
});

test('a free blank ends inside the printable area', () => {
  expect(getFreeBounds(500)).toMatchObject({ minX: 500, maxX: 594 });
});

test('a free blank ends at the next value in its row', () => {
  expect(getFreeBounds(100, SCAN, [createEntry(160, 210)]).maxX).toBe(160);
});

test('a free blank ends at the next printed text', () => {
  expect(getFreeBounds(100, { ...SCAN, textBounds: [{ ...LINE, minX: 190 }] }).maxX).toBe(190);
});

test('a new value narrows the free entry that reaches under it', () => {
  const form = addEntry(
    createCityForm({ entries: [createEntry(100, 280)] }),
    SCAN,
    createEntry(170, 300),
  );
  expect(form.entries[0].bounds.maxX).toBe(170);
});
