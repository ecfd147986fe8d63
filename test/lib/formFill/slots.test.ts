import { createFreeSlot, listSlots, narrowOverlappingEntries } from '@/lib/formFill/slots';
import type { FormEntry, FormPage } from '@/lib/model/cityForm';

const LINE = { x: 100, y: 100, width: 300, height: 13 };
const SCAN: FormPage = { width: 612, height: 792, targets: [] };
const FLAT_PAGE: FormPage = {
  ...SCAN,
  targets: [{ box: LINE, isCheckbox: false, label: 'Address', suggestedValueKey: 'owner_address' }],
};

function createEntry(x: number, width: number): FormEntry {
  return {
    id: `entry-${x}`,
    pageIndex: 0,
    box: { ...LINE, x, width },
    content: { kind: 'text', text: 'A' },
  };
}

test('a narrowed value leaves the rest of its blank for another', () => {
  expect(listSlots(FLAT_PAGE, [createEntry(100, 200)])[1]).toMatchObject({
    box: { x: 300, width: 100 },
    suggestedValueKey: null,
  });
});

test('a check mark occupies its whole blank', () => {
  expect(
    listSlots(FLAT_PAGE, [{ ...createEntry(100, 13), content: { kind: 'check' } }]),
  ).toHaveLength(1);
});

test('a free slot ends inside the printable area', () => {
  expect(createFreeSlot(SCAN, { x: 506.5, y: 106 }, [])?.box).toMatchObject({ x: 500, width: 94 });
});

test('a free slot ends at the next value in its row', () => {
  expect(createFreeSlot(SCAN, { x: 106.5, y: 106 }, [createEntry(160, 50)])?.box.width).toBe(60);
});

test('a new value narrows the free entry that reaches under it', () => {
  const slots = listSlots(SCAN, [createEntry(100, 180)]);
  expect(narrowOverlappingEntries(slots, { ...LINE, x: 170 })).toEqual([createEntry(100, 70)]);
});
